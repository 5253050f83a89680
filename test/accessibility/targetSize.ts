import { Dimensions } from 'react-native';

import { getStyle } from './elementTree';

const AXES = {
  width: { minimum: 'minWidth', maximum: 'maxWidth', direction: 'row', edges: ['left', 'right'] },
  height: {
    minimum: 'minHeight',
    maximum: 'maxHeight',
    direction: 'column',
    edges: ['top', 'bottom'],
  },
};

const getNumber = (value, fallback) => (typeof value === 'number' ? value : fallback);

/** Returns the fraction of its parent that `element` fills. Flex siblings count as equal. */
function getParentFraction(element, dimension) {
  const { direction, edges } = AXES[dimension];
  const style = getStyle(element);
  const { flexDirection = 'column', alignItems = 'stretch' } = getStyle(element.parent);
  if (typeof style[dimension] === 'string') {
    return parseFloat(style[dimension]) / 100;
  }
  if (style.position === 'absolute') {
    return edges.every(edge => style[edge] === 0) ? 1 : 0;
  }
  if (flexDirection === direction) {
    const flexItems = element.parent.children.filter(
      child => getStyle(child).position !== 'absolute'
    );
    return (style.flexGrow ?? style.flex) > 0 ? 1 / flexItems.length : 0;
  }
  return (style.alignSelf ?? alignItems) === 'stretch' ? 1 : 0;
}

/**
 * Estimates the `dimension` of `element` from styles alone, since Jest computes no layout.
 * Content and padding are ignored, so a control that only its content sizes measures 0.
 */
export function estimateSize(element, dimension) {
  if (!element.parent) {
    return Dimensions.get('window')[dimension];
  }
  const { minimum, maximum } = AXES[dimension];
  const style = getStyle(element);
  const size =
    getNumber(style[dimension], null) ??
    getParentFraction(element, dimension) * estimateSize(element.parent, dimension);
  return Math.max(
    Math.min(size, getNumber(style[maximum], Infinity)),
    getNumber(style[minimum], 0)
  );
}
