import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/config/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

import { getColumnStyle } from './contentColumn';

/** Actions that stay under the thumb while the body scrolls. */
export function Footer({ children }: PropsWithChildren) {
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={[getColumnStyle(), styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    paddingTop: spacing.md,
  },
  content: { gap: spacing.sm },
});
