import type { Signature } from '@craftsman/domain/records/field-types';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Localization } from '@craftsman/i18n/localization';
import { CONTENT_WIDTH_MM } from './engine/geometry';
import type { Block, FrameBlock, Graphic, TableBlock, TableRow } from './layout';
import type { RowStyle } from './row-styles';

const SUMMARY_INDENT_MM = 70;
const SIGNATURE_BOX = { widthMm: 70, heightMm: 22 };

export function createTable(table: Omit<TableBlock, 'type'>): TableBlock {
  return { type: 'table', ...table };
}

/** Text of any length. An empty text takes no space. */
export function createParagraph(
  text: string,
  style: RowStyle = 'compact',
  { keepWithNext = style === 'heading' } = {},
): Block {
  const row = { cells: [text.trim()], style, keepWithNext };
  return createTable({ columns: [{ width: 'fill' }], rows: text.trim() === '' ? [] : [row] });
}

export interface SummaryRow {
  label: string;
  value: string;
  style?: RowStyle;
}

/** Labelled amounts at the end of the line, kept together on one page. */
export function createSummary(rows: SummaryRow[]): Block {
  return createTable({
    indentMm: SUMMARY_INDENT_MM,
    columns: [{ width: 'fill' }, { align: 'right' }],
    rows: rows.map(({ label, value, style = 'compact' }, index) => ({
      cells: [label, value],
      style,
      keepWithNext: index < rows.length - 1,
    })),
  });
}

function createSignatureLine(side: Graphic['side'], captionRows: TableRow[]): TableBlock {
  return createTable({
    indentMm: side === 'start' ? 0 : CONTENT_WIDTH_MM - SIGNATURE_BOX.widthMm,
    widthMm: SIGNATURE_BOX.widthMm,
    columns: [{ width: 'fill' }],
    rows: [{ cells: [''], style: 'signatureSpace' }, ...captionRows],
  });
}

/** A line for the date and a signature on paper. */
export function createBlankSignatureBlock({ t }: Localization): FrameBlock {
  const caption = joinNonEmpty([t('fields.date'), t('signing.signature')]);
  return {
    type: 'frame',
    tables: [createSignatureLine('end', [{ cells: [caption], style: 'muted' }])],
  };
}

/** The signature with the signer's name and the time, or `null` for an unsigned record. */
export function createSignatureBlock(
  { signatureFileId, signerName, signedAt }: Signature,
  { t, formats }: Localization,
  side: Graphic['side'] = 'start',
): FrameBlock | null {
  if (signatureFileId === null || signedAt === null) return null;
  const caption = createSignatureLine(side, [
    { cells: [signerName] },
    { cells: [t('pdf.signedAt', { time: formats.formatDateTime(signedAt) })], style: 'caption' },
  ]);
  return {
    type: 'frame',
    tables: [caption],
    graphics: [{ content: { imageFileId: signatureFileId }, side, ...SIGNATURE_BOX }],
  };
}
