import { screen } from '@testing-library/react-native';

/** Returns a pattern for a text or a label that starts with `text`. */
export function matchPrefix(text) {
  return new RegExp(`^${text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

/** Returns bundled prose as it is rendered: without backticks, and with whitespace collapsed. */
export function toPlainText(prose) {
  return prose.replace(/`/g, '').replace(/\s+/g, ' ');
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Returns the button whose label starts with `labelStart`. */
export function getButtonByLabelStart(labelStart) {
  return getButton(matchPrefix(labelStart));
}

export function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

export function getRadio(name) {
  return screen.getByRole('radio', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

/** Returns whether the text `firstText` precedes the element `second` in reading order. */
export function isTextBefore(firstText, second) {
  const elements = screen.container.queryAll(() => true);
  return elements.indexOf(screen.getByText(firstText)) < elements.indexOf(second);
}

/** Returns `element` and its ancestors, innermost first. */
export function listAncestors(element) {
  return element ? [element, ...listAncestors(element.parent)] : [];
}
