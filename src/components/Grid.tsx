import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

interface GridProps extends PropsWithChildren {
  columnCount: number;
  /** The column count from which cells hold large text. */
  largeTextColumnCount?: number;
  gap?: number;
}

/** Equal columns. Cells keep one parent at any column count, so rotation keeps their state. */
export function Grid({
  columnCount,
  largeTextColumnCount = 1,
  gap = spacing.md,
  children,
}: GridProps) {
  const { isLargeText } = useWindowLayout();
  const width =
    `${Math.floor(10_000 / (isLargeText ? largeTextColumnCount : columnCount)) / 100}%` as const;
  return (
    <View style={[styles.grid, { marginHorizontal: -gap / 2, rowGap: gap }]}>
      {Children.map(
        children,
        child => child && <View style={{ width, paddingHorizontal: gap / 2 }}>{child}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
