import { useState } from 'react';
import { Keyboard } from 'react-native';

import { createFailure } from '@/calculators/parseResult';
import { showErrorToast, showSuccessToast } from '@/components/Toast';
import type { DraftFields } from '@/store/journalDrafts';
import { selectEditorFields } from '@/store/journalStore';
import { useJournalStore, useStores } from '@/store/StoreContext';

import { checkLength, MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from './entryValidation';

const TITLE_REQUIRED = createFailure('Title required');

export function useJournalEditor(entryId: string, onFinish?: () => void) {
  const { journalStore } = useStores();
  const fields = useJournalStore(state => selectEditorFields(state, entryId));
  const isExisting = useJournalStore(state => state.entries.some(({ id }) => id === entryId));
  const isBusy = useJournalStore(state => state.busyIds.includes(entryId));
  const [hasTriedSave, setHasTriedSave] = useState(false);

  const title = fields?.title.trim() ?? '';
  const titleCheck = checkLength(title, MAX_TITLE_LENGTH);
  const bodyCheck = checkLength(fields?.body ?? '', MAX_BODY_LENGTH);

  async function runWrite(
    write: (id: string) => Promise<void>,
    successMessage: string,
    failureMessage: string
  ) {
    // The store is read directly: a second tap can arrive before `isBusy` has rendered.
    if (journalStore.getState().busyIds.includes(entryId)) {
      return;
    }
    Keyboard.dismiss();
    try {
      await write(entryId);
    } catch {
      showErrorToast(failureMessage);
      return;
    }
    showSuccessToast(successMessage);
    onFinish?.();
  }

  function saveEntry() {
    setHasTriedSave(true);
    if (title === '' || titleCheck.failure) {
      showErrorToast('Check the title');
    } else if (bodyCheck.failure) {
      showErrorToast('Details too long');
    } else {
      runWrite(journalStore.getState().saveEntry, 'Saved', 'Save failed');
    }
  }

  return {
    fields,
    isExisting,
    isBusy,
    titleCheck: hasTriedSave && title === '' ? { failure: TITLE_REQUIRED } : titleCheck,
    bodyCheck,
    editFields: (change: Partial<DraftFields>) =>
      journalStore.getState().editDraft(entryId, change),
    saveEntry,
    deleteEntry: () => runWrite(journalStore.getState().deleteEntry, 'Deleted', 'Delete failed'),
  };
}
