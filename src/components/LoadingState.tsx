import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/config/theme';

import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator color={colors.accent} />
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
    padding: spacing.xl,
  },
});
