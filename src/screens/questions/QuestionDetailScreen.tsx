import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { Screen } from '@/components/Screen';
import type { RootScreenProps } from '@/navigation/types';

import { QuestionDetail } from './QuestionDetail';
import { useRememberQuestion } from './useRememberQuestion';

export function QuestionDetailScreen({ navigation, route }: RootScreenProps<'QuestionDetail'>) {
  // `setParams` would render the whole navigator on every Previous and Next.
  const [questionId, setQuestionId] = useState(route.params.questionId);
  const rememberQuestion = useRememberQuestion();
  useFocusEffect(useCallback(() => rememberQuestion(questionId), [rememberQuestion, questionId]));
  return (
    <Screen>
      <QuestionDetail questionId={questionId} onMove={setQuestionId} onBack={navigation.goBack} />
    </Screen>
  );
}
