import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Prose } from '@/components/Prose';
import { Touchable } from '@/components/Touchable';
import { cardSurface, colors, radii, spacing } from '@/config/theme';
import { removeBackticks } from '@/content/removeBackticks';

const MARKS = {
  correct: { label: 'Correct.', icon: 'check', color: 'success', surface: colors.successSurface },
  wrong: { label: 'Wrong.', icon: 'close', color: 'danger', surface: colors.dangerSurface },
} as const;

export function getOptionLetter(index: number): string {
  return 'ABCD'.charAt(index);
}

interface OptionCardProps {
  index: number;
  text: string;
  mark: keyof typeof MARKS | null;
  explanation?: string;
  onPress(): void;
}

export function OptionCard({ index, text, mark: markName, explanation, onPress }: OptionCardProps) {
  const letter = getOptionLetter(index);
  const mark = markName && MARKS[markName];
  const label = [`${letter}: ${text}.`, mark?.label, explanation].filter(Boolean).join(' ');
  return (
    <Touchable
      aria-label={removeBackticks(label)}
      onPress={onPress}
      style={[
        styles.card,
        mark && { backgroundColor: mark.surface, borderColor: colors[mark.color] },
      ]}>
      <View style={[styles.letter, mark && { backgroundColor: colors[mark.color] }]}>
        <AppText variant="label" color={mark ? 'background' : 'textSecondary'}>
          {letter}
        </AppText>
      </View>
      <View style={styles.content}>
        <View style={styles.textRow}>
          <Prose variant="bodyMedium" style={styles.text}>
            {text}
          </Prose>
          {/* The space is reserved, so the text does not rewrap when the mark appears. */}
          <View style={styles.mark}>{mark && <Icon name={mark.icon} color={mark.color} />}</View>
        </View>
        {explanation !== undefined && (
          <Prose variant="secondary" color="textSecondary">
            {explanation}
          </Prose>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
  },
  letter: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.pill,
    justifyContent: 'center',
    minHeight: 28,
    minWidth: 28,
    paddingHorizontal: 6,
  },
  content: { flex: 1, gap: spacing.xs, paddingVertical: 3 },
  textRow: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
  mark: { width: 20 },
});
