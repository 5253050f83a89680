import { StyleSheet } from 'react-native';

export function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

export function getRole({ props }) {
  return props.role ?? props.accessibilityRole;
}

export function getLabel({ props }) {
  return (props['aria-label'] ?? props.accessibilityLabel ?? '').trim();
}

export function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

export function isDisabled({ props }) {
  return Boolean(props['aria-disabled'] ?? props.accessibilityState?.disabled);
}

export function isAriaHidden({ props }) {
  return props['aria-hidden'] === true;
}
