import 'fake-indexeddb/auto';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import { it } from 'vitest';
import { expectToMatchMemoryStorage } from '../../test/compare-storages';
import { addBulkReads } from './dexie-bulk-reads.web';

it('matches the memory storage under random operations', async () => {
  await expectToMatchMemoryStorage(() =>
    addBulkReads(getRxStorageDexie({ indexedDB, IDBKeyRange })),
  );
});
