import { screen } from '@testing-library/react-native';

import { listAncestors } from '../queries';
import { measureSvgTextContrast, measureTextContrast } from './contrast';
import { getLabel, getRole, getStyle, getText, isAriaHidden, isDisabled } from './elementTree';
import { estimateSize } from './targetSize';

const MIN_TARGET_SIZE = 44;
const MIN_CONTRAST_RATIO = 4.5;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'searchbox', 'switch', 'tab'];
/** Host components that the platform gives a role. */
const NATIVE_CONTROL_TYPES = ['TextInput', 'RCTSwitch'];
const GRAPHIC_TYPES = ['RNSVGSvgView', 'Image'];

function isControl(element) {
  const { type, props } = element;
  // A modal's backdrop duplicates its Close button, so it is hidden from assistive technology.
  const isBackdrop = isAriaHidden(element) && props.accessible === false;
  const isPressable = Boolean(props.onClick) || (type === 'Text' && Boolean(props.onPress));
  return !isBackdrop && (isPressable || NATIVE_CONTROL_TYPES.includes(type));
}

function auditControl(element) {
  const role = getRole(element);
  const { props } = element;
  const checkedState = props['aria-checked'] ?? props.accessibilityState?.checked;
  return [
    !CONTROL_ROLES.includes(role) && !NATIVE_CONTROL_TYPES.includes(element.type) && 'no role',
    getLabel(element) === '' && 'no label',
    ['checkbox', 'radio'].includes(role) && checkedState === undefined && 'no checked state',
    props.accessible === false && 'not focusable',
    listAncestors(element.parent).some(ancestor => ancestor.props.accessible) &&
      'nested in an accessible view',
    ...['width', 'height'].map(dimension => {
      const size = estimateSize(element, dimension);
      return size < MIN_TARGET_SIZE && `${dimension} ${size}`;
    }),
  ];
}

function listContrastRatios(element) {
  const { type, props, children } = element;
  const getTextColor = () =>
    listAncestors(element)
      .filter(layer => layer.type === type)
      .map(layer => getStyle(layer).color)
      .find(Boolean) ?? 'black';
  if (type === 'Text' && children.some(child => typeof child === 'string' && child.trim())) {
    return [measureTextContrast(element, getTextColor())];
  }
  if (type === 'TextInput') {
    const placeholderColors = props.placeholder ? [props.placeholderTextColor ?? 'black'] : [];
    return [getTextColor(), ...placeholderColors].map(color => measureTextContrast(element, color));
  }
  return type === 'RNSVGText' ? [measureSvgTextContrast(element)] : [];
}

/** WCAG 1.4.3 exempts the text of a disabled control. */
function auditContrast(element) {
  return listContrastRatios(element)
    .filter(ratio => !(ratio >= MIN_CONTRAST_RATIO) && !listAncestors(element).some(isDisabled))
    .map(ratio => `contrast ${ratio.toFixed(2)}`);
}

/** A graphic is either hidden as decoration, or inside an accessible view with a label. */
function auditGraphic(element) {
  const hasTextEquivalent = layer => layer.props.accessible && getLabel(layer) !== '';
  const isFaulty = ['img', 'image'].includes(getRole(element))
    ? !hasTextEquivalent(element)
    : GRAPHIC_TYPES.includes(element.type) &&
      !listAncestors(element).some(layer => isAriaHidden(layer) || hasTextEquivalent(layer));
  return [isFaulty && 'no text equivalent'];
}

/** Returns one "element: violation" line for each accessibility violation in the rendered tree. */
export function auditScreen() {
  const violations = screen.container
    .queryAll(() => true)
    .flatMap(element =>
      [
        ...(isControl(element) ? auditControl(element) : []),
        ...auditContrast(element),
        ...auditGraphic(element),
      ]
        .filter(Boolean)
        .map(violation => {
          const name = getLabel(element) || getText(element) || element.type;
          return `${name.slice(0, 60)}: ${violation}`;
        })
    );
  return [...new Set(violations)];
}
