import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useJournalStore, useStores } from '@/store/StoreContext';

/** Asks about the store's pending exit, for every exit from a dirty editor. */
export function DiscardDialog() {
  const { journalStore } = useStores();
  const pendingExit = useJournalStore(state => state.pendingExit);
  if (!pendingExit) {
    return null;
  }
  const closeDialog = () => journalStore.setState({ pendingExit: null });
  const leaveEditor = () => {
    closeDialog();
    pendingExit.proceed();
  };
  const discardAndLeave = () => {
    journalStore.getState().discardDraft(pendingExit.entryId);
    leaveEditor();
  };
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="This entry has changes that are not saved."
      onCancel={closeDialog}>
      <Button variant="primary" label="Keep editing" onPress={closeDialog} />
      <Button label="Keep as a draft" onPress={leaveEditor} />
      <Button variant="danger" label="Discard" onPress={discardAndLeave} />
    </ConfirmDialog>
  );
}
