import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatQuantity } from '@/calculators/numbers';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, spacing } from '@/config/theme';
import { TOPICS, TRACKS } from '@/content/questionCatalog';

import { filterQuestions } from './questionFilters';
import { TRACK_COLORS } from './QuestionMeta';
import type { QuestionListState } from './useQuestionList';

const ALL_TOPICS_LABEL = 'All topics';

interface TopicOptionProps {
  label: string;
  questionCount: number;
  isSelected: boolean;
  onPress(): void;
}

function TopicOption({ label, questionCount, isSelected, onPress }: TopicOptionProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}, ${formatQuantity(questionCount, 'question')}`}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <AppText
        variant="bodyMedium"
        color={isSelected ? 'accentText' : 'text'}
        style={styles.optionLabel}>
        {label}
      </AppText>
      {isSelected && <Icon name="check" color="accent" />}
      <AppText variant="code" color="textMuted">
        {questionCount}
      </AppText>
    </Touchable>
  );
}

/** Each count is what choosing that topic would list, under the other filters. */
function TopicSheet({
  filters,
  searchText,
  savedIds,
  updateFilters,
  onClose,
}: QuestionListState & { onClose(): void }) {
  const renderOption = (topic: string | null) => (
    <TopicOption
      key={topic}
      label={topic ?? ALL_TOPICS_LABEL}
      questionCount={filterQuestions({ ...filters, topic }, searchText, savedIds).length}
      isSelected={topic === filters.topic}
      onPress={() => {
        updateFilters({ topic });
        onClose();
      }}
    />
  );
  return (
    <BottomSheet title="Topic" onClose={onClose}>
      {renderOption(null)}
      {TRACKS.filter(({ id }) => filters.track === null || id === filters.track).map(
        ({ id, label }) => (
          <Fragment key={id}>
            <View style={styles.trackHeading}>
              <AppText role="heading" variant="label" color={TRACK_COLORS[id]}>
                {label}
              </AppText>
            </View>
            {TOPICS.filter(({ track }) => track === id).map(({ name }) => renderOption(name))}
          </Fragment>
        )
      )}
    </BottomSheet>
  );
}

export function TopicPicker(listState: QuestionListState) {
  const [isOpen, setIsOpen] = useState(false);
  const { topic } = listState.filters;
  const label = topic ?? ALL_TOPICS_LABEL;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Topic: ${label}`}
        trailingIcon="chevronDown"
        isSelected={topic !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TopicSheet {...listState} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  selectedOption: { backgroundColor: colors.accentSurface },
  optionLabel: { flex: 1 },
  trackHeading: {
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
});
