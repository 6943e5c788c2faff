import { moveElements, type PageElement } from './elements';
import { sumLengths } from './geometry';
import { drawRow, getRowHeight, type Row } from './rows';

/** The unit that the paginator places: a table row, or a whole block that stays on one page. */
export interface PageItem {
  content: Row | PageElement[];
  height: number;
  /** Dropped at the top of a page. */
  gapBefore?: number;
  keepWithNext?: boolean;
  /** The table header to repeat if this item starts a page. */
  header?: PageItem;
  /** The sum to print on both pages if the table breaks after this item. */
  carriedSum?: PageItem;
}

export function createRowItem(row: Row): PageItem {
  return { content: row, height: getRowHeight(row) };
}

export function getStackHeight(items: PageItem[]): number {
  return sumLengths(items.map((item) => (item.gapBefore ?? 0) + item.height));
}

/** Draws `items` one below the other. */
export function drawStack(items: PageItem[], origin = { x: 0, y: 0 }): PageElement[] {
  let bottom = origin.y;
  return items.flatMap(({ content, height, gapBefore = 0 }) => {
    const y = bottom + gapBefore;
    bottom = y + height;
    return moveElements(Array.isArray(content) ? content : drawRow(content), { x: origin.x, y });
  });
}
