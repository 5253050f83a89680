import { StyleSheet, View, type ViewProps } from 'react-native';

import { cardSurface, colors, spacing } from '@/config/theme';

interface PanelProps extends ViewProps {
  /** The copper gradient marks a screen's one main answer. */
  isPrimary?: boolean;
}

export function Panel({ isPrimary, style, ...viewProps }: PanelProps) {
  return <View {...viewProps} style={[styles.panel, isPrimary && styles.primary, style]} />;
}

const styles = StyleSheet.create({
  panel: { ...cardSurface, gap: spacing.md, overflow: 'hidden', padding: spacing.lg },
  primary: {
    backgroundColor: colors.gradientStart,
    backgroundImage: `linear-gradient(135deg, ${colors.gradientStart}, ${colors.gradientEnd})`,
    borderColor: colors.accentBorder,
  },
});
