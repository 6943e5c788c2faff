import type { TableColumn, TableRow } from '../layout';
import { getRowMetrics } from '../row-styles';
import { COLUMN_GAP, PX_PER_MM, sumLengths } from './geometry';
import type { Measurer } from './measurer';
import { splitParagraphs } from './wrap-text';

const MAX_AUTOMATIC_WIDTH = 50 * PX_PER_MM;
const MIN_FILL_WIDTH = 35 * PX_PER_MM;

interface IndexedCell {
  text: string;
  columnIndex: number;
  span: number;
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

async function measureAutomaticWidths(
  columns: TableColumn[],
  rows: TableRow[],
  measurer: Measurer,
): Promise<number[]> {
  const widths: number[] = [];
  for (const row of rows) {
    for (const { text, columnIndex, span } of indexCells(row)) {
      if (span > 1 || columns[columnIndex]?.width !== undefined) continue;
      for (const paragraph of splitParagraphs(text)) {
        const width = await measurer.measureTextWidth(paragraph, getRowMetrics(row.style));
        widths[columnIndex] = Math.max(widths[columnIndex] ?? 0, width);
      }
    }
  }
  return widths;
}

/** If the columns need more than `tableWidth`, they shrink in proportion. */
export async function calculateColumnWidths(
  columns: TableColumn[],
  rows: TableRow[],
  tableWidth: number,
  measurer: Measurer,
): Promise<number[]> {
  const automaticWidths = await measureAutomaticWidths(columns, rows, measurer);
  const minWidths = columns.map(({ width }, index) => {
    if (width === 'fill') return MIN_FILL_WIDTH;
    if (width !== undefined) return width * PX_PER_MM;
    return Math.min(automaticWidths[index] ?? 0, MAX_AUTOMATIC_WIDTH);
  });

  const availableWidth = tableWidth - COLUMN_GAP * (columns.length - 1);
  const requiredWidth = sumLengths(minWidths);
  if (requiredWidth > availableWidth)
    return minWidths.map((width) => (width * availableWidth) / requiredWidth);

  const fillColumnCount = columns.filter((column) => column.width === 'fill').length;
  const extraWidth = (availableWidth - requiredWidth) / fillColumnCount;
  return minWidths.map((width, index) =>
    columns[index]?.width === 'fill' ? width + extraWidth : width,
  );
}
