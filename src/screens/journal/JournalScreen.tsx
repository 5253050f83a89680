import { EmptyState } from '@/components/EmptyState';
import { SplitView } from '@/components/SplitView';
import { selectEditorFields } from '@/store/journalStore';
import { useJournalStore } from '@/store/StoreContext';

import { JournalEditor } from './JournalEditor';
import { JournalList } from './JournalList';
import { useHardwareBackGuard } from './useHardwareBackGuard';

function EditorPane() {
  const entryId = useJournalStore(state => state.selectedId);
  const isOpen = useJournalStore(
    state => entryId !== null && selectEditorFields(state, entryId) !== undefined
  );
  const hasEntries = useJournalStore(state => state.entries.length > 0);
  if (entryId !== null && isOpen) {
    return <JournalEditor key={entryId} entryId={entryId} />;
  }
  return hasEntries ? (
    <EmptyState
      icon="journal"
      title="Pick an entry"
      message="Read or edit it here, or start a new one."
    />
  ) : (
    <EmptyState
      icon="playbook"
      title="Log as you go"
      message="Entries open here. A playbook can also write its path into one for you."
    />
  );
}

export function JournalScreen() {
  useHardwareBackGuard();
  return <SplitView list={<JournalList />} detail={<EditorPane />} />;
}
