import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Text as SvgText } from 'react-native-svg';

import type { AddressFamily } from '@/calculators/address/addressFamily';
import type { Prefix } from '@/calculators/address/prefix';
import { type ColorName, colors, fonts, radii } from '@/config/theme';

import { useCardContentWidth } from './CardWidthProvider';

const HEIGHT = 30;
/** A host route inside a /8 is still visible. */
const MIN_BLOCK_WIDTH = 2;
const MIN_SEPARATED_WIDTH = 6;
const MIN_LABELED_WIDTH = 30;

export interface MapBlock {
  prefix: Prefix;
  color: ColorName;
  label?: string;
}

interface AddressMapProps {
  family: AddressFamily;
  /** The prefix that spans the full width. */
  parent: Prefix;
  /** Drawn hatched, under the blocks. */
  hatchedPrefixes: readonly Prefix[];
  blocks: readonly MapBlock[];
  /** The text equivalent. */
  description: string;
}

interface Span {
  x: number;
  width: number;
}

function buildPath(spans: readonly Span[]): string {
  const buildRectangle = ({ x, width }: Span) =>
    `M${Math.round(x)} 0H${Math.round(x + width)}V${HEIGHT}H${Math.round(x)}z`;
  // Hundreds of small prefixes can round to the same pixels.
  return [...new Set(spans.map(buildRectangle))].join('');
}

/** Draws prefixes to scale, as one path a color. */
export function AddressMap({
  family,
  parent,
  hatchedPrefixes,
  blocks,
  description,
}: AddressMapProps) {
  const mapWidth = useCardContentWidth();
  const patternId = useId().replace(/\W/g, '');
  const scale = mapWidth / Number(family.getBlockSize(parent.length));
  const measureSpan = ({ network, length }: Prefix): Span => {
    const width = Math.max(Number(family.getBlockSize(length)) * scale, MIN_BLOCK_WIDTH);
    const x = Number(family.subtract(network, parent.network)) * scale;
    return { x: Math.min(x, mapWidth - width), width };
  };
  const spans = blocks.map(block => ({
    ...measureSpan(block.prefix),
    color: block.color,
    label: block.label,
  }));
  const separatorSpans = spans
    .filter(span => span.width >= MIN_SEPARATED_WIDTH)
    .flatMap(span => [span.x, span.x + span.width])
    .filter(x => x > 1 && x < mapWidth - MIN_SEPARATED_WIDTH)
    .map(x => ({ x: x - 1, width: 2 }));

  return (
    <View accessible role="img" aria-label={description} style={styles.map}>
      <Svg width={mapWidth} height={HEIGHT}>
        <Defs>
          <Pattern id={patternId} width={8} height={8} patternUnits="userSpaceOnUse">
            <Path d="M0 0h8v8H0z" fill={colors.surfaceRaised} />
            <Path d="M-2 2l4-4M0 8l8-8M6 10l4-4" stroke={colors.hatch} strokeWidth={1.6} />
          </Pattern>
        </Defs>
        <Path d={buildPath(hatchedPrefixes.map(measureSpan))} fill={`url(#${patternId})`} />
        {[...new Set(spans.map(span => span.color))].map(color => (
          <Path
            key={color}
            d={buildPath(spans.filter(span => span.color === color))}
            fill={colors[color]}
          />
        ))}
        <Path d={buildPath(separatorSpans)} fill={colors.surface} />
        {spans
          .filter(span => span.label !== undefined && span.width >= MIN_LABELED_WIDTH)
          .map(({ x, width, label }) => (
            <SvgText
              key={x}
              x={x + width / 2}
              y={HEIGHT / 2 + 4}
              fill={colors.onAccent}
              fontFamily={fonts.monoSemiBold}
              fontSize={12}
              textAnchor="middle">
              {label}
            </SvgText>
          ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    backgroundColor: colors.surfaceInset,
    borderRadius: radii.sm,
    height: HEIGHT,
    overflow: 'hidden',
  },
});
