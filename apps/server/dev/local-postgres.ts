import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/craftsman_dev';
const CONNECTION_TIMEOUT_MS = 10_000;

export const DATABASE_URL_HINT = [
  'Start PostgreSQL. If it wants a password or runs elsewhere, set DATABASE_URL:',
  '  export DATABASE_URL=postgres://postgres:PASSWORD@127.0.0.1:5432/craftsman_dev',
].join('\n');

/** Returns `DATABASE_URL` or its default, optionally for another database of the same PostgreSQL. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` on a connection of its own. */
export async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function createDatabase(name: string): Promise<void> {
  return executeStatement(
    getDatabaseUrl('postgres'),
    `create database ${pg.escapeIdentifier(name)}`,
  );
}
