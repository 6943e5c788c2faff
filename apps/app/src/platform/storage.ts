import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { RxDatabaseCreator } from 'rxdb/plugins/core';
import type { SqliteDriver } from './sqlite/sqlite-driver';
import { createSqliteStorage } from './sqlite/sqlite-storage';

async function openExpoDriver(databaseName: string): Promise<SqliteDriver> {
  const database = await openDatabaseAsync(`${databaseName}.db`);
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  return {
    execute: (sql, params = []) => database.getAllAsync(sql, params),
    close: () => database.closeAsync(),
  };
}

/** Replaces RxDB's default, which needs `crypto.subtle`. RxDB passes binary input only for attachments. */
function hashText(input: unknown): Promise<string> {
  if (typeof input !== 'string') throw new TypeError('input must be a string');
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, input);
}

export function getStorageOptions(): Omit<RxDatabaseCreator, 'name'> {
  return {
    storage: createSqliteStorage(openExpoDriver),
    multiInstance: false,
    hashFunction: hashText,
  };
}
