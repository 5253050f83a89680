import { StyleSheet, View } from 'react-native';

import { IPV4_TCP_HEADER_BYTES, type MtuResult } from '@/calculators/mtu/calculateMtu';
import { AppText } from '@/components/AppText';
import { Grid } from '@/components/Grid';
import { type ColorName, colors, fonts, radii, spacing } from '@/config/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { Swatch } from '../parts/Swatch';

const HEADER_COLORS: readonly ColorName[] = [
  'teal',
  'blue',
  'violet',
  'pink',
  'warning',
  'success',
];

interface PacketPart {
  label: string;
  byteCount: number;
  color: ColorName;
}

/** Widths follow the square root of the size, or a 4-byte header would be invisible. */
export function PacketDiagram({ mtu }: { mtu: MtuResult }) {
  const { isNarrow } = useWindowLayout();
  const parts: PacketPart[] = [
    ...mtu.headers.map((header, index) => ({ ...header, color: HEADER_COLORS[index] ?? 'teal' })),
    { label: 'Inner IPv4 + TCP', byteCount: IPV4_TCP_HEADER_BYTES, color: 'textMuted' },
    { label: 'Payload', byteCount: mtu.mss, color: 'accent' },
  ];
  const description = parts.map(({ label, byteCount }) => `${label} ${byteCount} bytes`).join(', ');
  return (
    <View accessible role="img" aria-label={description} style={styles.diagram}>
      <View style={styles.bar}>
        {parts.map(({ label, byteCount, color }) => (
          <View
            key={label}
            style={[
              styles.part,
              { backgroundColor: colors[color], flexGrow: Math.sqrt(byteCount) },
            ]}>
            <AppText
              variant="codeCaption"
              color="onAccent"
              allowFontScaling={false}
              style={styles.byteCount}>
              {byteCount}
            </AppText>
          </View>
        ))}
      </View>
      <Grid columnCount={2} gap={isNarrow ? spacing.xs : 6}>
        {parts.map(({ label, color }) => (
          <View key={label} style={styles.legendItem}>
            <Swatch color={color} />
            <AppText variant="caption" color="textSecondary" style={styles.legendLabel}>
              {label}
            </AppText>
          </View>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: spacing.md },
  bar: { borderRadius: radii.sm, flexDirection: 'row', gap: 2, height: 30, overflow: 'hidden' },
  part: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 3 },
  byteCount: { fontFamily: fonts.monoSemiBold },
  legendItem: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  legendLabel: { flexShrink: 1 },
});
