import { COLORS, type RowMetrics } from '../row-styles';
import type { FillElement, PageElement, Rectangle, TextElement } from './elements';
import type { TextLine } from './wrap-text';

export interface Cell extends Pick<TextElement, 'x' | 'width' | 'align' | 'color'> {
  lines: TextLine[];
}

export interface Row {
  x: number;
  width: number;
  cells: Cell[];
  metrics: RowMetrics;
}

export function getRowHeight({ cells, metrics: { lineHeight, padding = [0, 0] } }: Row): number {
  const lineCount = Math.max(0, ...cells.map((cell) => cell.lines.length));
  return padding[0] + lineCount * lineHeight + padding[1];
}

/** Splits `row` between two lines, so that the first part is at most `maxHeight` high. */
export function splitRow(row: Row, maxHeight: number): [head: Row, tail: Row] {
  const { lineHeight, padding = [0, 0] } = row.metrics;
  const lineCount = Math.max(1, Math.floor((maxHeight - padding[0] - padding[1]) / lineHeight));
  const sliceRow = (start: number, end?: number): Row => ({
    ...row,
    cells: row.cells.map((cell) => ({ ...cell, lines: cell.lines.slice(start, end) })),
  });
  return [sliceRow(0, lineCount), sliceRow(lineCount)];
}

export function drawCell(
  { lines, x, width, align, color }: Cell,
  font: RowMetrics,
  top: number,
): TextElement[] {
  const height = font.lineHeight;
  return lines.flatMap(({ text, direction }, index) => {
    const y = top + index * height;
    return text === ''
      ? []
      : { type: 'text', text, direction, x, y, width, height, align, font, color };
  });
}

function drawBorders(row: Row): FillElement[] {
  const { borders, borderColor: color = COLORS.ink } = row.metrics;
  if (!borders) return [];
  const [topWidth, bottomWidth] = borders;
  const rectangles: Rectangle[] = [];
  if (topWidth > 0) rectangles.push([0, 0, row.width, topWidth]);
  if (bottomWidth > 0)
    rectangles.push([0, getRowHeight(row) - bottomWidth, row.width, bottomWidth]);
  return [{ type: 'fill', x: row.x, y: 0, scale: 1, color, rectangles }];
}

export function drawRow(row: Row): PageElement[] {
  const textTop = row.metrics.padding?.[0] ?? 0;
  return [
    ...drawBorders(row),
    ...row.cells.flatMap((cell) => drawCell(cell, row.metrics, textTop)),
  ];
}
