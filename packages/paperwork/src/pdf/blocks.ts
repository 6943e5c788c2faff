import type { Signature } from '@craftsman/domain/records/field-types';
import type { Localization } from '@craftsman/i18n/localization';
import type { Html } from './html';
import type { Block, TableBlock } from './layout';
import type { RowStyle } from './row-styles';

const SUMMARY_INDENT_MM = 70;
const SIGNATURE_BOX = { widthMm: 70, heightMm: 22 };

export function createTable(table: Omit<TableBlock, 'type'>): TableBlock {
  return { type: 'table', ...table };
}

export function createHtmlBlock(content: Html, { keepWithNext = false } = {}): Block {
  return { type: 'html', content, keepWithNext };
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
    columns: [{ width: 'fill' }, { align: 'end' }],
    rows: rows.map(({ label, value, style = 'compact' }, index) => ({
      cells: [label, value],
      style,
      keepWithNext: index < rows.length - 1,
    })),
  });
}

/** The signature with the signer's name and the time, or `null` for an unsigned record. */
export function createSignatureBlock(
  { signatureFileId, signerName, signedAt }: Signature,
  { t, formats }: Localization,
): Block | null {
  if (signatureFileId === null || signedAt === null) return null;
  const caption = createTable({
    widthMm: SIGNATURE_BOX.widthMm,
    columns: [{ width: 'fill' }],
    rows: [
      { cells: [''], style: 'signatureSpace' },
      { cells: [signerName] },
      { cells: [t('pdf.signedAt', { time: formats.formatDateTime(signedAt) })], style: 'caption' },
    ],
  });
  return {
    type: 'frame',
    tables: [caption],
    graphic: { content: { imageFileId: signatureFileId }, side: 'start', ...SIGNATURE_BOX },
  };
}
