import { memo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BelowFold } from '@/components/BelowFold';
import { CodeBlock } from '@/components/CodeBlock';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Prose } from '@/components/Prose';
import { RelatedLinks } from '@/components/RelatedLinks';
import { Row } from '@/components/Row';
import { ScrollBody } from '@/components/ScrollBody';
import { SourceCitation } from '@/components/SourceCitation';
import { spacing } from '@/config/theme';
import { removeBackticks } from '@/content/removeBackticks';
import type { Question } from '@/content/schemas';

import { getOptionLetter, OptionCard } from './OptionCard';
import { QuestionMeta } from './QuestionMeta';
import { useRevealExplanation } from './useRevealExplanation';

const MAX_HEADING_STEM_LENGTH = 140;

function announceOutcome({ correctIndex, optionExplanations }: Question, index: number) {
  const outcome =
    index === correctIndex ? 'Correct.' : `Wrong. The answer is ${getOptionLetter(correctIndex)}.`;
  AccessibilityInfo.announceForAccessibility(
    `${outcome} ${removeBackticks(optionExplanations[index] ?? '')}`
  );
}

function Explanation({ question }: { question: Question }) {
  return (
    <Panel style={styles.explanation}>
      <Row>
        <Icon name="lightbulb" size={18} color="accentText" />
        <AppText role="heading" variant="label" color="accentText">
          Why {getOptionLetter(question.correctIndex)} is right
        </AppText>
      </Row>
      {question.explanation.split('\n\n').map(paragraph => (
        <Prose key={paragraph}>{paragraph}</Prose>
      ))}
      <SourceCitation citation={question.sourceCitation} />
    </Panel>
  );
}

interface QuestionBodyProps {
  question: Question;
  onAnswer?(questionId: string): void;
}

/** Tapped options live only in this component's state: nothing stores or counts answers. */
export const QuestionBody = memo(function QuestionBodyView({
  question,
  onAnswer,
}: QuestionBodyProps) {
  const [tappedIndexes, setTappedIndexes] = useState<readonly number[]>([]);
  const { scrollProps, trackTap, handleOptionLayout, handleExplanationLayout } =
    useRevealExplanation();
  const isAnswered = tappedIndexes.length > 0;

  const tapOption = (index: number) => {
    announceOutcome(question, index);
    if (!tappedIndexes.includes(index)) {
      trackTap(index, !isAnswered);
      setTappedIndexes([...tappedIndexes, index]);
      onAnswer?.(question.id);
    }
  };

  return (
    <ScrollBody {...scrollProps}>
      <QuestionMeta question={question} />
      <Prose
        role="heading"
        variant={question.stem.length > MAX_HEADING_STEM_LENGTH ? 'lead' : 'heading'}>
        {question.stem}
      </Prose>
      {question.exhibit !== null && <CodeBlock code={question.exhibit} />}
      {question.options.map((text, index) => {
        const isTapped = tappedIndexes.includes(index);
        const isCorrect = index === question.correctIndex;
        return (
          <View
            key={index}
            onLayout={event => handleOptionLayout(index, event)}
            style={index > 0 && styles.laterOption}>
            <OptionCard
              index={index}
              text={text}
              mark={isAnswered && isCorrect ? 'correct' : isTapped ? 'wrong' : null}
              explanation={isTapped ? question.optionExplanations[index] : undefined}
              onPress={() => tapOption(index)}
            />
          </View>
        );
      })}
      {isAnswered && (
        <>
          <View onLayout={handleExplanationLayout}>
            <Explanation question={question} />
          </View>
          <BelowFold>
            <RelatedLinks links={question.relatedLinks} />
          </BelowFold>
        </>
      )}
    </ScrollBody>
  );
});

const styles = StyleSheet.create({
  laterOption: { marginTop: -spacing.xs },
  explanation: { gap: spacing.sm },
});
