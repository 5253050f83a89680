import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeServices } from './fakeServices';
import { PHONE, TABLET } from './renderApp';

/** Rows for `describe.each`. */
export const LAYOUTS = [
  ['phone', PHONE],
  ['tablet', TABLET],
];

export function rotateWindow({ width, height }) {
  return { width: height, height: width };
}

export function createServicesWithPrefs(prefs) {
  const services = createFakeServices();
  Object.assign(services.prefsRepo.prefs, prefs);
  return services;
}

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

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

/** Returns whether the text `firstText` precedes the element `second` in reading order. */
export function isTextBefore(firstText, second) {
  const elements = screen.container.queryAll(() => true);
  return elements.indexOf(screen.getByText(firstText)) < elements.indexOf(second);
}

/** Calls the AppState listeners that have not been removed. */
export async function emitAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(
      ([eventName], index) =>
        eventName === 'change' && results[index].value.remove.mock.calls.length === 0
    )
    .map(([, listener]) => listener);
  await act(() => listeners.forEach(listener => listener(appState)));
}
