import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { colors, spacing } from '@/config/theme';
import type { CompletedCheck } from '@/content/playbookProgress';

export function RunPath({ path }: { path: readonly CompletedCheck[] }) {
  if (path.length === 0) {
    return null;
  }
  return (
    <View style={styles.path}>
      {path.map(({ step, observation }, index) => (
        <View
          key={step.id}
          accessible
          aria-label={`Step ${index + 1}, ${step.title}: ${observation}`}
          style={styles.check}>
          <View style={styles.rail}>
            <Icon name="circleCheck" color="accent" />
            <View style={styles.connector} />
          </View>
          <View style={styles.text}>
            <AppText variant="caption" color="textMuted">
              {step.title}
            </AppText>
            <AppText variant="secondary">{observation}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The last connector reaches the step's card.
  path: { marginBottom: -spacing.md },
  check: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center' },
  connector: { backgroundColor: colors.accentBorder, flex: 1, marginVertical: 2, width: 2 },
  text: { flex: 1, paddingBottom: spacing.md },
});
