import { COLLECTION_NAMES, type CollectionName } from '@craftsman/domain/records/collections';
import { MAX_PULL_ROW_COUNT, type SyncTransport } from '@craftsman/domain/services/sync-transport';
import type { Store } from '../../src/data/store/store';

/** Lists a collection in id order, including deleted records. */
export async function listRecords(store: Store, collection: CollectionName) {
  const records = [];
  for await (const page of store.scan(collection, 1_000)) records.push(...page);
  return records;
}

/** Lists a collection in id order, including deleted records. */
export async function listServerRecords(transport: SyncTransport, collection: CollectionName) {
  const records = [];
  let page = { revision: 0, hasMore: true, records: [] };
  while (page.hasMore) {
    const request = { mark: null, afterRevision: page.revision, limit: MAX_PULL_ROW_COUNT };
    page = (await transport.pull(collection, request)).payload;
    records.push(...page.records);
  }
  return records.sort((left, right) => (left.id < right.id ? -1 : 1));
}

export async function listByCollection(
  listCollection: (collection: CollectionName) => Promise<unknown[]>,
) {
  const recordsByCollection = {};
  for (const collection of COLLECTION_NAMES)
    recordsByCollection[collection] = await listCollection(collection);
  return recordsByCollection;
}
