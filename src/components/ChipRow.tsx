import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/config/theme';

import { HORIZONTAL_SCROLL_PROPS } from './scrollProps';

/** A row of chips that scrolls sideways, out to the screen's padding. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      {...HORIZONTAL_SCROLL_PROPS}
      style={styles.scroll}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
