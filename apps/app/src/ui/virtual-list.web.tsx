/**
 * FlashList recycles DOM nodes out of order, which breaks the tab order and screen readers. FlatList
 * mounts several viewports of rows, and forces a layout for each row.
 */
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { VirtualListProps } from './virtual-list-props';
import { VirtualRows } from './virtual-rows.web';

export function VirtualList<Item>({
  header,
  emptyState,
  contentStyle,
  ...props
}: VirtualListProps<Item>): ReactNode {
  return (
    <ScrollView contentContainerStyle={contentStyle}>
      {header}
      {props.items.length === 0 ? emptyState : <VirtualRows {...props} />}
    </ScrollView>
  );
}
