import type { ImportCollection } from '@craftsman/domain/imports/import-definition';
import type { ImportPlan, MatchedRow } from '@craftsman/domain/imports/plan-import';
import type { ValidRow } from '@craftsman/domain/imports/read-rows';
import type { FieldsOf } from '@craftsman/domain/records/collections';
import { deriveId } from '@craftsman/domain/records/derive-id';
import { pickFields } from '@craftsman/domain/records/pick-fields';
import { createRecord, updateRecord } from '@craftsman/domain/records/write-record';
import { unwrapResult } from '@craftsman/domain/result';
import { getLocalInstant } from '@craftsman/domain/time/plain-date';
import type { Store } from '../store/store';
import { IMPORT_LOCK, startJournal, writeJournalBatch, type JournalEntry } from './import-journal';

const BATCH_SIZE = 1_000;

type Fields = FieldsOf<ImportCollection>;
type PlannedRow = ValidRow<ImportCollection> | MatchedRow<ImportCollection>;

/** A new record's id derives from its values, so two devices that import one file create it once. */
function createJournalEntry(collection: ImportCollection, row: PlannedRow): JournalEntry {
  if (!('existing' in row)) {
    const id = deriveId('import', collection, ...Object.values(row.fields));
    return { id, imported: row.fields, previous: null };
  }
  const changedFields = Object.keys(row.changes) as (keyof Fields)[];
  return {
    id: row.existing.id,
    imported: row.changes,
    previous: pickFields(row.existing, changedFields),
  };
}

/** A derived id may belong to a record that the user has since edited into another one. */
async function replaceTakenIds(
  store: Store,
  collection: ImportCollection,
  entries: JournalEntry[],
): Promise<JournalEntry[]> {
  const newIds = entries.filter(({ previous }) => previous === null).map(({ id }) => id);
  const records = await store.getMany(collection, newIds);
  return entries.map((entry) =>
    entry.previous === null && records.get(entry.id)?.deleted === false
      ? { ...entry, id: store.createId() }
      : entry,
  );
}

function writeRecords(
  store: Store,
  collection: ImportCollection,
  entries: JournalEntry[],
): Promise<void> {
  const valuesById = new Map(entries.map(({ id, imported }) => [id, imported]));
  const nowMs = store.getTime();
  return store.modifyMany(collection, [...valuesById.keys()], (current, id) => {
    const values = valuesById.get(id);
    return unwrapResult(
      current
        ? updateRecord(collection, current, { ...values, deleted: false }, nowMs)
        : createRecord(collection, id, values as Fields, nowMs),
    );
  });
}

/** Each batch is journalled before it is written, so an interrupted import can be undone too. */
export function applyImport(
  store: Store,
  plan: ImportPlan,
  fileName: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { collection } = plan;
  const rows: PlannedRow[] = [...plan.created, ...plan.updated];
  return store.runExclusive(IMPORT_LOCK, async () => {
    await startJournal(store, {
      collection,
      fileName,
      importedAt: getLocalInstant(store.getTime()),
    });
    for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
      onProgress(offset / rows.length);
      const batch = rows
        .slice(offset, offset + BATCH_SIZE)
        .map((row) => createJournalEntry(collection, row));
      const entries = await replaceTakenIds(store, collection, batch);
      await writeJournalBatch(store, offset / BATCH_SIZE, entries);
      await writeRecords(store, collection, entries);
    }
  });
}
