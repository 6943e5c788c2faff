import {
  ensureRxStorageInstanceParamsAreCorrect,
  RXDB_VERSION,
  type RxStorage,
} from 'rxdb/plugins/core';
import { createConnectionPool, type SqliteConnection } from './sqlite-connection';
import type { OpenSqliteDriver } from './sqlite-driver';
import { SqliteStorageInstance } from './sqlite-storage-instance';
import { defineTable } from './sqlite-table';

/** An RxStorage over SQLite. The one in RxDB's free edition is limited to 500 documents. */
export function createSqliteStorage(
  openDriver: OpenSqliteDriver,
): RxStorage<SqliteConnection, object> {
  const acquireConnection = createConnectionPool(openDriver);
  return {
    name: 'craftsman-sqlite',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(params) {
      ensureRxStorageInstanceParamsAreCorrect(params);
      const table = defineTable(params.collectionName, params.schema);
      const connection = await acquireConnection(params.databaseName);
      await connection.runTransaction(async (execute) => {
        for (const statement of table.createStatements) await execute(statement);
      });
      return new SqliteStorageInstance(params, connection, table);
    },
  };
}
