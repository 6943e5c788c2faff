/**
 * Usage: `npm run create-fixtures -- VERSION`. Needs `pg_dump`.
 * Stores the sample firm in each format, through the product's own code.
 */
import { execFileSync } from 'node:child_process';
import { startTestServer } from '@craftsman/server/test/start-test-server';
import { runWithApp } from '../../../../bench/support/bench-app';
import { chooseFiles, pressControl } from '../../../../e2e/support/actions';
import { insertSampleFirm } from '../../dev/sample/sample-firm';
import { openStore } from '../../src/data/store/open-store';
import { createSqliteStorage } from '../../src/platform/sqlite/sqlite-storage';
import { createBackupBytes, dumpStore } from '../backup-helpers';
import { createSqlJsDriverFactory } from '../sql-js-driver';
import { connectTransport } from '../sync/test-devices';
import { syncOnce } from '../sync/sync-once';
import { createTestEnvironment } from '../test-environment';
import { bookCorrections } from './book-corrections';
import { FIXTURE_EMAIL, writeFixture } from './fixture-files';

async function createServerDump(store) {
  const server = await startTestServer();
  await syncOnce(store, connectTransport(await server.signIn(FIXTURE_EMAIL)));
  const dump = execFileSync('pg_dump', [
    '--inserts',
    '--no-owner',
    server.environment.DATABASE_URL,
  ]);
  await server.close();
  // The test sends the dump over a plain connection, which does not understand psql's commands.
  return dump.toString().replace(/^\\(un)?restrict .*$/gm, '');
}

/** Playwright's storage state cannot hold blobs, so the result has the records only. */
function createBrowserState(backup) {
  return runWithApp(async (openDevice) => {
    const page = await openDevice();
    await page.goto('/restore');
    await chooseFiles(page, () => pressControl(page, /^Choose/), [
      { name: 'backup.zip', mimeType: 'application/zip', buffer: backup },
    ]);
    await pressControl(page, 'Restore now');
    await page.getByRole('navigation').waitFor();
    const { origins } = await page.context().storageState({ indexedDB: true });
    return origins[0].indexedDB.filter((database) => database.name.startsWith('rxdb-'));
  });
}

const [version] = process.argv.slice(2);
const databases = new Map();
const storage = createSqliteStorage(createSqlJsDriverFactory(databases));
const store = await openStore(
  { name: 'test', storage, multiInstance: false },
  createTestEnvironment(),
);
await insertSampleFirm(store);
await bookCorrections(store);
const backup = await createBackupBytes(store);

writeFixture(version, 'backup.zip', backup);
writeFixture(version, 'expected.json', JSON.stringify(await dumpStore(store)));
writeFixture(version, 'server.sql', await createServerDump(store));
await store.close();
writeFixture(version, 'phone.sqlite', databases.get('test').export());
writeFixture(version, 'browser.json', JSON.stringify(await createBrowserState(backup)));
