import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { getChangedDocumentsSince } from 'rxdb/plugins/core';
import { getIndexDefinition } from './collection-indexes';
import type { Database } from './database';
import { createIndexedEntry, IndexedEntry } from './indexed-entry';
import { getTableName, parseRows, type Row } from './rows';
import { applyChanges, compareSortKeys, type EntryChanges } from './search-order';
import {
  readSnapshot,
  readSnapshotHeader,
  writeSnapshot,
  type Checkpoint,
} from './search-snapshot';
import { countRowsWrittenAfter } from './table-access';

const BATCH_SIZE = 250;
/** Fewer changes are indexed again each time the snapshot is loaded. */
const MIN_CHANGE_COUNT_FOR_SNAPSHOT = 200;

/** The search entries of one collection, up to date as of the storage's `checkpoint`. */
export interface SearchEntries {
  checkpoint: Checkpoint;
  /** Ordered by `compareSortKeys`. */
  sorted: IndexedEntry[];
}

export async function loadSearchEntries(
  database: Database,
  collection: CollectionName,
): Promise<SearchEntries> {
  const { checkpoint, lines = [] } = (await readSnapshot(database, collection)) ?? {};
  return { checkpoint, sorted: lines.map((line) => new IndexedEntry(line)) };
}

function createEntry<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
): IndexedEntry | null {
  const { getSearchEntry } = getIndexDefinition(collection);
  if (record.deleted || !getSearchEntry) return null;
  return createIndexedEntry(record.id, getSearchEntry(record));
}

/** Indexes the rows written since `entries.checkpoint`, and stores a snapshot if there were many. */
export async function updateSearchEntries(
  database: Database,
  collection: CollectionName,
  entries: SearchEntries,
): Promise<EntryChanges> {
  const { storageInstance } = database[getTableName(collection)];
  const changes: EntryChanges = new Map();
  let { checkpoint } = entries;
  let isBatchFull = true;
  while (isBatchFull) {
    const batch = await getChangedDocumentsSince<Row, Checkpoint>(
      storageInstance,
      BATCH_SIZE,
      checkpoint,
    );
    for (const record of parseRows(collection, batch.documents)) {
      changes.set(record.id, createEntry(collection, record));
    }
    checkpoint = batch.checkpoint;
    isBatchFull = batch.documents.length === BATCH_SIZE;
  }
  entries.checkpoint = checkpoint;
  entries.sorted = applyChanges(entries.sorted, changes, compareSortKeys);

  if (changes.size >= MIN_CHANGE_COUNT_FOR_SNAPSHOT) {
    const lines = entries.sorted.map((entry) => entry.line);
    await writeSnapshot(database, collection, { checkpoint, lines });
  }
  return changes;
}

/** Replaces a snapshot that lacks many changes. It reads no entry unless it has to. */
export async function refreshSnapshot(
  database: Database,
  collection: CollectionName,
): Promise<void> {
  const header = await readSnapshotHeader(database, collection);
  const table = database[getTableName(collection)];
  const changeCount = await countRowsWrittenAfter(table, header?.checkpoint?.lwt ?? 0);
  if (changeCount < MIN_CHANGE_COUNT_FOR_SNAPSHOT) return;
  await updateSearchEntries(database, collection, await loadSearchEntries(database, collection));
}
