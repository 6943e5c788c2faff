import type { TableColumn, TableRow } from '../layout';
import { getRowMetrics } from '../row-styles';
import { COLUMN_GAP, PX_PER_MM, sumLengths } from './geometry';
import { splitParagraphs, type MeasureText } from './wrap-text';

const DEFAULT_MAX_WIDTH_MM = 50;
const MIN_FILL_WIDTH = 25 * PX_PER_MM;
const PREFERRED_FILL_WIDTH = 55 * PX_PER_MM;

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

/** A `fill` column counts as `MIN_FILL_WIDTH`. */
function measureMinWidths(
  columns: TableColumn[],
  rows: TableRow[],
  measureText: MeasureText,
): number[] {
  const textWidths: number[] = [];
  for (const row of rows) {
    for (const { text, columnIndex, span } of indexCells(row)) {
      if (span > 1 || columns[columnIndex]?.width === 'fill') continue;
      for (const paragraph of splitParagraphs(text)) {
        const width = measureText(paragraph, getRowMetrics(row.style));
        textWidths[columnIndex] = Math.max(textWidths[columnIndex] ?? 0, width);
      }
    }
  }
  return columns.map(({ width, maxWidthMm = DEFAULT_MAX_WIDTH_MM }, index) =>
    width === 'fill' ? MIN_FILL_WIDTH : Math.min(textWidths[index] ?? 0, maxWidthMm * PX_PER_MM),
  );
}

function breakAtSpaces(row: TableRow): TableRow {
  return { ...row, cells: indexCells(row).map(({ text }) => text.replaceAll(' ', '\n')) };
}

/**
 * Headings wrap where they would narrow the `fill` column, of which a table has at most one. If the
 * columns still need more than `tableWidth`, they shrink in proportion.
 */
export function calculateColumnWidths(
  columns: TableColumn[],
  { headerRow, rows }: { headerRow: TableRow; rows: TableRow[] },
  tableWidth: number,
  measureText: MeasureText,
): number[] {
  const availableWidth = tableWidth - COLUMN_GAP * (columns.length - 1);
  const unwrappedWidths = measureMinWidths(columns, [headerRow, ...rows], measureText);
  const fillWidth = MIN_FILL_WIDTH + availableWidth - sumLengths(unwrappedWidths);
  const minWidths =
    fillWidth >= PREFERRED_FILL_WIDTH
      ? unwrappedWidths
      : measureMinWidths(columns, [breakAtSpaces(headerRow), ...rows], measureText);

  const requiredWidth = sumLengths(minWidths);
  if (requiredWidth > availableWidth)
    return minWidths.map((width) => (width * availableWidth) / requiredWidth);
  return minWidths.map((width, index) =>
    columns[index]?.width === 'fill' ? width + availableWidth - requiredWidth : width,
  );
}
