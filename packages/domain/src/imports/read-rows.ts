import { validateForm } from '../input/form-types';
import { getRecordDefinition, type FieldsOf } from '../records/collections';
import { createFailure, createSuccess, type Problem, type Result } from '../result';
import { joinNonEmpty } from '../text/join-non-empty';
import type { SheetLayout } from './find-layout';
import type { ImportCollection, ImportDefinition, ImportSettings } from './import-definition';
import { getCellText, isEmptyRow, type Cell, type Sheet } from './import-table';

const MAX_EXCERPT_LENGTH = 120;
const SUMMARY_ROW = /^\P{L}*(totale?|summe|gesamt|zwischentotal|subtotal)\P{L}*$/iu;

interface RowContent<Name extends ImportCollection> {
  /** The fields that the row fills. */
  values: Partial<FieldsOf<Name>>;
  /** `values`, completed with defaults. */
  fields: FieldsOf<Name>;
}

export type ValidRow<Name extends ImportCollection> = RowContent<Name> & { rowNumber: number };

export interface RejectedRow {
  rowNumber: number;
  /** The start of the row's text. */
  excerpt: string;
  problems: Problem[];
}

export function createExcerpt(cells: Cell[]): string {
  return joinNonEmpty(cells.map(getCellText)).slice(0, MAX_EXCERPT_LENGTH);
}

/** Yields the rows below the header one at a time, without empty rows and repeated headers. */
export function* readRows<Name extends ImportCollection>(
  definition: ImportDefinition<Name>,
  { rows, firstRowNumber }: Sheet,
  { headerIndex, mapping }: SheetLayout,
  settings: ImportSettings,
): Generator<ValidRow<Name> | RejectedRow> {
  const headings = mapping.map((_, index) => getCellText(rows[headerIndex]?.[index]));
  const defaults = definition.createDefaults(settings);
  const fieldTypes: (fields: unknown) => unknown = getRecordDefinition(
    definition.collection,
  ).fields;

  function readContent(cells: Cell[]): Result<RowContent<Name>> {
    // An unquoted separator inside a value shifts all later cells.
    if (!isEmptyRow(cells.slice(mapping.length))) return createFailure('tooManyCells');
    if (SUMMARY_ROW.test(cells.join(' '))) return createFailure('summaryRow');

    const mappedCells = mapping.flatMap((field, index) => {
      const value = cells[index] ?? '';
      return field
        ? [{ field, heading: headings[index] ?? '', value, text: getCellText(value) }]
        : [];
    });
    const values = definition.readRow(mappedCells, settings);
    if (!values.ok) return values;

    const fields = { ...defaults, ...values.value };
    const validation = validateForm(fieldTypes, fields);
    return validation.ok ? createSuccess({ values: values.value, fields }) : validation;
  }

  for (const [index, cells] of rows.entries()) {
    const isHeader = headings.every((heading, column) => heading === getCellText(cells[column]));
    if (index <= headerIndex || isHeader || isEmptyRow(cells)) continue;

    const rowNumber = firstRowNumber + index;
    const content = readContent(cells);
    yield content.ok
      ? { rowNumber, ...content.value }
      : { rowNumber, excerpt: createExcerpt(cells), problems: content.problems };
  }
}
