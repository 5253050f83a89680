import { formatQuantity, groupDigits } from '@/calculators/numbers';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { StorageNotice } from '@/components/StorageNotice';
import { TabHeader } from '@/components/TabHeader';
import { useCopy } from '@/hooks/useCopy';
import { JOURNAL_TAGS, type JournalEntry } from '@/services/records';
import { useJournalStore, useStores } from '@/store/StoreContext';

import { DraftList } from './DraftList';
import { formatEntries } from './entryText';
import { useOpenEntry } from './useOpenEntry';

function JournalFilters({ listedEntries }: { listedEntries: readonly JournalEntry[] }) {
  const copy = useCopy();
  const { journalStore } = useStores();
  const searchText = useJournalStore(state => state.searchText);
  const tagFilter = useJournalStore(state => state.tagFilter);
  return (
    <>
      <Row>
        <SearchField
          label="Search entries"
          value={searchText}
          onChangeText={text => journalStore.setState({ searchText: text, lastSavedId: null })}
        />
        <Chip
          icon="copy"
          label="Copy all"
          accessibilityLabel={`Copy ${formatQuantity(listedEntries.length, 'listed entry', 'listed entries')}`}
          isDisabled={listedEntries.length === 0}
          onPress={() => copy(formatEntries(listedEntries))}
        />
      </Row>
      <ChipRow>
        {JOURNAL_TAGS.map(tag => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={tag === tagFilter}
            onPress={() =>
              journalStore.setState({
                tagFilter: tag === tagFilter ? null : tag,
                lastSavedId: null,
              })
            }
          />
        ))}
      </ChipRow>
    </>
  );
}

function describeCount(listedCount: number, entryCount: number): string {
  const total = formatQuantity(entryCount, 'entry', 'entries');
  return listedCount === entryCount ? total : `${groupDigits(listedCount)} of ${total}`;
}

export function JournalListHeader({ listedEntries }: { listedEntries: readonly JournalEntry[] }) {
  const { openNewEntry } = useOpenEntry();
  const status = useJournalStore(state => state.status);
  const unreadableCount = useJournalStore(state => state.unreadableCount);
  const entryCount = useJournalStore(state => state.entries.length);
  const load = useJournalStore(state => state.load);
  const hasEntries = entryCount > 0;
  return (
    <>
      <TabHeader
        title="Journal"
        subtitle={hasEntries ? describeCount(listedEntries.length, entryCount) : 'Your private log'}
        action={
          hasEntries && (
            <Button
              isCompact
              variant="primary"
              icon="plus"
              label="New Entry"
              onPress={openNewEntry}
            />
          )
        }
      />
      <StorageNotice
        subject="Your journal"
        status={status}
        unreadableCount={unreadableCount}
        onRetry={load}
      />
      {hasEntries && <JournalFilters listedEntries={listedEntries} />}
      <DraftList />
    </>
  );
}
