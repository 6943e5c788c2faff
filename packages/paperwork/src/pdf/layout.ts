import type { MarkupStroke } from '@craftsman/domain/photos/markup-paths';
import type { QrBill } from '@craftsman/domain/qr-bill/qr-bill';
import type { Letterhead } from '@craftsman/domain/records/letterhead';
import type { TextDirection } from '@craftsman/i18n/languages';
import { loadLocalization, type Localization } from '@craftsman/i18n/localization';
import type { RowStyle } from './row-styles';

export interface TableColumn {
  /** The headings are repeated on every page. A table without any has no header. */
  heading?: string;
  /** `fill` takes the remaining width. By default a column is as wide as its texts. */
  width?: 'fill';
  maxWidthMm?: number;
  /** For numbers, whose digits line up on the right in every language. Text aligns at the start. */
  align?: 'right';
  isMuted?: boolean;
}

/** Plain text, which may contain line breaks. `span` is the number of columns that it covers. */
type TableCell = string | { text: string; span: number };

export interface TableRow {
  cells: TableCell[];
  style?: RowStyle;
  /** Replaces the colour of `style`. It has the form `#rrggbb`. */
  color?: string;
  keepWithNext?: boolean;
  /** The formatted sum up to and including this row. It is printed if the page ends here. */
  carriedSum?: string;
}

/** Breaks across pages, also within a long row. */
export interface TableBlock {
  type: 'table';
  columns: TableColumn[];
  rows: TableRow[];
  carriedSumLabel?: string;
  /** The distance from the start of the line. */
  indentMm?: number;
  /** In a frame, the distance from its top. */
  topMm?: number;
  /** By default a table reaches the end of the line. */
  widthMm?: number;
}

export interface Graphic {
  /** An image stands in the top corner of its box. */
  content: { imageFileId: string } | { qrPayload: string };
  /** Drawn over the content, in millimetres from the top left of the box. */
  strokes?: MarkupStroke[];
  side: 'start' | 'end';
  /** The distance from the margin on that side. */
  indentMm?: number;
  widthMm: number;
  heightMm: number;
}

/** Tables and graphics side by side. It stays on one page. */
export interface FrameBlock {
  type: 'frame';
  tables: TableBlock[];
  graphics?: Graphic[];
  minHeightMm?: number;
  keepWithNext?: boolean;
}

export type Block = TableBlock | FrameBlock;

/** A JSON value, so that it can be sent to the worker or the web view that hosts the engine. */
export interface PdfLayout {
  title: string;
  author: string;
  /** Without the extension. */
  fileName: string;
  language: string;
  direction: TextDirection;
  /** Printed across every page, such as "Draft". */
  watermark: string;
  blocks: Block[];
  /** Follows `blocks`, unless it would need a further page. */
  signOff?: Block;
  slip: QrBill | null;
}

export type PdfTemplate<Data> = (
  data: Data,
  letterhead: Letterhead,
  localization: Localization,
) => PdfLayout;

/** Runs `template` in the document language of `letterhead`. */
export async function applyTemplate<Data>(
  template: PdfTemplate<Data>,
  data: Data,
  letterhead: Letterhead,
): Promise<PdfLayout> {
  const { language, formatLocale, company } = letterhead;
  const localization = await loadLocalization({ language, formatLocale, country: company.country });
  return template(data, letterhead, localization);
}

export function listImageFileIds({ blocks }: PdfLayout): string[] {
  const fileIds = blocks
    .flatMap((block) => (block.type === 'frame' ? (block.graphics ?? []) : []))
    .flatMap(({ content }) => ('imageFileId' in content ? content.imageFileId : []));
  return [...new Set(fileIds)];
}
