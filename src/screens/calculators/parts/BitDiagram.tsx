import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, fonts, spacing } from '@/config/theme';

import { useCardContentWidth } from './CardWidthProvider';

const BYTE_SHIFTS = [24, 16, 8, 0];
const MIN_WIDTH_FOR_FULL_SIZE = 300;

interface ByteCellsProps {
  byte: number;
  highlightedBitCount: number;
  isHex: boolean;
}

const ByteCells = memo(function ByteCellsView({
  byte,
  highlightedBitCount,
  isHex,
}: ByteCellsProps) {
  const isCompact = useCardContentWidth() < MIN_WIDTH_FOR_FULL_SIZE;
  return (
    <View style={styles.byte}>
      <View style={styles.bits}>
        {[...byte.toString(2).padStart(8, '0')].map((bit, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            style={[
              styles.bit,
              isCompact && styles.compactBit,
              index < highlightedBitCount && styles.highlightedBit,
            ]}>
            {bit}
          </Text>
        ))}
      </View>
      <AppText variant="codeCaption" color="textSecondary" style={styles.byteLabel}>
        {isHex ? byte.toString(16).padStart(2, '0') : byte}
      </AppText>
    </View>
  );
});

interface BitDiagramProps {
  /** An unsigned 32-bit value. */
  value: number;
  highlightedBitCount: number;
  isHex?: boolean;
  /** The text equivalent. */
  description: string;
}

export function BitDiagram({
  value,
  highlightedBitCount,
  isHex = false,
  description,
}: BitDiagramProps) {
  return (
    <View accessible role="img" aria-label={description} style={styles.diagram}>
      {BYTE_SHIFTS.map((shift, index) => (
        <ByteCells
          key={shift}
          byte={(value >>> shift) & 255}
          highlightedBitCount={Math.min(Math.max(highlightedBitCount - index * 8, 0), 8)}
          isHex={isHex}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { flexDirection: 'row', gap: 5 },
  byte: { flex: 1, gap: spacing.xs },
  bits: { flexDirection: 'row', gap: 1 },
  bit: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: 2,
    color: colors.textSecondary,
    flex: 1,
    fontFamily: fonts.mono,
    fontSize: 12,
    lineHeight: 24,
    overflow: 'hidden',
    textAlign: 'center',
  },
  compactBit: { fontSize: 10 },
  highlightedBit: { backgroundColor: colors.accent, color: colors.onAccent },
  byteLabel: { textAlign: 'center' },
});
