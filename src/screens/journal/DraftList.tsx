import { useShallow } from 'zustand/react/shallow';

import { LinkRow } from '@/components/LinkRow';
import { RowGroup } from '@/components/RowGroup';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useJournalStore } from '@/store/StoreContext';

import { formatEntryDate, formatEntryTime } from './entryText';
import { useOpenEntry } from './useOpenEntry';

/** Offers each unsaved draft, except the one that the split view's pane already shows. */
export function DraftList() {
  const { openEntry } = useOpenEntry();
  const { isSplitView } = useWindowLayout();
  const drafts = useJournalStore(
    useShallow(state => state.drafts.filter(({ id }) => !isSplitView || id !== state.selectedId))
  );
  if (drafts.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {drafts.map(({ id, title, occurredAt }) => (
        <LinkRow
          key={id}
          icon="journal"
          title={title.trim() || 'Untitled'}
          titleLineCount={2}
          subtitle={`Unsaved draft · ${formatEntryDate(occurredAt)}, ${formatEntryTime(occurredAt)}`}
          onPress={() => openEntry(id)}
        />
      ))}
    </RowGroup>
  );
}
