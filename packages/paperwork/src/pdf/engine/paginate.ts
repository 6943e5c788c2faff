import { CONTENT_HEIGHT, PX_PER_MM } from './geometry';
import { createRowItem, getStackHeight, type PageItem } from './page-item';
import { splitRow, type Row } from './rows';

/** A lower row moves to the next page as a whole. */
const MIN_SPLIT_ROW_HEIGHT = 40 * PX_PER_MM;
const MIN_FRAGMENT_HEIGHT = 20 * PX_PER_MM;

function isSplittable(item: PageItem): item is PageItem & { content: Row } {
  return !Array.isArray(item.content) && item.height >= MIN_SPLIT_ROW_HEIGHT;
}

/** The height left for `item` below `usedHeight`, with room for its carried sum. */
function getAvailableHeight(usedHeight: number, item: PageItem): number {
  return CONTENT_HEIGHT - usedHeight - (item.gapBefore ?? 0) - (item.carriedSum?.height ?? 0);
}

function canStartItem(usedHeight: number, item: PageItem): boolean {
  const minHeight = isSplittable(item) ? MIN_FRAGMENT_HEIGHT : item.height;
  return minHeight <= getAvailableHeight(usedHeight, item);
}

/** Whether the first of `items`, and those that it is kept with, can start below `usedHeight`. */
function canStartGroup(usedHeight: number, items: PageItem[]): boolean {
  let height = usedHeight;
  for (const item of items) {
    if (!canStartItem(height, item)) return false;
    if (!item.keepWithNext || isSplittable(item)) break;
    height += getStackHeight([item]);
  }
  return true;
}

/** Packs `items` into pages. A table that breaks repeats its header and carries its sum over. */
export function paginateItems(items: PageItem[]): PageItem[][] {
  let page: PageItem[] = [];
  const pages = [page];

  function appendItem(item: PageItem): void {
    page.push(page.length === 0 ? { ...item, gapBefore: 0 } : item);
  }

  function startPage({ header }: PageItem): void {
    const carriedSum = header && page.at(-1)?.carriedSum;
    if (carriedSum) appendItem(carriedSum);
    page = [];
    pages.push(page);
    if (header) appendItem(header);
    if (carriedSum) appendItem(carriedSum);
  }

  for (const [index, item] of items.entries()) {
    const usedHeight = getStackHeight(page);
    const remainingItems = items.slice(index);
    // A group that no page can hold is not kept together.
    const fitsPage = canStartGroup(0, remainingItems)
      ? canStartGroup(usedHeight, remainingItems)
      : canStartItem(usedHeight, item);
    if (!fitsPage && page.length > 0) startPage(item);

    let remainder = item;
    while (isSplittable(remainder)) {
      const availableHeight = getAvailableHeight(getStackHeight(page), remainder);
      if (remainder.height <= availableHeight) break;
      const [head, tail] = splitRow(remainder.content, availableHeight);
      appendItem({ ...remainder, ...createRowItem(head) });
      startPage(item);
      remainder = { ...item, ...createRowItem(tail), gapBefore: 0 };
    }
    appendItem(remainder);
  }
  return pages;
}
