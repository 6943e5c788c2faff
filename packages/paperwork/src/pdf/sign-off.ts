import type { Letterhead } from '@craftsman/domain/records/letterhead';
import { foldText } from '@craftsman/domain/text/fold-text';
import type { Localization } from '@craftsman/i18n/localization';
import { createTable } from './blocks';
import type { TableBlock } from './layout';

/** Leaves room for the customer's signature beside it. */
const SIGN_OFF_WIDTH_MM = 90;

/** The greeting and the company's name. It is empty if a line of `closingText` is one of the two. */
export function createSignOff(
  { company }: Letterhead,
  { t }: Localization,
  closingText = '',
): TableBlock {
  const lines = [t('pdf.signOff'), company.name];
  const closingLines = closingText.split(/[\n,]/).map((line) => foldText(line.trim()));
  const isSignedOff = lines.some((line) => closingLines.includes(foldText(line)));
  return createTable({
    widthMm: SIGN_OFF_WIDTH_MM,
    columns: [{ width: 'fill' }],
    rows: isSignedOff ? [] : [{ cells: [lines.join('\n')], style: 'compact' }],
  });
}
