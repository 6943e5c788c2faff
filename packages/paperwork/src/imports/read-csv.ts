import {
  createRowLimitFailure,
  MAX_IMPORT_ROW_COUNT,
  type Sheet,
} from '@craftsman/domain/imports/import-table';
import { createFailure, createSuccess, type Result } from '@craftsman/domain/result';
import Papa from 'papaparse';
import { FORMULA_PATTERN } from '../exports/csv';

const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE_LENGTH = 50_000;
/** How some programs keep a spreadsheet from dropping leading zeros: `="0041"`. */
const TEXT_FORMULA = /^="([^"]*)"$/;

/** Returns the largest number of rows that `delimiter` splits into equally many cells. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const rowCountsByWidth = new Map<number, number>();
  for (const { length } of Papa.parse<string[]>(sample, { delimiter }).data) {
    if (length > 1) rowCountsByWidth.set(length, (rowCountsByWidth.get(length) ?? 0) + 1);
  }
  return Math.max(0, ...rowCountsByWidth.values());
}

/** Papa Parse's own guess is misled by a title above the header and by decimal commas. */
function findDelimiter(text: string): string | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(sample, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function unescapeCell(cell: string): string {
  const isEscapedFormula = cell.startsWith("'") && FORMULA_PATTERN.test(cell);
  return isEscapedFormula ? cell.slice(1) : cell.replace(TEXT_FORMULA, '$1');
}

export function readCsv(fileText: string): Result<Sheet> {
  const text = fileText.replace(/\r\n?/g, '\n').trimEnd();
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    newline: '\n',
    transform: unescapeCell,
    preview: MAX_IMPORT_ROW_COUNT + 1,
  });
  if (meta.truncated) return createRowLimitFailure();

  // An unclosed quote would silently absorb the following rows.
  const [error] = errors;
  if (error) return createFailure('misplacedQuote', { params: { row: (error.row ?? 0) + 1 } });
  return createSuccess({ name: '', rows: data, firstRowNumber: 1 });
}
