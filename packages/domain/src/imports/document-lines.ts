import { parseDecimal, parsePercent, parsePrice } from '../input/parse-number';
import type { DocumentLine } from '../records/document';
import { MAX_LINE_COUNT } from '../records/field-types';
import {
  createFailure,
  createProblem,
  createResult,
  createSuccess,
  type Problem,
  type Result,
} from '../result';
import { countMappedFields, recognizeColumns, type ColumnMapping } from './column-mapping';
import { findUnit, isLumpSumUnit, type UnitLabels } from './find-unit';
import { listCellProblems } from './import-definition';
import { createColumnLimitFailure, hasTooManyColumns } from './import-table';
import { ITEM_COLUMN_NAMES } from './item-column-names';
import { createLookup } from './lookup';

/** The fields of a document line that a pasted row specifies. */
export type PastedLine = Pick<DocumentLine, 'type' | 'description'> &
  Partial<Pick<DocumentLine, 'unit' | NumberField>>;

type NumberField = 'qty' | 'unitPrice' | 'discountPct' | 'vatRate';
type LineField = NumberField | 'name' | 'unit';

const FIELDS_BY_NAME = createLookup<LineField>({
  ...ITEM_COLUMN_NAMES,
  qty: 'Menge, Anzahl, Anz, Ausmass, Quantité, Qté, Quantità, Qtà, Quantity, Qty',
  discountPct: 'Rabatt, Rabais, Remise, Sconto, Discount',
});

const NUMBER_PARSERS: [NumberField, (text: string) => Result<string>][] = [
  ['qty', parseDecimal],
  ['unitPrice', parsePrice],
  ['discountPct', parsePercent],
  ['vatRate', parsePercent],
];

/**
 * Assigns the columns of rows without headings. The quantity is the number before the unit, or else
 * the first of several numbers after the description. The price is the next number.
 */
function inferColumns(rows: string[][], unitLabels: UnitLabels): ColumnMapping<LineField> {
  const columnCount = Math.max(...rows.map((cells) => cells.length));
  const columns = Array.from({ length: columnCount }, (_, index) =>
    rows.map((cells) => cells[index] ?? '').filter((cell) => cell !== ''),
  );
  const listIndexes = (matches: (cell: string) => boolean): number[] =>
    columns.flatMap((cells, index) =>
      cells.length > 0 && cells.filter(matches).length >= cells.length / 2 ? [index] : [],
    );

  const [unitIndex = -1] = listIndexes(
    (cell) => !!findUnit(cell, unitLabels) || isLumpSumUnit(cell),
  );
  const numberIndexes = listIndexes((cell) => parseDecimal(cell).ok);
  const letterCounts = columns.map((cells, index) =>
    index === unitIndex || numberIndexes.includes(index)
      ? 0
      : cells.join('').replace(/\P{L}/gu, '').length,
  );
  const nameIndex = letterCounts.indexOf(Math.max(1, ...letterCounts));
  const laterIndexes = numberIndexes.filter((index) => index > nameIndex);
  const qtyIndex =
    numberIndexes.find((index) => index === unitIndex - 1) ??
    (laterIndexes.length > 1 ? laterIndexes[0] : undefined);
  const priceIndex = laterIndexes.find((index) => index !== qtyIndex);

  const fieldsByIndex = new Map<number | undefined, LineField>([
    [nameIndex, 'name'],
    [unitIndex, 'unit'],
    [qtyIndex, 'qty'],
    [priceIndex, 'unitPrice'],
  ]);
  return columns.map((_, index) => fieldsByIndex.get(index) ?? null);
}

function convertRow(
  cells: string[],
  mapping: ColumnMapping<LineField>,
  unitLabels: UnitLabels,
): Result<PastedLine> {
  const getCell = (field: LineField): string => cells[mapping.indexOf(field)] ?? '';
  const line: PastedLine = { type: 'text', description: getCell('name') };
  const problems: Problem[] = [];

  for (const [field, parseNumber] of NUMBER_PARSERS) {
    const value = getCell(field);
    if (value === '') continue;
    const number = parseNumber(value);
    if (number.ok) Object.assign(line, { type: 'item', [field]: number.value });
    else problems.push(...listCellProblems(value, number.problems));
  }

  const unitText = getCell('unit');
  const unit = findUnit(unitText, unitLabels);
  if (unit) Object.assign(line, { type: 'item', unit });
  else if (isLumpSumUnit(unitText)) {
    Object.assign(line, { type: (line.qty ?? '1') === '1' ? 'lumpSum' : 'item', unit: 'pc' });
  } else if (unitText !== '') {
    problems.push(...listCellProblems(unitText, [createProblem('unknownUnit')]));
  }
  return createResult(line, problems);
}

/** Converts spreadsheet rows, with or without headings. Fails at the first unreadable row. */
export function convertRowsToLines(rows: string[][], unitLabels: UnitLabels): Result<PastedLine[]> {
  if (hasTooManyColumns(rows)) return createColumnLimitFailure();
  const filledRows = rows
    .map((cells) => cells.map((cell) => cell.trim()))
    .filter((cells) => cells.some((cell) => cell !== ''));
  if (filledRows.length > MAX_LINE_COUNT) {
    return createFailure('tooManyRows', { params: { max: MAX_LINE_COUNT } });
  }

  const headerMapping = recognizeColumns(filledRows[0] ?? [], FIELDS_BY_NAME);
  const hasHeader = countMappedFields(headerMapping) >= 2;
  const mapping = hasHeader ? headerMapping : inferColumns(filledRows, unitLabels);

  const lines: PastedLine[] = [];
  for (const cells of filledRows.slice(hasHeader ? 1 : 0)) {
    const line = convertRow(cells, mapping, unitLabels);
    if (!line.ok) return line;
    lines.push(line.value);
  }
  return createSuccess(lines);
}
