import type { Signature } from '@craftsman/domain/records/field-types';
import type { Localization } from '@craftsman/i18n/localization';
import { html, type Html } from './html';
import { renderImage } from './images';
import { isolateText } from './isolate-text';
import type { Block, RowStyle, TableBlock } from './layout';

const SUMMARY_INDENT_MM = 70;
const SIGNATURE_BOX = { widthMm: 70, heightMm: 22 };

export function createTable(table: Omit<TableBlock, 'type'>): Block {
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
  { t, formats, direction }: Localization,
): Block | null {
  if (signatureFileId === null || signedAt === null) return null;
  const position = direction === 'rtl' ? 'right bottom' : 'left bottom';
  return createHtmlBlock(html`
    <div class="columns">
      <div style="width:${SIGNATURE_BOX.widthMm}mm">
        ${renderImage(signatureFileId, SIGNATURE_BOX, position)}
        <div class="signer">${isolateText(signerName, direction)}</div>
        <div class="caption">${t('pdf.signedAt', { time: formats.formatDateTime(signedAt) })}</div>
      </div>
    </div>
  `);
}
