import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import {
  Fragment,
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import type { VirtualListProps } from './virtual-list-props';

/** The rows within this distance of the viewport are mounted, so that the Tab key reaches them. */
const OVERSCAN_HEIGHT = 120;
/** The virtualizer corrects the scroll position itself when a row above the viewport is measured. */
const CONTAINER_STYLE: CSSProperties = { overflowAnchor: 'none' };

interface VirtualRowsProps<Item> extends Omit<
  VirtualListProps<Item>,
  'header' | 'emptyState' | 'contentStyle'
> {
  /** Fills the space of consecutive rows that are not mounted. */
  renderGap?: (items: Item[], rowHeight: number) => ReactNode;
}

interface RowProps<Item> extends Pick<VirtualListProps<Item>, 'renderRow'> {
  item: Item;
  index: number;
}

function Row<Item>({ renderRow, item, index }: RowProps<Item>): ReactNode {
  return renderRow(item, index);
}

const MemoizedRow = memo(Row) as typeof Row;

function findScroller(element: HTMLElement | null): HTMLElement | null {
  if (!element || getComputedStyle(element).overflowY === 'auto') return element;
  return findScroller(element.parentElement);
}

/** Mounts the rows that are in the viewport of the closest scrolling ancestor. */
export function VirtualRows<Item>({
  items,
  getKey,
  renderRow,
  renderGap,
  onEndReached,
  estimatedRowHeight = 64,
  highlightedIndex,
  pinnedIndexes = [],
}: VirtualRowsProps<Item>): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const [scrollMargin, setScrollMargin] = useState(0);
  // The first frame mounts only the visible rows.
  const overscan = useDeferredValue(Math.ceil(OVERSCAN_HEIGHT / estimatedRowHeight), 0);
  const virtualizer = useVirtualizer({
    count: items.length,
    getItemKey: useCallback(
      (index: number) => getKey(items[index] as Item, index),
      [getKey, items],
    ),
    enabled: scroller !== null,
    getScrollElement: () => scroller,
    initialOffset: () => scroller?.scrollTop ?? 0,
    scrollMargin,
    estimateSize: () => estimatedRowHeight,
    // react-native-web replaces the element's `scrollTo` with one that takes other arguments.
    scrollToFn: (offset, { adjustments = 0 }) => scroller?.scroll({ top: offset + adjustments }),
    overscan,
    rangeExtractor: (range) =>
      [...new Set([...defaultRangeExtractor(range), ...pinnedIndexes])]
        .filter((index) => index in items)
        .sort((left, right) => left - right),
  });
  const rows = virtualizer.getVirtualItems();
  const end = { index: items.length, start: scrollMargin + virtualizer.getTotalSize() };
  const lastRow = rows.at(-1);
  // A list that has not been scrolled loads nothing ahead.
  const lookahead = Math.min(virtualizer.scrollRect?.height ?? 0, virtualizer.scrollOffset ?? 0);
  const isNearEnd = !!lastRow && end.start - lastRow.end <= lookahead;

  // What stands above the rows can change its height, so each scroll gesture measures it again.
  useLayoutEffect(() => {
    const container = containerRef.current;
    const element = findScroller(container);
    if (!container || !element) return;
    const distance = container.getBoundingClientRect().top - element.getBoundingClientRect().top;
    setScroller(element);
    setScrollMargin(Math.round(distance + element.scrollTop));
  }, [items, virtualizer.isScrolling]);

  const reportEndReached = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isNearEnd) reportEndReached();
  }, [isNearEnd, items.length]);

  useEffect(() => {
    if (highlightedIndex !== undefined) virtualizer.scrollToIndex(highlightedIndex);
  }, [virtualizer, highlightedIndex]);

  function renderGapBefore(
    next: typeof end,
    previous = { index: -1, end: scrollMargin },
  ): ReactNode {
    const rowCount = next.index - previous.index - 1;
    if (rowCount === 0) return null;
    const height = next.start - previous.end;
    return (
      <div style={{ height, contain: 'strict' }}>
        {renderGap?.(items.slice(previous.index + 1, next.index), height / rowCount)}
      </div>
    );
  }

  return (
    <div ref={containerRef} style={CONTAINER_STYLE}>
      {rows.map((row, position) => (
        <Fragment key={row.key}>
          {renderGapBefore(row, rows[position - 1])}
          <div ref={virtualizer.measureElement} data-index={row.index}>
            <MemoizedRow renderRow={renderRow} item={items[row.index] as Item} index={row.index} />
          </div>
        </Fragment>
      ))}
      {renderGapBefore(end, lastRow)}
    </div>
  );
}
