import type { FieldsOf } from '../records/collections';
import type { CompanyFields } from '../records/company';
import type { Currency } from '../records/field-types';
import { createProblem, type Problem, type Result } from '../result';
import type { ColumnMapping } from './column-mapping';
import type { UnitLabels } from './find-unit';
import type { Cell } from './import-table';

const MAX_QUOTED_LENGTH = 60;

export type ImportCollection = 'customers' | 'catalogItems';

/** What a column can be mapped to. */
export type ImportField =
  keyof FieldsOf<'customers'> | keyof FieldsOf<'catalogItems'> | 'firstName' | 'lastName';

/** The company's settings. Without a `currency`, prices in any currency are accepted. */
export type ImportSettings = Pick<CompanyFields, 'country' | 'language' | 'defaultVat'> & {
  currency?: Currency;
  unitLabels?: UnitLabels;
};

/** A cell of a mapped column. */
export interface MappedCell {
  field: ImportField;
  heading: string;
  value: Cell;
  text: string;
}

export interface ImportDefinition<Name extends ImportCollection> {
  collection: Name;
  fields: readonly ImportField[];
  recognizeColumns(headings: string[]): ColumnMapping<ImportField>;
  /** Reports the columns that are required but not mapped. */
  checkMapping(mapping: ColumnMapping<ImportField>): Problem[];
  /** Returns only the fields that the row fills, so that an empty cell erases nothing. */
  readRow(cells: MappedCell[], settings: ImportSettings): Result<Partial<FieldsOf<Name>>>;
  createDefaults(settings: ImportSettings): FieldsOf<Name>;
  /** Keys that identify a record, from the most to the least reliable. An empty key matches nothing. */
  listMatchKeys(fields: FieldsOf<Name>): string[];
  /** Whether `values` describe another record than `existing`. Applies to the last match key only. */
  contradicts(values: Partial<FieldsOf<Name>>, existing: FieldsOf<Name>): boolean;
  /** Returns `existing` with the imported `values`. */
  applyValues(values: Partial<FieldsOf<Name>>, existing: FieldsOf<Name>): FieldsOf<Name>;
}

/** Returns the distinct, non-empty texts of the columns that are mapped to `field`. */
export function listTexts(cells: MappedCell[], field: ImportField): string[] {
  const filledCells = cells.filter((cell) => cell.field === field && cell.text !== '');
  return [...new Set(filledCells.map((cell) => cell.text))];
}

/** Returns `problems`, preceded by one that quotes the offending `text`. */
export function listCellProblems(text: string, problems: Problem[]): Problem[] {
  const value = text.slice(0, MAX_QUOTED_LENGTH);
  return [createProblem('unreadableCell', { params: { value } }), ...problems];
}

export function omitEmptyValues<Values extends object>(values: Values): Partial<Values> {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined && value !== '');
  return Object.fromEntries(entries) as Partial<Values>;
}
