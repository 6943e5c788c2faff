import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The number of rows that fill the viewport. Only the web needs it: FlashList measures its rows. */
  initialRowCount?: number;
}

/** By default FlashList keeps its visible rows in place, which hides a row inserted at the top. */
export function VirtualList<Item>({
  initialRowCount,
  ...props
}: VirtualListProps<Item>): ReactNode {
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
