import { mergeRecords } from '@craftsman/domain/merge/merge-records';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
} from '@craftsman/domain/records/collections';
import { writeFileContent } from '../../data/files/file-content';
import type { Store } from '../../data/store/store';
import type { BlobStore } from '../../platform/blob-store';
import { readRegistry, updateRegistry, type Preferences } from './store-registry';

const PAGE_SIZE = 500;

export type OpenStore = (name: string) => Promise<Store>;

interface RecordPage<Name extends CollectionName> {
  collection: Name;
  records: RecordOf<Name>[];
}

/** The records are held in memory, because only one database can be open at a time. */
interface StoreSnapshot {
  pages: RecordPage<CollectionName>[];
  blobs: BlobStore;
}

async function readSnapshot(store: Store): Promise<StoreSnapshot> {
  const pages: StoreSnapshot['pages'] = [];
  for (const collection of COLLECTION_NAMES) {
    for await (const records of store.scan(collection, PAGE_SIZE))
      pages.push({ collection, records });
  }
  return { pages, blobs: store.blobs };
}

async function mergePage<Name extends CollectionName>(
  store: Store,
  { collection, records }: RecordPage<Name>,
): Promise<void> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const conflictCopies: RecordOf<Name>[] = [];
  await store.modifyMany(collection, [...recordsById.keys()], (current, id) => {
    const incoming = recordsById.get(id);
    if (!current || !incoming || collection === 'company') return current ?? incoming;
    const { record, conflictCopy } = mergeRecords(collection, current, incoming);
    if (conflictCopy) conflictCopies.push(conflictCopy);
    return record;
  });
  if (conflictCopies.length > 0) await mergePage(store, { collection, records: conflictCopies });
}

async function mergeSnapshot(store: Store, { pages, blobs }: StoreSnapshot): Promise<void> {
  const files = pages.flatMap((page) => (page.collection === 'files' ? page.records : []));
  for (const { id } of files) {
    const bytes = await blobs.read(id);
    if (bytes) await writeFileContent(store, id, bytes);
  }
  for (const page of pages) await mergePage(store, page);
}

async function eraseStore(store: Store): Promise<void> {
  await store.blobs.clear();
  await store.database.remove();
}

/** No store may be open. Each step is idempotent. */
export async function removePendingStores(
  preferences: Preferences,
  openStore: OpenStore,
): Promise<void> {
  async function runWithStore<Value>(
    name: string,
    task: (store: Store) => Promise<Value>,
  ): Promise<Value> {
    const store = await openStore(name);
    return task(store).finally(() => store.close());
  }

  for (const { name, targetName } of readRegistry(preferences).pendingRemovals) {
    if (targetName !== null) {
      const snapshot = await runWithStore(name, readSnapshot);
      await runWithStore(targetName, (store) => mergeSnapshot(store, snapshot));
    }
    await runWithStore(name, eraseStore);
    preferences.removePreferences(`draft/${name}/`);
    updateRegistry(preferences, (registry) => ({
      ...registry,
      pendingRemovals: registry.pendingRemovals.filter((removal) => removal.name !== name),
    }));
  }
}
