import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useStores } from '@/store/StoreContext';

/** Opens the editor: pushed on a phone, or in the pane after a dirty pane has been confirmed. */
export function useOpenEntry() {
  const navigation = useRootNavigation();
  const { journalStore } = useStores();
  const { isSplitView } = useWindowLayout();

  const openEntry = useCallback(
    (entryId: string) => {
      const { selectedId, requestExit } = journalStore.getState();
      const selectEntry = () => journalStore.setState({ selectedId: entryId });
      Keyboard.dismiss();
      if (!isSplitView) {
        selectEntry();
        navigation.navigate('JournalEditor', { entryId });
      } else if (entryId !== selectedId) {
        requestExit(selectedId, selectEntry);
      }
    },
    [navigation, journalStore, isSplitView]
  );

  function openNewEntry() {
    // After the first tap on a phone this screen is not focused, so a double tap opens one editor.
    if (navigation.isFocused()) {
      openEntry(journalStore.getState().startEntry());
    }
  }

  return { openEntry, openNewEntry };
}
