import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/config/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

import { type ContentWidth, getColumnStyle } from './contentColumn';
import { VERTICAL_SCROLL_PROPS } from './scrollProps';

type ScrollBodyProps = ComponentProps<typeof ScrollView> & { contentWidth?: ContentWidth };

export function ScrollBody({ contentWidth, ...scrollProps }: ScrollBodyProps) {
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <ScrollView
      {...VERTICAL_SCROLL_PROPS}
      {...scrollProps}
      contentContainerStyle={[getColumnStyle(contentWidth), styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
});
