import type { TableBlock, TableRow } from '../layout';
import type { Measurer } from './measurer';
import { COLUMN_GAP, CONTENT_WIDTH, PX_PER_MM, ROW_METRICS } from './page-style';

const MAX_AUTOMATIC_WIDTH = 50 * PX_PER_MM;
const MIN_FILL_WIDTH = 35 * PX_PER_MM;

interface IndexedCell {
  text: string;
  columnIndex: number;
  span: number;
}

export function sumLengths(lengths: number[]): number {
  return lengths.reduce((sum, length) => sum + length, 0);
}

export function indexCells(row: TableRow): IndexedCell[] {
  let nextColumnIndex = 0;
  return row.cells.map((cell) => {
    const { text, span } = typeof cell === 'string' ? { text: cell, span: 1 } : cell;
    const columnIndex = nextColumnIndex;
    nextColumnIndex += span;
    return { text: text.trimEnd(), columnIndex, span };
  });
}

export function getTableIndent(table: TableBlock): number {
  return Math.round((table.indentMm ?? 0) * PX_PER_MM);
}

async function estimateTextWidths(rows: TableRow[], measurer: Measurer): Promise<number[]> {
  const widths: number[] = [];
  for (const row of rows) {
    for (const { text, columnIndex, span } of indexCells(row)) {
      if (span > 1) continue;
      const width = await measurer.estimateTextWidth(text, ROW_METRICS[row.style ?? 'body']);
      widths[columnIndex] = Math.max(widths[columnIndex] ?? 0, width);
    }
  }
  return widths;
}

/** Returns whole pixels. If the columns need more than the page offers, they shrink in proportion. */
export async function calculateColumnWidths(
  table: TableBlock,
  header: TableRow,
  measurer: Measurer,
): Promise<number[]> {
  const { columns, rows } = table;
  const textWidths = await estimateTextWidths([header, ...rows], measurer);
  const minWidths = columns.map(({ width }, index) => {
    if (width === 'fill') return MIN_FILL_WIDTH;
    if (width !== undefined) return width * PX_PER_MM;
    return Math.min(textWidths[index] ?? 0, MAX_AUTOMATIC_WIDTH);
  });

  const availableWidth = CONTENT_WIDTH - getTableIndent(table) - COLUMN_GAP * (columns.length - 1);
  const requiredWidth = sumLengths(minWidths);
  if (requiredWidth > availableWidth)
    return minWidths.map((width) => Math.floor((width * availableWidth) / requiredWidth));

  const fillColumnCount = columns.filter((column) => column.width === 'fill').length;
  const extraWidth = (availableWidth - requiredWidth) / fillColumnCount;
  return minWidths.map((width, index) =>
    Math.round(columns[index]?.width === 'fill' ? width + extraWidth : width),
  );
}
