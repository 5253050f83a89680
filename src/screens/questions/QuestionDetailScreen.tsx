import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { Screen } from '@/components/Screen';
import type { RootScreenProps } from '@/navigation/types';

import { QuestionDetail } from './QuestionDetail';
import { useRememberQuestion } from './useRememberQuestion';

export function QuestionDetailScreen({ navigation, route }: RootScreenProps<'QuestionDetail'>) {
  const { questionId } = route.params;
  const rememberQuestion = useRememberQuestion();
  useFocusEffect(useCallback(() => rememberQuestion(questionId), [rememberQuestion, questionId]));
  return (
    <Screen>
      <QuestionDetail
        questionId={questionId}
        onMove={id => navigation.setParams({ questionId: id })}
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
