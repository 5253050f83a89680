import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardSurface, colors, radii } from '@/config/theme';

/** Rows in one card, with a divider between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <View style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divider}>{child}</View>
      ))}
    </View>
  );
}

interface GroupedRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list, drawn so that adjacent rows look like a `RowGroup`. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps) {
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...cardSurface, overflow: 'hidden' },
  divider: { borderTopColor: colors.border, borderTopWidth: 1 },
  row: { ...cardSurface, borderBottomWidth: 0, borderRadius: 0, overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  lastRow: {
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
    borderBottomWidth: 1,
  },
});
