import type { RxDatabaseCreator } from 'rxdb/plugins/core';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';

export function getStorageOptions(): Omit<RxDatabaseCreator, 'name'> {
  return { storage: getRxStorageDexie(), multiInstance: true };
}
