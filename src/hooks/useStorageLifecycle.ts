import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from '@/store/StoreContext';

/** Loads stored data at launch, and writes pending drafts when the app leaves the foreground. */
export function useStorageLifecycle() {
  const { prefsStore, cardStore, journalStore } = useStores();

  useEffect(() => {
    // The storage queue is serial, so the small reads that Home waits for go first.
    prefsStore.getState().load();
    cardStore.getState().load();
    journalStore.getState().load();

    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        journalStore.getState().flushDrafts();
      }
    });
    return () => subscription.remove();
  }, [prefsStore, cardStore, journalStore]);
}
