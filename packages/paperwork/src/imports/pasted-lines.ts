import { convertRowsToLines, type PastedLine } from '@craftsman/domain/imports/document-lines';
import type { UnitLabels } from '@craftsman/domain/imports/find-unit';
import type { Result } from '@craftsman/domain/result';
import Papa from 'papaparse';

/** Reads cells copied from a spreadsheet. Returns `null` if `text` is ordinary text, without tabs. */
export function readPastedLines(
  text: string,
  unitLabels: UnitLabels = {},
): Result<PastedLine[]> | null {
  if (!text.trim().includes('\t')) return null;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: '\t' });
  // Spreadsheets quote only cells with line breaks, so a misplaced quote belongs to the text.
  const hasLiteralQuotes = errors.length > 0;
  return convertRowsToLines(
    hasLiteralQuotes ? text.split(/\r?\n/).map((line) => line.split('\t')) : data,
    unitLabels,
  );
}
