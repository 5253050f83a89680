import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DetailHeader } from '@/components/DetailHeader';
import { Footer } from '@/components/Footer';
import { IconToggle } from '@/components/IconButton';
import { getById } from '@/content/getById';
import { QUESTIONS } from '@/content/questionCatalog';

import { QuestionBody } from './QuestionBody';
import { useQuestionBookmark } from './useQuestionBookmark';
import { useQuestionList } from './useQuestionList';

interface QuestionDetailProps {
  questionId: string;
  onMove(questionId: string): void;
  onAnswer?(questionId: string): void;
  onBack?(): void;
}

export function QuestionDetail({ questionId, onMove, onAnswer, onBack }: QuestionDetailProps) {
  const { questions } = useQuestionList();
  const { isSaved, toggleSaved } = useQuestionBookmark(questionId);
  const index = questions.findIndex(({ id }) => id === questionId);
  const isInList = index >= 0;
  const previous = questions[index - 1];
  const next = questions[index + 1];

  return (
    <>
      <DetailHeader
        title={isInList ? `Question ${index + 1} of ${questions.length}` : 'Question'}
        onBack={onBack}
        action={
          <IconToggle icon="bookmark" label="Save question" isOn={isSaved} onPress={toggleSaved} />
        }
      />
      {/* The key makes each question open unanswered and scrolled to the top. */}
      <QuestionBody
        key={questionId}
        question={getById(QUESTIONS, questionId)}
        onAnswer={onAnswer}
      />
      {isInList && (
        <Footer>
          <ButtonRow>
            <Button
              label="Previous"
              icon="chevronLeft"
              isDisabled={!previous}
              onPress={() => previous && onMove(previous.id)}
            />
            <Button
              variant="primary"
              label="Next"
              trailingIcon="chevronRight"
              isDisabled={!next}
              onPress={() => next && onMove(next.id)}
            />
          </ButtonRow>
        </Footer>
      )}
    </>
  );
}
