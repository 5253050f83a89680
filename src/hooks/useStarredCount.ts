import { CARDS } from '@/content/cardCatalog';
import { useCardStore } from '@/store/StoreContext';

/** Ignores a star whose card the content no longer has. */
export function useStarredCount(): number {
  return useCardStore(state => CARDS.filter(({ id }) => state.starredIds.has(id)).length);
}
