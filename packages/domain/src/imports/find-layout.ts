import { countMappedFields, type ColumnMapping } from './column-mapping';
import type { ImportCollection, ImportDefinition, ImportField } from './import-definition';
import { getCellText, isEmptyRow, type Sheet, type Workbook } from './import-table';

const MAX_CANDIDATE_COUNT = 30;
export const NO_HEADER = -1;

type Definition = ImportDefinition<ImportCollection>;

export interface SheetLayout {
  /** The index of the row of headings, or `NO_HEADER`. */
  headerIndex: number;
  mapping: ColumnMapping<ImportField>;
}

/** The headings that an export writes in the interface language. */
type FieldLabels = Partial<Record<ImportField, string>>;

/** Returns the indexes of the first non-empty rows, which may hold the headings. */
export function listHeaderCandidates({ rows }: Sheet): number[] {
  const indexes: number[] = [];
  for (const [index, cells] of rows.entries()) {
    if (!isEmptyRow(cells)) indexes.push(index);
    if (indexes.length === MAX_CANDIDATE_COUNT) break;
  }
  return indexes;
}

/** A "No." that does not follow the street is a customer number. */
function recognizeLabels(
  { fields }: Definition,
  headings: string[],
  labels: FieldLabels,
): ColumnMapping<ImportField> {
  const mapping = headings.map(
    (heading) => fields.find((field) => labels[field] === heading) ?? null,
  );
  return mapping.map((field, index) =>
    field === 'houseNo' && mapping[index - 1] !== 'street' ? null : field,
  );
}

export function createLayout(
  definition: Definition,
  { rows }: Sheet,
  headerIndex: number,
  labels: FieldLabels,
): SheetLayout {
  const headings = rows[headerIndex]?.map(getCellText);
  if (!headings) {
    const columnCount = rows.reduce((count, cells) => Math.max(count, cells.length), 0);
    return { headerIndex, mapping: Array(columnCount).fill(null) };
  }

  const knownMapping = definition.recognizeColumns(headings);
  const exportMapping = recognizeLabels(definition, headings, labels);
  const isExport =
    !exportMapping.includes(null) ||
    countMappedFields(exportMapping) > countMappedFields(knownMapping);
  return { headerIndex, mapping: isExport ? exportMapping : knownMapping };
}

/** Takes the row with the most known headings as the header, which skips titles above it. */
export function findLayout(
  definition: Definition,
  sheet: Sheet,
  labels: FieldLabels = {},
): SheetLayout {
  return [NO_HEADER, ...listHeaderCandidates(sheet)]
    .map((headerIndex) => createLayout(definition, sheet, headerIndex, labels))
    .reduce((best, layout) =>
      countMappedFields(layout.mapping) > countMappedFields(best.mapping) ? layout : best,
    );
}

/** Returns the first sheet that has the required columns, or else the first of all. */
export function findSheet(definition: Definition, sheets: Workbook): Sheet {
  const hasRequiredColumns = (sheet: Sheet): boolean =>
    definition.checkMapping(findLayout(definition, sheet).mapping).length === 0;
  return sheets.find(hasRequiredColumns) ?? sheets[0];
}
