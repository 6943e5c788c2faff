import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database } from './db/tables';
import { createMailer, type Mailer } from './mail/create-mailer';
import type { Settings } from './settings';

const CONNECTION_TIMEOUT_MS = 10_000;

export interface ServerDependencies {
  settings: Settings;
  /** The connections behind `database`. */
  pool: pg.Pool;
  database: Database;
  mailer: Mailer;
}

/** The caller ends `pool` after the server has closed. */
export function createDependencies(settings: Settings): ServerDependencies {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool replaces a lost connection,
  // and a query that was using it rejects.
  const ignoreError = (): void => undefined;
  pool.on('error', ignoreError).on('connect', (client) => client.on('error', ignoreError));
  const database: Database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return { settings, pool, database, mailer: createMailer(settings) };
}
