import type { Block, HtmlBlock, TableBlock, TableRow } from '../layout';
import { calculateColumnWidths, getTableIndent, indexCells, sumLengths } from './column-widths';
import { BLOCK_GAP, COLUMN_GAP, CONTENT_WIDTH, getRowInset, ROW_METRICS } from './page-style';
import { measureRow, type Cell, type LayoutContext, type MeasuredRow } from './rows';

/** Merged rows are copied from the PDF column by column, so short tables are not merged. */
const MIN_MERGED_TABLE_ROW_COUNT = 40;
const SINGLE_LINE_HEIGHT = ROW_METRICS.body.lineHeight + getRowInset('body');

/** The unit that the paginator places: a table row or an HTML block. */
export interface PageItem {
  content: MeasuredRow | { markup: string; height: number };
  /** Dropped at the top of a page. */
  gapBefore?: number;
  keepWithNext?: boolean;
  /** The table header to repeat if this item starts a page. */
  header?: MeasuredRow;
  /** The sum to print on both pages if the table breaks after this item. */
  carriedSum?: MeasuredRow;
  isMergeable?: boolean;
}

function measureCarriedSum(
  label: string,
  sum: string,
  context: LayoutContext,
): Promise<MeasuredRow> {
  const width = CONTENT_WIDTH / 2;
  const cells: Cell[] = [
    { text: label, width, align: 'start' },
    { text: sum, width, align: 'end' },
  ];
  return measureRow({ cells, style: 'subtotal', indent: 0 }, context);
}

async function measureTable(table: TableBlock, context: LayoutContext): Promise<PageItem[]> {
  const { columns, rows, carriedSumLabel = '' } = table;
  if (rows.length === 0) return [];
  const headings = columns.map((column) => column.heading ?? '');
  const headerRow: TableRow = { cells: headings, style: 'columnHeadings' };
  const widths = await calculateColumnWidths(table, headerRow, context.measurer);

  function measureTableRow(row: TableRow): Promise<MeasuredRow> {
    const cells = indexCells(row).map(({ text, columnIndex, span }) => ({
      text,
      width: sumLengths(widths.slice(columnIndex, columnIndex + span)) + COLUMN_GAP * (span - 1),
      align: columns[columnIndex]?.align ?? 'start',
    }));
    return measureRow(
      { cells, style: row.style ?? 'body', indent: getTableIndent(table) },
      context,
    );
  }

  const header = headings.some(Boolean) ? await measureTableRow(headerRow) : undefined;
  const items: PageItem[] = header ? [{ content: header, keepWithNext: true }] : [];
  for (const row of rows) {
    const content = await measureTableRow(row);
    const isPlainRow = content.style === 'body' && content.cells.length === columns.length;
    const isSingleLine = !content.wraps && content.height === SINGLE_LINE_HEIGHT;
    items.push({
      content,
      keepWithNext: row.keepWithNext,
      header,
      carriedSum: row.carriedSum
        ? await measureCarriedSum(carriedSumLabel, row.carriedSum, context)
        : undefined,
      isMergeable: isPlainRow && isSingleLine && rows.length >= MIN_MERGED_TABLE_ROW_COUNT,
    });
  }
  return items;
}

async function measureHtml(
  { content: { markup }, keepWithNext }: HtmlBlock,
  { measurer }: LayoutContext,
): Promise<PageItem[]> {
  return [{ content: { markup, height: await measurer.measureHeight(markup) }, keepWithNext }];
}

export async function measureBlocks(blocks: Block[], context: LayoutContext): Promise<PageItem[]> {
  const items: PageItem[] = [];
  for (const block of blocks) {
    const [firstItem, ...otherItems] =
      block.type === 'table'
        ? await measureTable(block, context)
        : await measureHtml(block, context);
    // A heading or a photo stands closer to the block that it belongs to.
    const gapBefore = items.at(-1)?.keepWithNext ? BLOCK_GAP / 2 : BLOCK_GAP;
    if (firstItem) items.push({ ...firstItem, gapBefore }, ...otherItems);
  }
  return items;
}
