import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { SideScrollView } from './SideScrollView';

/** A row of chips that scrolls sideways when it does not fit. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      <SideScrollView fadeColor="background" contentStyle={styles.content}>
        {children}
      </SideScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { gap: spacing.sm },
});
