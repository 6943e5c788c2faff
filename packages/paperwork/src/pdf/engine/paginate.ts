import { sumLengths } from './column-widths';
import type { PageItem } from './measure-blocks';
import { CONTENT_HEIGHT, PX_PER_MM } from './page-style';
import type { LayoutContext, MeasuredRow } from './rows';
import { splitRow } from './split-row';

/** A lower row moves to the next page as a whole. */
const MIN_SPLIT_ROW_HEIGHT = 40 * PX_PER_MM;
const MIN_FRAGMENT_HEIGHT = 20 * PX_PER_MM;

export type Page = PageItem[];

export function getPageHeight(page: Page): number {
  return sumLengths(page.map((item) => (item.gapBefore ?? 0) + item.content.height));
}

function isSplittable(content: PageItem['content']): content is MeasuredRow {
  return 'cells' in content && content.height >= MIN_SPLIT_ROW_HEIGHT;
}

/** The height left for the content of `item` below `usedHeight`, with room for its carried sum. */
function getAvailableHeight(usedHeight: number, item: PageItem): number {
  return CONTENT_HEIGHT - usedHeight - (item.gapBefore ?? 0) - (item.carriedSum?.height ?? 0);
}

function canStartItem(usedHeight: number, item: PageItem): boolean {
  const minHeight = isSplittable(item.content) ? MIN_FRAGMENT_HEIGHT : item.content.height;
  return minHeight <= getAvailableHeight(usedHeight, item);
}

/** Whether the first of `items`, and those that it is kept with, can start below `usedHeight`. */
function canStartGroup(usedHeight: number, items: PageItem[]): boolean {
  let height = usedHeight;
  for (const item of items) {
    if (!canStartItem(height, item)) return false;
    if (!item.keepWithNext || isSplittable(item.content)) break;
    height += getPageHeight([item]);
  }
  return true;
}

/** Packs `items` into pages. A table that breaks repeats its header and carries its sum over. */
export async function paginateItems(items: PageItem[], context: LayoutContext): Promise<Page[]> {
  let page: Page = [];
  const pages = [page];

  function appendItem(item: PageItem): void {
    page.push(page.length === 0 ? { ...item, gapBefore: 0 } : item);
  }

  function startPage({ header }: PageItem): void {
    const carriedSum = header && page.at(-1)?.carriedSum;
    if (carriedSum) appendItem({ content: carriedSum });
    page = [];
    pages.push(page);
    if (header) appendItem({ content: header });
    if (carriedSum) appendItem({ content: carriedSum });
  }

  for (const [index, item] of items.entries()) {
    const usedHeight = getPageHeight(page);
    const remainingItems = items.slice(index);
    // A group that no page can hold is not kept together.
    const fitsPage = canStartGroup(0, remainingItems)
      ? canStartGroup(usedHeight, remainingItems)
      : canStartItem(usedHeight, item);
    if (!fitsPage && page.length > 0) startPage(item);

    let remainder = item;
    while (isSplittable(remainder.content)) {
      const availableHeight = getAvailableHeight(getPageHeight(page), remainder);
      if (remainder.content.height <= availableHeight) break;
      const [head, tail] = await splitRow(remainder.content, availableHeight, context);
      appendItem({ ...remainder, content: head });
      startPage(item);
      remainder = { ...item, content: tail, gapBefore: 0 };
    }
    appendItem(remainder);
  }
  return pages;
}
