import type { ImportCollection } from '@craftsman/domain/imports/import-definition';
import { updateRecord } from '@craftsman/domain/records/write-record';
import { unwrapResult } from '@craftsman/domain/result';
import isDeepEqual from 'fast-deep-equal';
import type { Store } from '../store/store';
import { drainJournal, findLastImport, IMPORT_LOCK, type JournalEntry } from './import-journal';

const PAGE_SIZE = 1_000;

async function listUsedCustomerIds(store: Store): Promise<Set<string | null>> {
  const customerIds = new Set<string | null>();
  for (const collection of ['projects', 'documents', 'appointments'] as const) {
    for await (const records of store.scan(collection, PAGE_SIZE)) {
      for (const record of records) if (!record.deleted) customerIds.add(record.customerId);
    }
  }
  return customerIds;
}

/** Documents and reports copy an item's values. Only take-offs refer to the item. */
async function listUsedItemIds(store: Store): Promise<Set<string | null>> {
  const itemIds = new Set<string | null>();
  for await (const takeOffs of store.scan('takeOffs', PAGE_SIZE)) {
    const lines = takeOffs.flatMap((takeOff) => (takeOff.deleted ? [] : takeOff.lines));
    for (const line of lines) itemIds.add(line.catalogItemId);
  }
  return itemIds;
}

/** Returns the number of records that were kept. */
async function revertEntries(
  store: Store,
  collection: ImportCollection,
  entries: JournalEntry[],
  usedIds: Set<string | null>,
): Promise<number> {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const keptIds = new Set<string>();
  await store.modifyMany(collection, [...entriesById.keys()], (current, id) => {
    const entry = entriesById.get(id);
    if (!entry || !current || current.deleted) return undefined;

    const wasEdited = !isDeepEqual(current, { ...current, ...entry.imported });
    if (wasEdited || (entry.previous === null && usedIds.has(id))) {
      keptIds.add(id);
      return undefined;
    }
    const changes = entry.previous ?? { deleted: true };
    return unwrapResult(updateRecord(collection, current, changes, store.getTime()));
  });
  return keptIds.size;
}

/** Undoes the last import, except in records that have been edited or used since. */
export function undoImport(
  store: Store,
  onProgress: (fraction: number) => void,
): Promise<{ keptCount: number }> {
  return store.runExclusive(IMPORT_LOCK, async () => {
    const collection = (await findLastImport(store))?.collection;
    let keptCount = 0;
    if (!collection) return { keptCount };

    const usedIds = await (collection === 'customers'
      ? listUsedCustomerIds(store)
      : listUsedItemIds(store));
    await drainJournal(store, async (entries, fraction) => {
      keptCount += await revertEntries(store, collection, entries, usedIds);
      onProgress(fraction);
    });
    return { keptCount };
  });
}
