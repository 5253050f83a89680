import { useCallback, useEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import { useIsMotionReduced } from './useReducedMotion';

const RETRY_DELAY_MS = 100;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };

type ListProps<Item> = Required<FlatListProps<Item>>;

/** Returns FlatList props that keep the row at `rowIndex` in view. A negative index does nothing. */
export function useScrollToRow<Item>(rowIndex: number) {
  const listRef = useRef<FlatList<Item>>(null);
  const visibleIndexesRef = useRef<readonly (number | null | undefined)[]>([0]);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isAnimated = !useIsMotionReduced();

  const scrollToRow = useCallback(() => {
    if (rowIndex >= 0 && !visibleIndexesRef.current.includes(rowIndex)) {
      listRef.current?.scrollToIndex({ index: rowIndex, viewPosition: 0.5, animated: isAnimated });
    }
  }, [rowIndex, isAnimated]);

  useEffect(() => {
    scrollToRow();
    return () => clearTimeout(retryTimerRef.current);
  }, [scrollToRow]);

  const onViewableItemsChanged = useCallback<
    NonNullable<ListProps<Item>['onViewableItemsChanged']>
  >(({ viewableItems }) => {
    visibleIndexesRef.current = viewableItems.map(viewableItem => viewableItem.index);
  }, []);

  /** Rows vary in height, so a distant row has no offset until the rows before it are measured. */
  const onScrollToIndexFailed: ListProps<Item>['onScrollToIndexFailed'] = ({
    averageItemLength,
  }) => {
    listRef.current?.scrollToOffset({ offset: averageItemLength * rowIndex, animated: false });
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
