import type { TextDirection } from '@craftsman/i18n/languages';
import type { TableBlock, TableColumn, TableRow } from '../layout';
import { adjustLineHeight, COLORS, getRowMetrics } from '../row-styles';
import { calculateColumnWidths, indexCells } from './column-widths';
import { COLUMN_GAP, CONTENT_WIDTH, PX_PER_MM, sumLengths, CONTENT_WIDTH_MM } from './geometry';
import { createRowItem, type PageItem } from './page-item';
import type { Cell } from './rows';
import { wrapText, type MeasureText } from './wrap-text';

export interface LayoutContext {
  measureText: MeasureText;
  direction: TextDirection;
}

interface Grid {
  columns: TableColumn[];
  widths: number[];
  indent: number;
}

export function resolveSide(side: 'start' | 'end', direction: TextDirection): 'left' | 'right' {
  return (side === 'start') === (direction === 'ltr') ? 'left' : 'right';
}

/** Returns the extent of `span` columns. A right-to-left table is mirrored here. */
function locateColumns(
  { widths, indent }: Grid,
  columnIndex: number,
  span: number,
  direction: TextDirection,
): { x: number; width: number } {
  const start = indent + sumLengths(widths.slice(0, columnIndex)) + COLUMN_GAP * columnIndex;
  const width = sumLengths(widths.slice(columnIndex, columnIndex + span)) + COLUMN_GAP * (span - 1);
  return { x: direction === 'ltr' ? start : CONTENT_WIDTH - start - width, width };
}

function measureRow(
  row: TableRow,
  grid: Grid,
  { measureText, direction }: LayoutContext,
): PageItem {
  const indexedCells = indexCells(row);
  const rowText = indexedCells.map((cell) => cell.text).join('');
  const metrics = adjustLineHeight(getRowMetrics(row.style), rowText);
  const cells: Cell[] = [];
  for (const { text, columnIndex, span } of indexedCells) {
    const { align = resolveSide('start', direction), isMuted = metrics.isMuted } =
      grid.columns[columnIndex] ?? {};
    const { x, width } = locateColumns(grid, columnIndex, span, direction);
    const lines = wrapText(text, width, metrics, measureText);
    const color = row.color ?? (isMuted ? COLORS.muted : COLORS.ink);
    cells.push({ x, width, lines, color, align });
  }
  const { x, width } = locateColumns(grid, 0, grid.columns.length, direction);
  return { ...createRowItem({ x, width, cells, metrics }), keepWithNext: row.keepWithNext };
}

export function measureTable(table: TableBlock, context: LayoutContext): PageItem[] {
  const {
    columns,
    rows,
    carriedSumLabel = '',
    indentMm = 0,
    widthMm = CONTENT_WIDTH_MM - indentMm,
  } = table;
  if (rows.length === 0) return [];

  const headings = columns.map((column) => column.heading ?? '');
  const headerRow: TableRow = { cells: headings, style: 'columnHeadings', keepWithNext: true };
  const indent = indentMm * PX_PER_MM;
  const width = widthMm * PX_PER_MM;
  const widths = calculateColumnWidths(columns, { headerRow, rows }, width, context.measureText);
  const grid = { columns, widths, indent };
  const halfWidth = (width - COLUMN_GAP) / 2;
  const sumGrid: Grid = {
    columns: [{}, { align: 'right' }],
    widths: [halfWidth, halfWidth],
    indent,
  };

  const header = headings.some(Boolean) ? measureRow(headerRow, grid, context) : undefined;
  const items = header ? [header] : [];
  for (const row of rows) {
    const carriedSum = row.carriedSum
      ? measureRow(
          { cells: [carriedSumLabel, row.carriedSum], style: 'subtotal' },
          sumGrid,
          context,
        )
      : undefined;
    items.push({ ...measureRow(row, grid, context), header, carriedSum });
  }
  return items;
}
