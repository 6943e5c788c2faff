import { MAX_RECORD_LENGTH } from '@craftsman/domain/services/sync-transport';
import { buildCustomerFields, buildRecord } from '@craftsman/domain/test/record-builders';
import { backUpAccount } from '@craftsman/server/test/back-up-account';
import { expect, it } from 'vitest';
import { bookManualEntry, loadSummary } from '../../../test/bookkeeping-helpers';
import { listRecords, listServerRecords } from '../../../test/sync/list-records';
import {
  closeActiveStore,
  connectTransport,
  createDevice,
  losePushResponse,
  setUpSyncTests,
  syncInOrder,
} from '../../../test/sync/test-devices';
import { CONTENT_KEY_PREFIX } from '../../data/files/file-content';
import { isRejected, listNotices } from '../../data/notices/notices';
import { countUploads } from '../files/upload-queue';
import { countUnsentRecords } from './unsent-records';

const context = setUpSyncTests();
const { createFirm } = context;

function listServerCustomers(session) {
  return listServerRecords(connectTransport(session), 'customers');
}

/** Writes without validation, as a defective version of the app could. */
function writeCustomers(store, customers) {
  const customersById = new Map(customers.map((customer) => [customer.id, customer]));
  return store.modifyMany('customers', [...customersById.keys()], (current, id) =>
    customersById.get(id),
  );
}

function searchCustomers(store, query) {
  return store.search('customers', query, { limit: 10 });
}

function buildCustomers(count) {
  return Array.from({ length: count }, () => buildRecord('customers', buildCustomerFields()));
}

/**
 * Leaves the customers as a run of the app would whose clock was ahead. A fake timer cannot do
 * that, because RxDB's clock never goes back within one process.
 */
async function moveWritesToFuture(store, storage) {
  const { databaseName, collectionName, schema } = store.database.customers.storageInstance;
  const instance = await storage.createStorageInstance({ databaseName, collectionName, schema });
  const { documents } = await instance.getChangedDocumentsSince(1_000);
  const _meta = { lwt: Date.parse('2099-01-01') };
  await instance.bulkWrite(
    documents.map((previous) => ({ previous, document: { ...previous, _meta } })),
    'test',
  );
  await instance.close();
}

it('fault 3: a write after the clock is set back and a restart is pushed', async () => {
  const { session, phone, customerId } = await createFirm();
  await phone.run(moveWritesToFuture, phone.storage);
  await phone.sync();

  await closeActiveStore();
  await phone.update('customers', customerId, { notes: 'written in the past' });
  await phone.sync();

  expect(await listServerCustomers(session)).toMatchObject([{ notes: 'written in the past' }]);
});

it('finds a record that was written after the clock was set back', async () => {
  const { phone } = await createFirm();
  // Enough rows for the search index to store its checkpoint.
  await phone.run(writeCustomers, buildCustomers(500));
  await phone.run(moveWritesToFuture, phone.storage);
  await phone.run(searchCustomers, 'Keller');

  await closeActiveStore();
  await phone.insert('customers', buildCustomerFields({ name: 'Beat Keller' }));

  expect(await phone.run(searchCustomers, 'Keller')).toHaveLength(1);
});

it('fault 4: a record that is edited while its pull is in flight converges', async () => {
  const { session, phone, office, customerId } = await createFirm();
  await office.update('customers', customerId, { email: 'office@example.org' });
  await office.sync();

  await phone.sync(async (url, init) => {
    const response = await fetch(url, init);
    if (url.includes('/sync/customers?'))
      await phone.update('customers', customerId, { notes: 'phone' });
    return response;
  });

  const customer = await phone.get('customers', customerId);
  expect(customer).toMatchObject({ email: 'office@example.org', notes: 'phone' });
  expect(await listServerCustomers(session)).toEqual([customer]);
});

it("fault 4: a change that commits while a push's response is in flight is pulled", async () => {
  const { session, phone, customerId } = await createFirm();
  const pushed = await phone.update('customers', customerId, { notes: 'phone' });
  const record = { ...pushed, email: 'office@example.org', stamps: { ...pushed.stamps, email: 1 } };
  const request = {
    mark: null,
    lostMark: null,
    deviceId: session.signInId,
    rows: [{ record, replacedValues: {} }],
  };

  await phone.sync(async (url, init) => {
    const response = await fetch(url, init);
    if (init.method === 'POST') await connectTransport(session).push('customers', request);
    return response;
  });
  await phone.sync();

  expect(await phone.get('customers', customerId)).toEqual(record);
});

it('fault 7: repeating a push whose response was lost commits nothing', async () => {
  const { session, phone, customerId } = await createFirm();
  const getMark = async () =>
    (await connectTransport(session).countChanges({ mark: null, revisions: {} })).mark;
  await phone.update('customers', customerId, { notes: 'once' });
  await expect(phone.sync(losePushResponse)).rejects.toMatchObject({ kind: 'offline' });
  const mark = await getMark();

  await phone.sync();

  expect(await getMark()).toBe(mark);
  expect(await phone.run(countUnsentRecords)).toBe(0);
});

