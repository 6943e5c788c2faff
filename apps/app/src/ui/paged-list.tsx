import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, RADIUS } from './theme';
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
  const styles = useStyles();
  const contentStyle = useScreenContentStyle();
  const lastIndex = (items?.length ?? 0) - 1;
  return (
    <VirtualList
      items={items ?? []}
      getKey={(item) => item.id}
      renderRow={(item, index) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === lastIndex && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      onEndReached={loadMore}
      header={header}
      estimatedRowHeight={estimatedRowHeight}
      emptyState={items && emptyState}
      contentStyle={contentStyle}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  },
  lastRow: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
}));
