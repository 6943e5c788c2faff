import type { TextDirection } from '@craftsman/i18n/languages';
import type { TableBlock, TableColumn, TableRow } from '../layout';
import { COLORS, getRowMetrics } from '../row-styles';
import { calculateColumnWidths, indexCells } from './column-widths';
import { COLUMN_GAP, CONTENT_WIDTH, PX_PER_MM, sumLengths, CONTENT_WIDTH_MM } from './geometry';
import type { Measurer } from './measurer';
import { createRowItem, type PageItem } from './page-item';
import type { Cell } from './rows';
import { wrapText } from './wrap-text';

export interface LayoutContext {
  measurer: Measurer;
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

async function measureRow(
  row: TableRow,
  grid: Grid,
  { measurer, direction }: LayoutContext,
): Promise<PageItem> {
  const metrics = getRowMetrics(row.style);
  const cells: Cell[] = [];
  for (const { text, columnIndex, span } of indexCells(row)) {
    const { align = 'start', isMuted = metrics.isMuted } = grid.columns[columnIndex] ?? {};
    const { x, width } = locateColumns(grid, columnIndex, span, direction);
    const lines = await wrapText(text, width, metrics, measurer);
    const color = isMuted ? COLORS.muted : COLORS.ink;
    cells.push({ x, width, lines, color, align: resolveSide(align, direction) });
  }
  const { x, width } = locateColumns(grid, 0, grid.columns.length, direction);
  return { ...createRowItem({ x, width, cells, metrics }), keepWithNext: row.keepWithNext };
}

export async function measureTable(table: TableBlock, context: LayoutContext): Promise<PageItem[]> {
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
  const widths = await calculateColumnWidths(
    columns,
    [headerRow, ...rows],
    width,
    context.measurer,
  );
  const grid = { columns, widths, indent };
  const halfWidth = (width - COLUMN_GAP) / 2;
  const sumGrid: Grid = { columns: [{}, { align: 'end' }], widths: [halfWidth, halfWidth], indent };

  const header = headings.some(Boolean) ? await measureRow(headerRow, grid, context) : undefined;
  const items = header ? [header] : [];
  for (const row of rows) {
    const carriedSum = row.carriedSum
      ? await measureRow(
          { cells: [carriedSumLabel, row.carriedSum], style: 'subtotal' },
          sumGrid,
          context,
        )
      : undefined;
    items.push({ ...(await measureRow(row, grid, context)), header, carriedSum });
  }
  return items;
}
