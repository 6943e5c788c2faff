export const COLORS = {
  ink: '#14181d',
  muted: '#565e68',
  hairline: '#c5cad1',
  watermark: '#e8eaed',
  black: '#000000',
  white: '#ffffff',
};

export interface TextFont {
  fontSize: number;
  isBold?: boolean;
}

/** Lengths are CSS pixels. */
export interface RowMetrics extends TextFont {
  lineHeight: number;
  padding?: [top: number, bottom: number];
  /** They lie inside the padding. */
  borders?: [top: number, bottom: number];
  borderColor?: string;
  isMuted?: boolean;
}

const METRICS_BY_STYLE = {
  body: { fontSize: 12.5, lineHeight: 16, padding: [3, 3] },
  compact: { fontSize: 12.5, lineHeight: 17, padding: [0, 2] },
  strong: { fontSize: 12.5, lineHeight: 16, padding: [3, 3], isBold: true },
  muted: { fontSize: 12.5, lineHeight: 16, padding: [3, 3], isMuted: true },
  caption: { fontSize: 11, lineHeight: 16, isMuted: true },
  detail: { fontSize: 11.5, lineHeight: 17 },
  sender: { fontSize: 17, lineHeight: 22, padding: [0, 3], isBold: true },
  recipient: { fontSize: 14, lineHeight: 19 },
  title: { fontSize: 21, lineHeight: 26, padding: [11, 0], isBold: true },
  heading: { fontSize: 13.5, lineHeight: 18, padding: [8, 2], isBold: true },
  figureHeading: { fontSize: 12.5, lineHeight: 16, padding: [5, 0], isBold: true },
  columnHeadings: {
    fontSize: 10.5,
    lineHeight: 14,
    padding: [3, 5],
    borders: [0, 1],
    isBold: true,
  },
  subtotal: {
    fontSize: 12.5,
    lineHeight: 16,
    padding: [4, 5],
    borders: [1, 0],
    borderColor: COLORS.hairline,
    isBold: true,
  },
  total: { fontSize: 14, lineHeight: 18, padding: [5, 6], borders: [1, 2], isBold: true },
  signatureSpace: { fontSize: 12.5, lineHeight: 87, borders: [0, 1] },
} satisfies Record<string, RowMetrics>;

export type RowStyle = keyof typeof METRICS_BY_STYLE;

/** These scripts are cramped at the line height of Latin text. */
const TALL_SCRIPT =
  /[\p{sc=Arabic}\p{sc=Bengali}\p{sc=Devanagari}\p{sc=Tamil}\p{sc=Thai}\p{sc=Han}\p{sc=Hangul}]/u;
const TALL_LINE_HEIGHT_EM = 1.5;

/** Raises the line height if the script of `text` needs it. */
export function adjustLineHeight(metrics: RowMetrics, text: string): RowMetrics {
  if (!TALL_SCRIPT.test(text)) return metrics;
  const lineHeight = Math.max(metrics.lineHeight, metrics.fontSize * TALL_LINE_HEIGHT_EM);
  return { ...metrics, lineHeight };
}

export function getRowMetrics(style: RowStyle = 'body'): RowMetrics {
  return METRICS_BY_STYLE[style];
}
