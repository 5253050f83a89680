import { useEffect } from 'react';

import { showErrorToast } from '@/components/Toast';
import type { PrefsChange } from '@/services/types';
import { usePrefsStore, useStores } from '@/store/StoreContext';

function createBookmarkChange(questionId: string, isSaved: boolean): PrefsChange {
  return ({ savedQuestionIds }) => {
    const otherIds = savedQuestionIds.filter(id => id !== questionId);
    return { savedQuestionIds: isSaved ? [...otherIds, questionId] : otherIds };
  };
}

export function useQuestionBookmark(questionId: string) {
  const { prefsStore, questionStore } = useStores();
  const isSaved = usePrefsStore(state => state.prefs.savedQuestionIds.includes(questionId));

  // An unsaved question stays in the Saved list only while it is open.
  useEffect(
    () => () => {
      if (questionStore.getState().retainedId === questionId) {
        questionStore.setState({ retainedId: null });
      }
    },
    [questionStore, questionId]
  );

  async function toggleSaved() {
    if (isSaved) {
      questionStore.setState({ retainedId: questionId });
    }
    const isStored = await prefsStore
      .getState()
      .update(createBookmarkChange(questionId, !isSaved), { rollsBackOnFailure: true });
    if (!isStored) {
      showErrorToast('Bookmark not saved. Try again.');
    }
  }

  return { isSaved, toggleSaved };
}
