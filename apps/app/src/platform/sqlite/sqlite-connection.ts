import { createLockManager } from '../create-lock-manager';
import type { ExecuteSql, OpenSqliteDriver, SqliteDriver } from './sqlite-driver';

export interface SqliteConnection {
  execute: ExecuteSql;
  runTransaction: <Value>(task: (execute: ExecuteSql) => Promise<Value>) => Promise<Value>;
  release: () => Promise<void>;
}

async function runTransaction<Value>(
  { execute }: SqliteDriver,
  task: (execute: ExecuteSql) => Promise<Value>,
): Promise<Value> {
  await execute('BEGIN IMMEDIATE');
  try {
    const value = await task(execute);
    await execute('COMMIT');
    return value;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as SQLITE_FULL; ROLLBACK then fails.
    await execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * Shares one driver among the tables of a database, and closes it with the last of them.
 * Access is serialised, so a read never sees an uncommitted transaction.
 */
export function createConnectionPool(
  openDriver: OpenSqliteDriver,
): (databaseName: string) => Promise<SqliteConnection> {
  const pool = new Map<string, { driver: SqliteDriver; referenceCount: number }>();
  const runExclusive = createLockManager();

  return (databaseName) =>
    runExclusive(databaseName, async () => {
      const entry = pool.get(databaseName) ?? {
        driver: await openDriver(databaseName),
        referenceCount: 0,
      };
      entry.referenceCount += 1;
      pool.set(databaseName, entry);

      async function releaseDriver(): Promise<void> {
        entry.referenceCount -= 1;
        if (entry.referenceCount > 0) return;
        pool.delete(databaseName);
        await entry.driver.close();
      }

      return {
        execute: (sql, params) =>
          runExclusive(databaseName, () => entry.driver.execute(sql, params)),
        runTransaction: (task) =>
          runExclusive(databaseName, () => runTransaction(entry.driver, task)),
        release: () => runExclusive(databaseName, releaseDriver),
      };
    });
}
