import { useCallback, useEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import { useIsMotionReduced } from './useReducedMotion';

const RETRY_DELAY_MS = 100;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };

type ListProps<Item> = Required<FlatListProps<Item>>;

/**
 * Returns FlatList props that scroll to `revealedItem` when it changes. When `filterKey` changes,
 * the list starts again from the top. A row that merely changes its index does not move the list.
 */
export function useScrollToRow<Item>(
  items: readonly Item[],
  revealedItem: Item | undefined,
  filterKey: string | undefined
) {
  const listRef = useRef<FlatList<Item>>(null);
  const rowIndexRef = useRef(-1);
  const visibleIndexesRef = useRef<readonly (number | null | undefined)[]>([0]);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isAnimated = !useIsMotionReduced();

  const scrollToRow = useCallback(() => {
    const index = rowIndexRef.current;
    if (index >= 0 && !visibleIndexesRef.current.includes(index)) {
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: isAnimated });
    }
  }, [isAnimated]);

  useEffect(() => {
    rowIndexRef.current = revealedItem === undefined ? -1 : items.indexOf(revealedItem);
  }, [items, revealedItem]);

  useEffect(() => {
    if (filterKey !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
      visibleIndexesRef.current = [0];
    }
  }, [filterKey]);

  useEffect(() => {
    scrollToRow();
    return () => clearTimeout(retryTimerRef.current);
  }, [scrollToRow, revealedItem, filterKey]);

  const onViewableItemsChanged = useCallback<
    NonNullable<ListProps<Item>['onViewableItemsChanged']>
  >(({ viewableItems }) => {
    visibleIndexesRef.current = viewableItems.map(viewableItem => viewableItem.index);
  }, []);

  /** Rows vary in height, so a distant row has no offset until the rows before it are measured. */
  const onScrollToIndexFailed: ListProps<Item>['onScrollToIndexFailed'] = ({
    index,
    averageItemLength,
  }) => {
    listRef.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
    clearTimeout(retryTimerRef.current);
    retryTimerRef.current = setTimeout(scrollToRow, RETRY_DELAY_MS);
  };

  return {
    ref: listRef,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged,
    onScrollToIndexFailed,
  };
}
