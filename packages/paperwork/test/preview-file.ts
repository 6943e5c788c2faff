import { findLayout, findSheet } from '@craftsman/domain/imports/find-layout';
import { IMPORT_DEFINITIONS, type ImportKind } from '@craftsman/domain/imports/import-kinds';
import { planImport } from '@craftsman/domain/imports/plan-import';
import { readRows } from '@craftsman/domain/imports/read-rows';
import { createResult, unwrapResult } from '@craftsman/domain/result';
import { buildCompanyFields } from '@craftsman/domain/test/record-builders';
import { readSheets } from '../src/imports/read-sheets';
import { createSourceFile } from './import-files';

/** Returns the new records, and the last problem code of each rejected row by row number. */
export async function previewFile(kind: ImportKind, content: string | Uint8Array) {
  const definition = IMPORT_DEFINITIONS[kind];
  const sheet = findSheet(definition, unwrapResult(await readSheets(createSourceFile(content))));
  const layout = findLayout(definition, sheet);
  unwrapResult(createResult(null, definition.checkMapping(layout.mapping)));
  const rows = [...readRows(definition, sheet, layout, buildCompanyFields())];
  const { created, rejected } = planImport(definition, rows, []);
  return {
    records: created.map((row) => row.fields),
    errors: Object.fromEntries(rejected.map((row) => [row.rowNumber, row.problems.at(-1)?.code])),
  };
}
