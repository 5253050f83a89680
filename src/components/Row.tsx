import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/config/theme';

interface RowProps extends ViewProps {
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
}

/** A horizontal group that wraps when long values or large text need the width. */
export function Row({ isSpread, style, ...viewProps }: RowProps) {
  return <View {...viewProps} style={[styles.row, isSpread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
  },
  spread: { justifyContent: 'space-between' },
});
