import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { Prose } from '@/components/Prose';
import { spacing } from '@/config/theme';
import { removeBackticks } from '@/content/removeBackticks';
import type { Question } from '@/content/schemas';

import { describeQuestionMeta, QuestionMeta } from './QuestionMeta';

const PREVIEW_LINE_COUNT = 4;

interface QuestionRowProps {
  question: Question;
  isSaved: boolean;
  isSelected: boolean;
  onPress(questionId: string): void;
}

export const QuestionRow = memo(function QuestionRowView({
  question,
  isSaved,
  isSelected,
  onPress,
}: QuestionRowProps) {
  const label = `${removeBackticks(question.stem)} ${describeQuestionMeta(question)}${isSaved ? ', saved' : ''}`;
  return (
    <ListCard
      aria-label={label}
      isSelected={isSelected}
      onPress={() => onPress(question.id)}
      style={styles.row}>
      {isSaved && (
        <View style={styles.ribbon}>
          <Icon name="bookmark" size={16} color="accent" isFilled />
        </View>
      )}
      <QuestionMeta question={question} />
      <Prose variant="bodyMedium" numberOfLines={PREVIEW_LINE_COUNT}>
        {question.stem}
      </Prose>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md, paddingHorizontal: 14 },
  ribbon: { position: 'absolute', right: spacing.md, top: -3 },
});
