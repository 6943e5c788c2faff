import { executeStatement } from '@craftsman/server/dev/local-postgres';
import { createTestBackend } from '@craftsman/server/test/create-test-backend';
import { startTestServer } from '@craftsman/server/test/start-test-server';
import initSqlJs from 'sql.js';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listMissingContent } from '../../src/data/files/file-content';
import { changeInvoiceAccounts } from '../../src/data/payments/reconcile-invoice';
import { countUploads } from '../../src/sync/files/upload-queue';
import { dumpStore, restoreBackupBytes } from '../backup-helpers';
import { describeLedger, previewEntries } from '../bookkeeping-helpers';
import { openTestStore } from '../open-test-store';
import { createSqlJsDriverFactory } from '../sql-js-driver';
import { connectTransport } from '../sync/test-devices';
import { syncOnce } from '../sync/sync-once';
import { FIXTURE_CREDIT } from './book-corrections';
import { FIXTURE_EMAIL, listFixtureVersions, readFixture } from './fixture-files';

describe.each(listFixtureVersions())('data stored by version %s', (version) => {
  const expected = JSON.parse(readFixture(version, 'expected.json'));

  async function openRestoredStore() {
    const store = await openTestStore();
    await restoreBackupBytes(store, readFixture(version, 'backup.zip'));
    return store;
  }

  async function openPhoneStore() {
    const { Database } = await initSqlJs();
    const databases = new Map([['test', new Database(readFixture(version, 'phone.sqlite'))]]);
    return openTestStore({ openDriver: createSqlJsDriverFactory(databases) });
  }

  it('opens from a phone database', async () => {
    expect((await dumpStore(await openPhoneStore())).records).toMatchObject(expected.records);
  });

  it('keeps the uploads that a phone has queued', async () => {
    const { waitingCount } = await countUploads(await openPhoneStore());
    expect(waitingCount).toBe(Object.keys(expected.contents).length);
  });

  it('knows which file contents a phone holds', async () => {
    const fileIds = Object.keys(expected.contents);
    expect(await listMissingContent(await openPhoneStore(), fileIds)).toEqual([]);
  });

  it('restores from a backup file', async () => {
    expect(await dumpStore(await openRestoredStore())).toMatchObject(expected);
  });

  it('needs no correction of its ledger', async () => {
    const store = await openRestoredStore();
    const ledger = await describeLedger(store);
    await changeInvoiceAccounts(store, Object.keys(expected.records), async () => undefined);
    expect(await describeLedger(store)).toEqual(ledger);
  });

  it('recognises the statement line that it has imported', async () => {
    const proposals = await previewEntries(await openRestoredStore(), [FIXTURE_CREDIT]);
    expect(proposals).toMatchObject([{ blocker: 'imported' }]);
  });

  it('syncs from a server dump', async () => {
    const backend = await createTestBackend(() => undefined);
    onTestFinished(backend.remove);
    const { DATABASE_URL } = backend.environment;
    await executeStatement(DATABASE_URL, readFixture(version, 'server.sql').toString());
    const server = await startTestServer({ DATABASE_URL });
    onTestFinished(server.close);

    const store = await openTestStore();
    await syncOnce(store, connectTransport(await server.signIn(FIXTURE_EMAIL)));

    expect((await dumpStore(store)).records).toMatchObject(expected.records);
  });
});
