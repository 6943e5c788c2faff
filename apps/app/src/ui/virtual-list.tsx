import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

/** By default FlashList keeps its visible rows in place, which hides a row inserted at the top. */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactNode {
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
