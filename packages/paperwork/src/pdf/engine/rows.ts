import type { TextDirection } from '@craftsman/i18n/languages';
import { escapeHtml } from '../html';
import { isolateText } from '../isolate-text';
import type { RowStyle } from '../layout';
import type { Measurer } from './measurer';
import { formatFontCss, getRowInset, ROW_METRICS } from './page-style';

export interface Cell {
  text: string;
  width: number;
  align: 'start' | 'end';
}

export interface Row {
  cells: Cell[];
  style: RowStyle;
  indent: number;
}

export interface MeasuredRow extends Row {
  height: number;
  /** False if every text fits its cell without automatic line breaks. */
  wraps: boolean;
}

export interface LayoutContext {
  measurer: Measurer;
  direction: TextDirection;
}

export function measureCellHeight(
  { text, width }: Cell,
  style: RowStyle,
  { measurer, direction }: LayoutContext,
): Promise<number> {
  const metrics = ROW_METRICS[style];
  const css = `width:${width}px;line-height:${metrics.lineHeight}px;${formatFontCss(metrics)}`;
  return measurer.measureHeight(
    `<div dir="${direction}" style="${css}">${escapeHtml(isolateText(text, direction))}</div>`,
  );
}

export async function measureRow(row: Row, context: LayoutContext): Promise<MeasuredRow> {
  const metrics = ROW_METRICS[row.style];
  let textHeight = 0;
  let wraps = false;
  for (const cell of row.cells) {
    const cellWraps = (await context.measurer.estimateTextWidth(cell.text, metrics)) > cell.width;
    const cellHeight = cellWraps
      ? await measureCellHeight(cell, row.style, context)
      : cell.text.split('\n').length * metrics.lineHeight;
    textHeight = Math.max(textHeight, cellHeight);
    wraps ||= cellWraps;
  }
  return { ...row, height: textHeight + getRowInset(row.style), wraps };
}

function renderCell({ text, width, align }: Cell, direction: TextDirection): string {
  const side = (align === 'start') === (direction === 'ltr') ? 'left' : 'right';
  return `<div class="${side}" style="width:${width}px">${escapeHtml(isolateText(text, direction))}</div>`;
}

export function renderRow(row: MeasuredRow, direction: TextDirection, extraCss = ''): string {
  const className = `columns row-${row.style} ${row.wraps ? '' : 'unwrapped'}`;
  const indentCss = `margin-${direction === 'ltr' ? 'left' : 'right'}:${row.indent}px`;
  const cells = row.cells.map((cell) => renderCell(cell, direction)).join('');
  return `<div class="${className}" style="${indentCss};${extraCss}">${cells}</div>`;
}

/**
 * Renders single-line rows of equal columns as one text per column. The result looks the same,
 * and takes the engine half the time, which it spends mostly per text node.
 */
export function renderMergedRows(
  rows: [MeasuredRow, ...MeasuredRow[]],
  direction: TextDirection,
): string {
  const [firstRow] = rows;
  const cells = firstRow.cells.map((cell, index) => ({
    ...cell,
    text: rows.map((row) => row.cells[index]?.text).join('\n'),
  }));
  const css = `padding:0;line-height:${firstRow.height}px;height:${firstRow.height * rows.length}px`;
  return renderRow({ ...firstRow, cells }, direction, css);
}
