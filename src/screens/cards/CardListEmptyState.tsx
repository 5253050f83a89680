import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { useStarredCount } from '@/hooks/useStarredCount';
import { useCardStore, useStores } from '@/store/StoreContext';

export function CardListEmptyState() {
  const { cardStore } = useStores();
  const isStarredOnly = useCardStore(state => state.isStarredOnly);
  const isLoading = useCardStore(state => state.status === 'loading');
  const starredCount = useStarredCount();
  const action = {
    label: 'Show all cards',
    onPress: () => cardStore.setState({ searchText: '', isStarredOnly: false }),
  };
  if (isStarredOnly && isLoading) {
    return <LoadingState label="Loading your stars" />;
  }
  if (isStarredOnly && starredCount === 0) {
    return (
      <EmptyState
        icon="star"
        title="Star cards to collect them here"
        message="Tap the star on any card that you want to find again."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title="No cards match"
      message="Search looks in titles, tags and text. Try fewer words."
      action={action}
    />
  );
}
