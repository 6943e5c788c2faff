export type SqlValue = string | number | null;

export type ExecuteSql = <ResultRow>(sql: string, params?: SqlValue[]) => Promise<ResultRow[]>;

/** One connection to one database file. */
export interface SqliteDriver {
  execute: ExecuteSql;
  close: () => Promise<void>;
}

export type OpenSqliteDriver = (databaseName: string) => Promise<SqliteDriver>;
