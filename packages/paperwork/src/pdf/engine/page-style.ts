import { CONTENT_WIDTH_MM, type RowStyle } from '../layout';

// Lengths without a unit in their name are CSS pixels, in which the engine measures.
export const PX_PER_MM = 96 / 25.4;
export const PX_PER_PT = 96 / 72;

const MARGIN_LEFT_MM = 22;
const MARGIN_TOP_MM = 15;
const SLIP_TOP_MM = 192;
const FOOTER_TOP_MM = 283;
const FOOTER_ABOVE_SLIP_TOP_MM = 185;

export const CONTENT_WIDTH = Math.floor(CONTENT_WIDTH_MM * PX_PER_MM);
export const CONTENT_HEIGHT = (FOOTER_TOP_MM - 4 - MARGIN_TOP_MM) * PX_PER_MM;
export const CONTENT_HEIGHT_ABOVE_SLIP = (FOOTER_ABOVE_SLIP_TOP_MM - 1 - MARGIN_TOP_MM) * PX_PER_MM;
export const BLOCK_GAP = 10;
export const COLUMN_GAP = 13;

const INK_COLOR = '#14181d';
const MUTED_COLOR = '#565e68';

export interface TextFont {
  fontSize: number;
  isBold?: boolean;
}

interface RowMetrics extends TextFont {
  lineHeight: number;
  padding: [top: number, bottom: number];
  borders?: [top: number, bottom: number];
}

export const ROW_METRICS: Record<RowStyle, RowMetrics> = {
  body: { fontSize: 12.5, lineHeight: 16, padding: [3, 3] },
  compact: { fontSize: 12.5, lineHeight: 17, padding: [0, 2] },
  strong: { fontSize: 12.5, lineHeight: 16, padding: [3, 3], isBold: true },
  muted: { fontSize: 12.5, lineHeight: 16, padding: [3, 3] },
  title: { fontSize: 21, lineHeight: 26, padding: [0, 0], isBold: true },
  heading: { fontSize: 13.5, lineHeight: 18, padding: [8, 2], isBold: true },
  columnHeadings: {
    fontSize: 10.5,
    lineHeight: 14,
    padding: [3, 4],
    borders: [0, 1],
    isBold: true,
  },
  subtotal: { fontSize: 12.5, lineHeight: 16, padding: [3, 5], borders: [1, 0], isBold: true },
  total: { fontSize: 14, lineHeight: 18, padding: [4, 4], borders: [1, 2], isBold: true },
};

/** The height of a row's padding and borders. */
export function getRowInset(style: RowStyle): number {
  const { padding, borders = [0, 0] } = ROW_METRICS[style];
  return padding[0] + padding[1] + borders[0] + borders[1];
}

export function formatFontCss({ fontSize, isBold }: TextFont): string {
  return `font-size:${fontSize}px;font-weight:${isBold ? 700 : 400}`;
}

function formatRowCss([style, metrics]: [string, RowMetrics]): string {
  const { lineHeight, padding, borders } = metrics;
  const borderCss = borders
    ? `border-style:solid;border-width:${borders[0]}px 0 ${borders[1]}px`
    : '';
  return `.row-${style} { ${formatFontCss(metrics)}; line-height:${lineHeight}px; padding:${padding[0]}px 0 ${padding[1]}px; ${borderCss} }`;
}

export const PAGE_CSS = `
  .document { color: ${INK_COLOR}; font-size: 12.5px; line-height: 17px; white-space: pre-wrap; overflow-wrap: break-word }
  .page { position: relative; width: 210mm; height: 296mm }
  .page-break { break-before: page }
  .content, .footer { position: absolute; left: ${MARGIN_LEFT_MM}mm; width: ${CONTENT_WIDTH}px }
  .content { top: ${MARGIN_TOP_MM}mm }
  .footer { top: ${FOOTER_TOP_MM}mm; color: ${MUTED_COLOR}; font-size: 10px; line-height: 13px }
  .above-slip { top: ${FOOTER_ABOVE_SLIP_TOP_MM}mm }
  .footer-text { width: 150mm; white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
  .watermark { position: absolute; left: 0; top: 112mm; width: 210mm; color: #e8eaed; font-size: 96px; line-height: 120px; font-weight: 700; text-align: center; transform: rotate(-24deg) }

  .columns { display: flex; justify-content: space-between; align-items: flex-start }
  .left { text-align: left }
  .right { text-align: right }
  .bold { font-weight: 700 }
  .unwrapped { white-space: pre }
  .caption { color: ${MUTED_COLOR}; font-size: 11px; line-height: 16px }
  ${Object.entries(ROW_METRICS).map(formatRowCss).join('\n')}
  .row-muted, .detail-label { color: ${MUTED_COLOR} }
  .row-subtotal { border-color: #c5cad1 }

  .sender { min-height: 33mm }
  .sender-text { width: 105mm }
  .sender-name { padding-bottom: 3px; font-size: 17px; line-height: 22px; font-weight: 700 }
  .address-zone { min-height: 32mm }
  .recipient { width: 72mm; font-size: 14px; line-height: 19px }
  .details { font-size: 11.5px; line-height: 17px }
  .signer { margin-top: 3px; padding-top: 3px; border-top: 1px solid ${INK_COLOR} }

  .slip { position: absolute; left: 0; top: ${SLIP_TOP_MM}mm; width: 210mm; height: 104mm; color: #000; text-align: left }
  .slip-title { font-size: 11pt; line-height: 13pt; font-weight: 700 }
  .acceptance-point { font-size: 6pt; line-height: 8pt; font-weight: 700; text-align: right }
`;
