import { isSameDay } from 'date-fns/isSameDay';
import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ListBody } from '@/components/ListBody';
import { LoadingState } from '@/components/LoadingState';
import { spacing } from '@/config/theme';
import { useToday } from '@/hooks/useToday';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useJournalStore, useStores } from '@/store/StoreContext';

import { EntryCard } from './EntryCard';
import { filterEntries } from './entrySearch';
import { formatDayHeading } from './entryText';
import { JournalListHeader } from './JournalListHeader';
import { useOpenEntry } from './useOpenEntry';

function JournalEmptyState() {
  const { journalStore } = useStores();
  const { openNewEntry } = useOpenEntry();
  const isLoading = useJournalStore(state => state.status === 'loading');
  const hasEntries = useJournalStore(state => state.entries.length > 0);
  if (isLoading) {
    return <LoadingState label="Loading your journal" />;
  }
  return hasEntries ? (
    <EmptyState
      icon="search"
      title="No entries match"
      message="Search looks in titles and details, within the chosen tag."
      action={{
        label: 'Show all entries',
        onPress: () => journalStore.setState({ searchText: '', tagFilter: null }),
      }}
    />
  ) : (
    <EmptyState
      icon="journal"
      title="No entries yet"
      message="Record changes, incidents and lessons while they are fresh."
      action={{ label: 'New Entry', icon: 'plus', onPress: openNewEntry }}
    />
  );
}

const EntryList = memo(function EntryListView({ searchText }: { searchText: string }) {
  const { isSplitView } = useWindowLayout();
  const { openEntry } = useOpenEntry();
  const today = useToday();
  const allEntries = useJournalStore(state => state.entries);
  const tagFilter = useJournalStore(state => state.tagFilter);
  const selectedId = useJournalStore(state => state.selectedId);
  const lastSavedId = useJournalStore(state => state.lastSavedId);
  const entries = useMemo(
    () => filterEntries(allEntries, searchText, tagFilter),
    [allEntries, searchText, tagFilter]
  );
  const isFiltered = searchText !== '' || tagFilter !== null;

  return (
    <ListBody
      isHeaderPinnable
      header={<JournalListHeader listedEntries={entries} />}
      items={entries}
      initialRowCount={isSplitView ? 8 : 5}
      revealedItem={isFiltered ? undefined : entries.find(({ id }) => id === lastSavedId)}
      filterKey={`${tagFilter} ${searchText}`}
      renderItem={({ item, index }) => {
        const previousEntry = entries[index - 1];
        const startsDay = !previousEntry || !isSameDay(previousEntry.occurredAt, item.occurredAt);
        return (
          <EntryCard
            entry={item}
            dayHeading={startsDay ? formatDayHeading(item.occurredAt, today) : null}
            searchText={searchText}
            isSelected={isSplitView && item.id === selectedId}
            onPress={openEntry}
          />
        );
      }}
      emptyState={<JournalEmptyState />}
      footer={
        <AppText variant="caption" color="textMuted" style={styles.privacyNote}>
          Entries stay on this device, and go with the app if you remove it.
        </AppText>
      }
    />
  );
});

export function JournalList() {
  // A keystroke is drawn first and the journal is searched after it.
  const searchText = useDeferredValue(useJournalStore(state => state.searchText));
  return <EntryList searchText={searchText} />;
}

const styles = StyleSheet.create({
  privacyNote: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, textAlign: 'center' },
});
