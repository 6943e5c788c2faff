import initSqlJs, { type Database } from 'sql.js';
import type { OpenSqliteDriver } from '../src/platform/sqlite/sqlite-driver';

/** Real SQLite in memory. `databases` outlives `close`, as a file on a device does. */
export function createSqlJsDriverFactory(
  databases = new Map<string, Database>(),
): OpenSqliteDriver {
  return async (databaseName) => {
    const sqlJs = await initSqlJs();
    const database = databases.get(databaseName) ?? new sqlJs.Database();
    databases.set(databaseName, database);
    return {
      async execute<ResultRow>(sql: string, params = [] as (string | number | null)[]) {
        const statement = database.prepare(sql, params);
        try {
          const rows: ResultRow[] = [];
          while (statement.step()) rows.push(statement.getAsObject() as ResultRow);
          return rows;
        } finally {
          statement.free();
        }
      },
      close: async () => undefined,
    };
  };
}
