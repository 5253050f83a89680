import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const MIN_BUTTON_WIDTH = 120;

/** Buttons of equal width that wrap when their labels need the room. */
export function ButtonRow({ children }: PropsWithChildren) {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowLayout().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 10, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
