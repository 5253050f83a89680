import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListBody } from '@/components/ListBody';
import { SplitView } from '@/components/SplitView';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { usePrefsStore, useQuestionStore, useStores } from '@/store/StoreContext';

import { QuestionDetail } from './QuestionDetail';
import { QuestionListHeader } from './QuestionListHeader';
import { QuestionRow } from './QuestionRow';
import { useQuestionList } from './useQuestionList';
import { useRememberQuestion } from './useRememberQuestion';

export function QuestionsScreen() {
  const listState = useQuestionList();
  const { questions, filters, searchText, savedIds, resetFilters } = listState;
  const { isSplitView } = useWindowLayout();
  const selectedId = useQuestionStore(state => state.selectedId);
  const preferredId = usePrefsStore(state => selectedId ?? state.prefs.lastQuestionId);
  const paneIndex = isSplitView
    ? Math.max(
        questions.findIndex(({ id }) => id === preferredId),
        0
      )
    : -1;
  const paneQuestion = questions[paneIndex];

  const openQuestion = useOpenDetail('question', useStores().questionStore);
  const rememberQuestion = useRememberQuestion();
  // Also on refocus: after Back from a linked question, study resumes at the pane's question.
  useFocusEffect(
    useCallback(() => {
      if (isSplitView && selectedId !== null) {
        rememberQuestion(selectedId);
      }
    }, [isSplitView, selectedId, rememberQuestion])
  );

  const isNothingSaved = filters.isSavedOnly && savedIds.length === 0;
  const list = (
    <ListBody
      isHeaderPinnable
      header={<QuestionListHeader {...listState} />}
      items={questions}
      initialRowCount={isSplitView ? 7 : 4}
      revealedItem={paneQuestion}
      filterKey={JSON.stringify([filters, searchText])}
      renderItem={({ item, index }) => (
        <QuestionRow
          question={item}
          isSaved={savedIds.includes(item.id)}
          isSelected={index === paneIndex}
          onPress={openQuestion}
        />
      )}
      emptyState={
        <EmptyState
          icon={isNothingSaved ? 'bookmark' : 'search'}
          title="No questions match these filters"
          message={
            isNothingSaved
              ? 'Tap the bookmark on a question to save it here.'
              : 'Try another word, track or difficulty.'
          }
          action={{ label: 'Reset', icon: 'restart', onPress: resetFilters }}
        />
      }
    />
  );
  const detail = paneQuestion ? (
    <QuestionDetail questionId={paneQuestion.id} onMove={openQuestion} onAnswer={openQuestion} />
  ) : (
    <EmptyState
      icon="question"
      title="Pick a question"
      message="It opens here, with an explanation for every option."
    />
  );
  return <SplitView list={list} detail={detail} />;
}
