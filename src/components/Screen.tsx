import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/config/theme';

/** Applies the top and side insets. The body or the footer applies the bottom one. */
export function Screen({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: Math.max(top, spacing.sm), paddingLeft: left, paddingRight: right };
  return <View style={[styles.screen, padding]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
});
