import { processColor } from 'react-native';

import { listAncestors } from '../queries';
import { getStyle } from './elementTree';

const TRANSPARENT = [0, 0, 0, 0];

/** Converts a 32-bit ARGB value to premultiplied [red, green, blue, alpha], each in 0..1. */
function unpackColor(argb) {
  const [alpha, ...channels] = [24, 16, 8, 0].map(shift => ((argb >>> shift) & 255) / 255);
  return [...channels.map(channel => channel * alpha), alpha];
}

function parseColor(color) {
  const argb = processColor(color);
  if (typeof argb !== 'number') {
    throw new Error(`color must be a static color, received ${JSON.stringify(color)}`);
  }
  return unpackColor(argb);
}

function blendColors(top, bottom) {
  return top.map((channel, index) => channel + bottom[index] * (1 - top[3]));
}

/** Returns the colors that `element` paints behind its content: one for each gradient stop. */
function listBackgrounds(element) {
  const { backgroundColor = 'transparent', backgroundImage = '' } = getStyle(element);
  const stops = backgroundImage.match(/#[\da-f]+|rgba?\(.*?\)/gi) ?? ['transparent'];
  return stops.map(stop => blendColors(parseColor(stop), parseColor(backgroundColor)));
}

/** Composites `color` through the background and opacity of `element` and of each ancestor. */
function compositeColor(color, element) {
  return listAncestors(element).reduce(
    (topColors, layer) =>
      topColors.flatMap(top =>
        listBackgrounds(layer).map(background =>
          blendColors(top, background).map(channel => channel * (getStyle(layer).opacity ?? 1))
        )
      ),
    [color]
  );
}

/** WCAG 2.2, "relative luminance". */
function getLuminance(color) {
  const [red, green, blue] = color.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** A translucent `background` has an unknown color, so it gets the minimum ratio. */
function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(color => getLuminance(color) + 0.05);
  return background[3] < 0.999 ? 1 : Math.max(...luminances) / Math.min(...luminances);
}

function measureContrast(element, foreground, background) {
  const foregrounds = compositeColor(blendColors(foreground, background), element);
  const backgrounds = compositeColor(background, element);
  return Math.min(
    ...foregrounds.map((color, index) => getContrastRatio(color, backgrounds[index]))
  );
}

/** Returns the lowest contrast ratio of `color` drawn in `element`. */
export function measureTextContrast(element, color) {
  return measureContrast(element, parseColor(color), TRANSPARENT);
}

/** Measures SVG text against the topmost sibling path with an "Mx yHx" span under its anchor. */
export function measureSvgTextContrast(element) {
  const anchorX = Number(element.props.x[0]);
  const containsAnchor = ({ props }) =>
    [...(props.d ?? '').matchAll(/M(\d+) \d+H(\d+)/g)].some(
      ([, left, right]) => anchorX >= Number(left) && anchorX <= Number(right)
    );
  const pathColor = element.parent.children.findLast(containsAnchor)?.props.fill.payload ?? 0;
  return measureContrast(element, unpackColor(element.props.fill.payload), unpackColor(pathColor));
}
