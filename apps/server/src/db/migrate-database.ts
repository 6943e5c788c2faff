import { Migrator, type Migration } from 'kysely';
import { addRecordBytes } from '../sync/add-record-bytes';
import { createSyncTables } from '../sync/create-sync-tables';
import { createAccountTables } from './create-account-tables';
import type { Database } from './tables';

/** Append only: a released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001-create-account-tables': createAccountTables,
  '002-create-sync-tables': createSyncTables,
  '003-add-record-bytes': addRecordBytes,
};

/** Kysely holds an advisory lock while it migrates, so several processes can start at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw error;
}
