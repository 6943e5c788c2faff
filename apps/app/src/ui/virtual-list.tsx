import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { VirtualListProps } from './virtual-list-props';

export function VirtualList<Item>({
  items,
  getKey,
  renderRow,
  onEndReached,
  header,
  emptyState,
  contentStyle,
}: VirtualListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderRow(item, index)}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      // By default the visible rows stay in place, which hides a row inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
