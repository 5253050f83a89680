import { EmptyState } from '@/components/EmptyState';
import { SplitView } from '@/components/SplitView';
import { selectEditorFields } from '@/store/journalStore';
import { useJournalStore } from '@/store/StoreContext';

import { JournalEditor } from './JournalEditor';
import { JournalList } from './JournalList';
import { useHardwareBackGuard } from './useHardwareBackGuard';

export function JournalScreen() {
  useHardwareBackGuard();
  const openEntryId = useJournalStore(state =>
    state.selectedId === null ? undefined : selectEditorFields(state, state.selectedId)?.id
  );
  const hasEntries = useJournalStore(state => state.entries.length > 0);
  // An empty journal has nothing to pick, so its empty state takes the whole width.
  const prompt = hasEntries ? (
    <EmptyState
      icon="journal"
      title="Pick an entry"
      message="Read or edit it here, or start a new one."
    />
  ) : null;
  const detail =
    openEntryId === undefined ? prompt : <JournalEditor key={openEntryId} entryId={openEntryId} />;
  return <SplitView list={<JournalList />} detail={detail} />;
}