it('fault 7: typing on after a lost response is no conflict', async () => {
  const { session, phone, customerId } = await createFirm();
  await phone.update('customers', customerId, { notes: 'Key' });
  await expect(phone.sync(losePushResponse)).rejects.toThrow();
  await phone.update('customers', customerId, { notes: 'Key under the mat' });
  await phone.sync();

  expect(await listServerCustomers(session)).toMatchObject([{ notes: 'Key under the mat' }]);
  expect(await phone.run(listNotices)).toEqual([]);
});

it('resumes after a failed batch without skipping it', async () => {
  const { phone, office } = await createFirm();
  await phone.run(writeCustomers, buildCustomers(600));
  let pushCount = 0;
  const failSecondPush = (url, init) =>
    init.method === 'POST' && ++pushCount === 2
      ? Promise.reject(new TypeError('offline'))
      : fetch(url, init);
  await expect(phone.sync(failSecondPush)).rejects.toThrow();
  expect(await phone.run(countUnsentRecords)).toBe(400);

  await syncInOrder(phone, office);
  expect(await office.run(listRecords, 'customers')).toHaveLength(601);
});

it('fault 18: a device refills a server that was restored from an older backup', async () => {
  const { session, phone, customerId } = await createFirm();
  const restoreAccount = await backUpAccount(context.server.pool, session.accountId);
  await phone.update('customers', customerId, { notes: 'after the backup' });
  await phone.insert('customers', buildCustomerFields());
  await phone.sync();

  await restoreAccount();
  await phone.sync();

  expect(await listServerCustomers(session)).toEqual(await phone.run(listRecords, 'customers'));
  expect(await phone.get('customers', customerId)).toMatchObject({ notes: 'after the backup' });
  expect(await phone.run(listNotices)).toEqual([]);
});

it('fault 18: a device pulls what the restored server stored under reused revisions', async () => {
  const { session, phone, office, customerId } = await createFirm();
  const restoreAccount = await backUpAccount(context.server.pool, session.accountId);
  await phone.update('customers', customerId, { notes: 'before the restore' });
  await phone.sync();

  await restoreAccount();
  await office.update('customers', customerId, { notes: 'after the restore' });
  await syncInOrder(office, phone);

  expect(await phone.get('customers', customerId)).toMatchObject({ notes: 'after the restore' });
  expect(await phone.run(listNotices)).toMatchObject([{ lost: { notes: 'before the restore' } }]);
});

it('fault 18: a restore queues the files on the device again', async () => {
  const { session, phone } = await createFirm();
  const restoreAccount = await backUpAccount(context.server.pool, session.accountId);
  await phone.run((store) => store.setLocal(CONTENT_KEY_PREFIX + store.createId(), true));
  await phone.insert('customers', buildCustomerFields());
  await phone.sync();

  await restoreAccount();
  await phone.sync();

  expect(await phone.run(countUploads)).toEqual({ waitingCount: 1, failedCount: 0 });
});

it('fault 20: an invalid record is badged until it is corrected, and the others sync', async () => {
  const { session, phone } = await createFirm();
  const [valid, invalid] = buildCustomers(2);
  await phone.run(writeCustomers, [{ ...invalid, country: 'Schweiz' }, valid]);
  await phone.sync();

  expect(await listServerCustomers(session)).toContainEqual(valid);
  expect(await phone.run(isRejected, invalid.id)).toBe(true);
  expect(await phone.run(countUnsentRecords)).toBe(1);

  await phone.update('customers', invalid.id, { country: 'CH' });
  await phone.sync();
  expect(await phone.run(isRejected, invalid.id)).toBe(false);
});

it('badges a record above the size limit', async () => {
  const { phone, customerId } = await createFirm();
  await phone.update('customers', customerId, { attachment: 'x'.repeat(MAX_RECORD_LENGTH) });
  await phone.sync();

  expect(await phone.run(listNotices)).toMatchObject([{ problems: [{ code: 'recordTooLarge' }] }]);
});

it('pushes work that is done during the first sync before that sync ends', async () => {
  const { session } = await createFirm();
  const tablet = createDevice(session);
  const requests = [];
  await tablet.sync(async (url, init) => {
    requests.push(`${init.method} ${new URL(url).pathname}`);
    if (url.includes('/sync/company')) await tablet.insert('customers', buildCustomerFields());
    return fetch(url, init);
  });

  expect(requests.slice(1, 4)).toEqual([
    'GET /sync/company',
    'POST /sync/customers',
    'GET /sync/customers',
  ]);
});

it('adds a pulled ledger entry to a cached summary', async () => {
  const year = { startDate: '2027-01-01', endDate: '2027-12-31' };
  const { phone, office } = await createFirm();
  await phone.run(bookManualEntry);
  await office.run(bookManualEntry);
  await office.run(loadSummary, year);
  await syncInOrder(phone, office);
  expect((await office.run(loadSummary, year)).expenses).toBe('200.00');
});
