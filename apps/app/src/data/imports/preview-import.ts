import type { SheetLayout } from '@craftsman/domain/imports/find-layout';
import type { UnitLabels } from '@craftsman/domain/imports/find-unit';
import type { ImportCollection } from '@craftsman/domain/imports/import-definition';
import { IMPORT_DEFINITIONS, type ImportKind } from '@craftsman/domain/imports/import-kinds';
import type { Sheet } from '@craftsman/domain/imports/import-table';
import { planImport, type ImportPlan } from '@craftsman/domain/imports/plan-import';
import { readRows, type RejectedRow, type ValidRow } from '@craftsman/domain/imports/read-rows';
import type { RecordOf } from '@craftsman/domain/records/collections';
import { getCompany } from '../company/company';
import type { Store } from '../store/store';

const BATCH_SIZE = 1_000;

export interface ImportSource {
  kind: ImportKind;
  sheet: Sheet;
  layout: SheetLayout;
  unitLabels?: UnitLabels;
}

/** Compares `source` with the stored records and writes nothing. Returns `null` if aborted. */
export async function previewImport(
  store: Store,
  { kind, sheet, layout, unitLabels }: ImportSource,
  onProgress: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<ImportPlan | null> {
  const definition = IMPORT_DEFINITIONS[kind];
  const settings = { ...(await getCompany(store)), unitLabels };
  const rows: (ValidRow<ImportCollection> | RejectedRow)[] = [];
  for (const row of readRows(definition, sheet, layout, settings)) {
    rows.push(row);
    if (rows.length % BATCH_SIZE !== 0) continue;
    // The timer lets the interface render and respond.
    await new Promise((resolve) => setTimeout(resolve));
    if (signal?.aborted) return null;
    onProgress(rows.length / sheet.rows.length);
  }

  const existingRecords: RecordOf<ImportCollection>[] = [];
  for await (const records of store.scan(definition.collection, BATCH_SIZE)) {
    existingRecords.push(...records.filter((record) => !record.deleted));
  }
  return signal?.aborted ? null : planImport(definition, rows, existingRecords);
}
