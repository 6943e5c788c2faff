import type { ImportCollection } from '@craftsman/domain/imports/import-definition';
import type { FieldsOf } from '@craftsman/domain/records/collections';
import type { Store, StoreReader } from '../store/store';

export const IMPORT_LOCK = 'import';
const LAST_IMPORT_KEY = 'lastImport';
const BATCH_KEY_PREFIX = 'importJournal/';

interface LastImport {
  collection: ImportCollection;
  fileName: string;
  /** An instant with the device's UTC offset. */
  importedAt: string;
}

export interface JournalEntry {
  id: string;
  imported: Partial<FieldsOf<ImportCollection>>;
  /** The values that `imported` replaced, or `null` if the import created the record. */
  previous: Partial<FieldsOf<ImportCollection>> | null;
}

/** Returns the import that can be undone on this device. */
export async function findLastImport(store: StoreReader): Promise<LastImport | null> {
  return (await store.getLocal<LastImport>(LAST_IMPORT_KEY)) ?? null;
}

/** Removes the batches from last to first, each after `processBatch` has handled it. */
export async function drainJournal(
  store: Store,
  processBatch?: (entries: JournalEntry[], fraction: number) => Promise<void>,
): Promise<void> {
  const batchCount = await store.countLocal(BATCH_KEY_PREFIX);
  for (let index = batchCount - 1; index >= 0; index -= 1) {
    const key = BATCH_KEY_PREFIX + index;
    await processBatch?.((await store.getLocal<JournalEntry[]>(key)) ?? [], 1 - index / batchCount);
    await store.removeLocal(key);
  }
  await store.removeLocal(LAST_IMPORT_KEY);
}

/** Replaces the journal of the previous import. */
export async function startJournal(store: Store, lastImport: LastImport): Promise<void> {
  await drainJournal(store);
  await store.setLocal(LAST_IMPORT_KEY, lastImport);
}

export function writeJournalBatch(
  store: Store,
  index: number,
  entries: JournalEntry[],
): Promise<void> {
  return store.setLocal(BATCH_KEY_PREFIX + index, entries);
}
