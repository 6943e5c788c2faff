import { createFailure, type Failure } from '../result';

export const MAX_IMPORT_SIZE_MB = 20;
export const MAX_IMPORT_ROW_COUNT = 100_000;
/** A table with more columns is not a list, and would need as many fields in the mapping form. */
const MAX_COLUMN_COUNT = 500;

/** A spreadsheet's numeric cell stays a number, because the text `1.234` would be ambiguous. */
export type Cell = string | number;

/** A CSV file, a worksheet or a list of vCards. */
export interface Sheet {
  name: string;
  rows: Cell[][];
  /** The number by which the user knows `rows[0]`. It is 0 if the reader added the headings. */
  firstRowNumber: number;
}

export type Workbook = [Sheet, ...Sheet[]];

export function getCellText(cell: Cell | undefined): string {
  return String(cell ?? '')
    .trim()
    .normalize('NFC');
}

export function isEmptyRow(cells: Cell[]): boolean {
  return cells.every((cell) => getCellText(cell) === '');
}

export function createRowLimitFailure(): Failure {
  return createFailure('tooManyRows', { params: { max: MAX_IMPORT_ROW_COUNT } });
}

export function hasTooManyColumns(rows: Cell[][]): boolean {
  return rows.some((cells) => cells.length > MAX_COLUMN_COUNT);
}

export function createColumnLimitFailure(): Failure {
  return createFailure('tooManyColumns', { params: { max: MAX_COLUMN_COUNT } });
}
