import type { ReactElement, ReactNode } from 'react';
import { ListCardRow } from './card';
import { useScreenContentStyle } from './screen';
import { VirtualList } from './virtual-list';

interface PagedListProps<Item> {
  /** `undefined` while the first page loads. */
  items: Item[] | undefined;
  loadMore?: () => void;
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactElement;
  header?: ReactElement;
  estimatedRowHeight?: number;
}

/** A virtualised `ListCard` that fills a `Screen` with `scrolls={false}`. */
export function PagedList<Item extends { id: string }>({
  items,
  loadMore,
  renderRow,
  emptyState,
  header,
  estimatedRowHeight,
}: PagedListProps<Item>): ReactNode {
  const contentStyle = useScreenContentStyle();
  const lastIndex = (items?.length ?? 0) - 1;
  return (
    <VirtualList
      items={items ?? []}
      getKey={(item) => item.id}
      renderRow={(item, index) => (
        <ListCardRow isFirst={index === 0} isLast={index === lastIndex}>
          {renderRow(item)}
        </ListCardRow>
      )}
      onEndReached={loadMore}
      header={header}
      estimatedRowHeight={estimatedRowHeight}
      emptyState={items && emptyState}
      contentStyle={contentStyle}
    />
  );
}
