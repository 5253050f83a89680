import { useCallback } from 'react';

import { useStores } from '@/store/StoreContext';

/** Returns a function that stores where study resumes. */
export function useRememberQuestion(): (questionId: string) => void {
  const { prefsStore } = useStores();
  return useCallback(
    lastQuestionId => {
      prefsStore.getState().update(() => ({ lastQuestionId }));
    },
    [prefsStore]
  );
}
