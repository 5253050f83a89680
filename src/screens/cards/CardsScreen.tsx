import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { DailyCardPreview } from '@/components/DailyCardPreview';
import { ListBody } from '@/components/ListBody';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { SplitView } from '@/components/SplitView';
import { StorageNotice } from '@/components/StorageNotice';
import { TabHeader } from '@/components/TabHeader';
import { spacing } from '@/config/theme';
import { searchCards } from '@/content/cardCatalog';
import { useDailyCard } from '@/hooks/useDailyCard';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useCardStore, useStores } from '@/store/StoreContext';

import { CardDetail } from './CardDetail';
import { CardListEmptyState } from './CardListEmptyState';
import { CardRow } from './CardRow';

export function CardsScreen() {
  const { cardStore } = useStores();
  const { isSplitView } = useWindowLayout();
  const status = useCardStore(state => state.status);
  const unreadableCount = useCardStore(state => state.unreadableCount);
  const searchText = useCardStore(state => state.searchText);
  const selectedId = useCardStore(state => state.selectedId);
  // A star changes the list only under "Starred only"; otherwise it renders its own toggle alone.
  const listedIds = useCardStore(state => (state.isStarredOnly ? state.starredIds : null));
  const isStarredOnly = listedIds !== null;
  const dailyCard = useDailyCard();
  const openCard = useOpenDetail('card', cardStore);
  const cards = searchCards(searchText).filter(({ id }) => !isStarredOnly || listedIds.has(id));
  // On a phone, today's card would push a filter's results under the keyboard or off the screen.
  const showsDailyCard = isSplitView || (searchText === '' && !isStarredOnly);
  const paneCardId = selectedId ?? dailyCard.id;

  const header = (
    <>
      <TabHeader title="Cards" subtitle="One deep concept a day" />
      {showsDailyCard && (
        <DailyCardPreview card={dailyCard} onPress={() => openCard(dailyCard.id)} />
      )}
      <StorageNotice
        subject="Your stars"
        status={status}
        unreadableCount={unreadableCount}
        onRetry={cardStore.getState().load}
      />
      <Row style={styles.filters}>
        <SearchField
          label="Search the archive"
          value={searchText}
          onChangeText={text => cardStore.setState({ searchText: text })}
        />
        <Chip
          role="checkbox"
          label="Starred only"
          icon="star"
          isSelected={isStarredOnly}
          onPress={() => cardStore.setState({ isStarredOnly: !isStarredOnly })}
        />
      </Row>
    </>
  );
  const list = (
    <ListBody
      header={header}
      items={cards}
      initialRowCount={isSplitView ? 11 : 6}
      renderItem={({ item, index }) => (
        <CardRow
          card={item}
          isFirst={index === 0}
          isLast={index === cards.length - 1}
          isSelected={isSplitView && item.id === paneCardId}
          onPress={openCard}
        />
      )}
      emptyState={<CardListEmptyState />}
    />
  );
  return <SplitView list={list} detail={<CardDetail key={paneCardId} cardId={paneCardId} />} />;
}

const styles = StyleSheet.create({
  filters: { marginTop: spacing.xs, rowGap: spacing.sm },
});
