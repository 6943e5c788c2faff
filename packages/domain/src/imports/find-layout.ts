import { countMappedFields, type ColumnMapping } from './column-mapping';
import type { ImportCollection, ImportDefinition, ImportField } from './import-definition';
import { getCellText, isEmptyRow, type Cell, type Sheet, type Workbook } from './import-table';

/** How many non-empty rows are examined for the headings. */
const MAX_CANDIDATE_COUNT = 30;

export interface SheetLayout {
  /** The index of the row of headings. It is -1 if the sheet has none. */
  headerIndex: number;
  mapping: ColumnMapping<ImportField>;
}

/** The headings that an export writes in the interface language. */
export type FieldLabels = Partial<Record<ImportField, string>>;

/** Takes the row with the most known headings as the header, which skips titles above it. */
export function findLayout(
  definition: ImportDefinition<ImportCollection>,
  { rows }: Sheet,
  labels: FieldLabels = {},
): SheetLayout {
  const candidates: [index: number, cells: Cell[]][] = [];
  for (const [index, cells] of rows.entries()) {
    if (!isEmptyRow(cells)) candidates.push([index, cells]);
    if (candidates.length === MAX_CANDIDATE_COUNT) break;
  }

  const columnCount = Math.max(0, ...candidates.map(([, cells]) => cells.length));
  let bestLayout: SheetLayout = { headerIndex: -1, mapping: Array(columnCount).fill(null) };
  for (const [headerIndex, cells] of candidates) {
    const headings = cells.map(getCellText);
    const mapping = definition.recognizeColumns(headings);
    for (const field of definition.fields) {
      const index = headings.findIndex((heading) => heading === labels[field]);
      const isAmbiguous = field === 'houseNo' && mapping[index - 1] !== 'street';
      if (mapping[index] === null && !mapping.includes(field) && !isAmbiguous)
        mapping[index] = field;
    }
    if (countMappedFields(mapping) > countMappedFields(bestLayout.mapping)) {
      bestLayout = { headerIndex, mapping };
    }
  }
  return bestLayout;
}

/** Returns the first sheet that has the required columns, or else the first of all. */
export function findSheet(definition: ImportDefinition<ImportCollection>, sheets: Workbook): Sheet {
  const hasRequiredColumns = (sheet: Sheet): boolean =>
    definition.checkMapping(findLayout(definition, sheet).mapping).length === 0;
  return sheets.find(hasRequiredColumns) ?? sheets[0];
}
