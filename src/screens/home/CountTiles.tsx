import { StyleSheet, View } from 'react-native';

import { groupDigits } from '@/calculators/numbers';
import { AppText } from '@/components/AppText';
import { Grid } from '@/components/Grid';
import { Icon, type IconName } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { spacing } from '@/config/theme';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useStarredCount } from '@/hooks/useStarredCount';
import type { LoadStatus } from '@/store/loadStatus';
import { useCardStore, useJournalStore, useStores } from '@/store/StoreContext';

interface CountTileProps {
  label: string;
  icon: IconName;
  count: number;
  status: LoadStatus;
  onPress(): void;
}

/** A count that has not loaded is never shown as 0. */
function CountTile({ label, icon, count, status, onPress }: CountTileProps) {
  const { displayText, accessibilityText } = {
    ready: { displayText: groupDigits(count), accessibilityText: groupDigits(count) },
    loading: { displayText: '…', accessibilityText: 'loading' },
    failed: { displayText: '–', accessibilityText: 'could not be read' },
  }[status];
  const hasFailed = status === 'failed';
  return (
    <ListCard aria-label={`${label}, ${accessibilityText}`} onPress={onPress} style={styles.tile}>
      <View style={styles.text}>
        <AppText variant="heading" color={status === 'ready' ? 'text' : 'textMuted'}>
          {displayText}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {hasFailed ? `${label} unavailable` : label}
        </AppText>
      </View>
      <Icon name={hasFailed ? 'alert' : icon} color={hasFailed ? 'danger' : 'textMuted'} />
    </ListCard>
  );
}

export function CountTiles() {
  const navigation = useRootNavigation();
  const { cardStore, journalStore } = useStores();
  const starStatus = useCardStore(state => state.status);
  const starredCount = useStarredCount();
  const journalStatus = useJournalStore(state => state.status);
  const entryCount = useJournalStore(state => state.entries.length);

  // Each tile opens exactly the list that it counts.
  const openStarredCards = () => {
    cardStore.setState({ isStarredOnly: true, searchText: '' });
    navigation.navigate('Tabs', { screen: 'Cards' });
  };
  const openJournal = () => {
    journalStore.setState({ tagFilter: null, searchText: '' });
    navigation.navigate('Tabs', { screen: 'Journal' });
  };

  return (
    <Grid columnCount={2} gap={10}>
      <CountTile
        label="Starred cards"
        icon="star"
        count={starredCount}
        status={starStatus}
        onPress={openStarredCards}
      />
      <CountTile
        label="Journal entries"
        icon="journal"
        count={entryCount}
        status={journalStatus}
        onPress={openJournal}
      />
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
