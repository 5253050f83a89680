import type { ReactElement } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useScrollToRow } from '@/hooks/useScrollToRow';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { getColumnStyle } from './contentColumn';
import { VERTICAL_SCROLL_PROPS } from './scrollProps';

interface ListBodyProps<Item> {
  items: readonly Item[];
  renderItem: ListRenderItem<Item>;

  /** About one screen of rows. */
  initialRowCount: number;
  header?: ReactElement;
  /** Keeps the header above the list in the split view, where there is height to spare. */
  isHeaderPinnable?: boolean;
  emptyState?: ReactElement;
  footer?: ReactElement | null;
  /** The row to bring into view. */
  revealedItem?: Item;
  /** Changes when the filter does. Under a pinned header, the rows then start from the top. */
  filterKey?: string;
}

/** Rows hold no state, so keying them by index lets a filter update them in place of remounting. */
function getRowKey(_item: unknown, index: number): string {
  return String(index);
}

/** A virtualized list in the content column. */
export function ListBody<Item>({
  items,
  renderItem,

  initialRowCount,
  header,
  isHeaderPinnable,
  emptyState,
  footer,
  revealedItem,
  filterKey,
}: ListBodyProps<Item>) {
  const { isSplitView, isLargeText } = useWindowLayout();
  const paddingBottom = useBottomInset() + spacing.lg;
  const isHeaderPinned = isHeaderPinnable && isSplitView && !isLargeText;
  const scrollToRowProps = useScrollToRow(
    items,
    revealedItem,
    isHeaderPinned ? filterKey : undefined
  );
  const headerView = header && <View style={styles.header}>{header}</View>;
  return (
    <>
      {isHeaderPinned && <View style={getColumnStyle()}>{headerView}</View>}
      <FlatList
        {...VERTICAL_SCROLL_PROPS}
        {...scrollToRowProps}
        data={items}
        renderItem={renderItem}
        keyExtractor={getRowKey}
        initialNumToRender={initialRowCount}
        maxToRenderPerBatch={initialRowCount}
        windowSize={3}
        // On Android, clipping detaches the header's search field and closes the keyboard.
        removeClippedSubviews={false}
        ListHeaderComponent={isHeaderPinned ? undefined : headerView}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer ?? undefined}
        contentContainerStyle={[getColumnStyle(), styles.content, { paddingBottom }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.md, paddingTop: spacing.xs },
});
