// FlashList recycles DOM nodes out of order, which breaks the tab order and screen readers.
import { memo, type ReactNode } from 'react';
import { FlatList, type FlatListProps, type ListRenderItemInfo } from 'react-native';

/** The mounted rows, in viewport heights. FlatList's default is 21. */
const WINDOW_SIZE = 3;
/** The rows that are added at once outside the viewport. A small batch keeps each frame short. */
const BATCH_SIZE = 3;

type RowProps<Item> = ListRenderItemInfo<Item> & Pick<FlatListProps<Item>, 'renderItem'>;

function Row<Item>({ renderItem, ...info }: RowProps<Item>): ReactNode {
  return renderItem?.(info);
}

/** FlatList on the web would otherwise render all of its rows again for each batch. */
const MemoizedRow = memo(Row) as typeof Row;

export function VirtualList<Item>({
  renderItem,
  initialRowCount = 15,
  ...props
}: FlatListProps<Item> & { initialRowCount?: number }): ReactNode {
  return (
    <FlatList
      windowSize={WINDOW_SIZE}
      maxToRenderPerBatch={BATCH_SIZE}
      initialNumToRender={initialRowCount}
      {...props}
      renderItem={(info) => <MemoizedRow {...info} renderItem={renderItem} />}
    />
  );
}
