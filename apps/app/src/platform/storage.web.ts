import type { RxDatabaseCreator } from 'rxdb/plugins/core';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import { addBulkReads } from './dexie-bulk-reads.web';

export function getStorageOptions(): Omit<RxDatabaseCreator, 'name'> {
  return { storage: addBulkReads(getRxStorageDexie()), multiInstance: true };
}
