import { buildCompanyFields, buildCustomerFields } from '@craftsman/domain/test/record-builders';
import { getFile } from '@craftsman/server/test/file-requests';
import { startSuiteServer } from '@craftsman/server/test/start-suite-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startAccountDevice } from '../../../test/start-account-device';
import { createCompany, getCompany } from '../../data/company/company';
import { saveFile } from '../../data/files/file-content';
import { openStore } from '../../data/store/open-store';
import { countUnsentWork } from './count-unsent-work';
import { setSyncEnabled } from './sync-setting';

const POLL_OPTIONS = { timeout: 20_000 };
const PRESENT = { hasRecord: true, hasFile: true };
const ABSENT = { hasRecord: false, hasFile: false };

const server = await startSuiteServer();

async function signIn(device, { email, joinsLocalData = false } = {}) {
  const session = await server.signIn(email);
  await device.controller.signIn(session, { joinsLocalData });
  return session;
}

async function startSignedInDevice() {
  const device = await startAccountDevice();
  return { device, session: await signIn(device) };
}

function signOut(device, removesData = false) {
  return device.controller.signOut({ removesData });
}

/** Inserts two records and one file content. */
async function insertWork({ state: { store } }) {
  const customer = await store.insert('customers', buildCustomerFields());
  const file = await saveFile(store, {
    purpose: 'photo',
    projectId: null,
    name: 'wall.jpg',
    mime: 'image/jpeg',
    bytes: Uint8Array.of(1),
  });
  return { customerId: customer.id, fileId: file.id };
}

function waitUntilSent(device) {
  return expect.poll(() => countUnsentWork(device.state.store), POLL_OPTIONS).toBe(0);
}

async function findOnDevice({ state: { store } }, { customerId, fileId }) {
  return {
    hasRecord: !!(await store.get('customers', customerId)),
    hasFile: !!(await store.blobs.read(fileId)),
  };
}

async function findOnServer(session, { customerId, fileId }) {
  const { body } = await server.sendJson('GET', '/sync/customers', session);
  return {
    hasRecord: body.payload.records.some(({ id }) => id === customerId),
    hasFile: (await getFile(session, fileId)).ok,
  };
}

it('sends no request while signed out', async () => {
  const { device } = await startSignedInDevice();
  await signOut(device);
  device.requestCount = 0;
  await insertWork(device);
  await device.restart();
  expect(device.requestCount).toBe(0);
});

it('sends no request while sync is off', async () => {
  const { device } = await startSignedInDevice();
  await setSyncEnabled(device.state.store, false);
  await expect.poll(() => device.state.isSyncEnabled, POLL_OPTIONS).toBe(false);
  device.requestCount = 0;
  await insertWork(device);
  await device.restart();
  expect(device.requestCount).toBe(0);

  await setSyncEnabled(device.state.store, true);
  await waitUntilSent(device);
});

describe('local data', () => {
  it('joins an account only once', async () => {
    const device = await startAccountDevice();
    const work = await insertWork(device);
    const session = await signIn(device, { joinsLocalData: true });
    await waitUntilSent(device);
    expect(await findOnServer(session, work)).toEqual(PRESENT);

    await signOut(device);
    expect(await findOnDevice(device, work)).toEqual(ABSENT);
  });

  it("merges into the account's existing store, whose company stays", async () => {
    const {
      device,
      session: { email },
    } = await startSignedInDevice();
    await createCompany(device.state.store, buildCompanyFields({ name: 'Account' }));
    await signOut(device);
    await createCompany(device.state.store, buildCompanyFields({ name: 'Local' }));
    const work = await insertWork(device);

    const session = await signIn(device, { email, joinsLocalData: true });
    await waitUntilSent(device);
    expect(await findOnServer(session, work)).toEqual(PRESENT);
    expect((await getCompany(device.state.store)).name).toBe('Account');
  });

  it('finishes a failed merge at the next start', async () => {
    const {
      device,
      session: { email },
    } = await startSignedInDevice();
    vi.spyOn(device.state.store.blobs, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
    vi.spyOn(console, 'warn').mockReturnValueOnce();
    await signOut(device);
    const work = await insertWork(device);
    await signIn(device, { email, joinsLocalData: true });
    expect(await findOnDevice(device, work)).toEqual(ABSENT);

    await device.restart();
    expect(await findOnDevice(device, work)).toEqual(PRESENT);
  });
});

it('fault 16: nothing crosses over to another account', async () => {
  const { device } = await startSignedInDevice();
  device.isOnline = false;
  const work = await insertWork(device);
  await signOut(device);
  device.isOnline = true;

  const otherSession = await signIn(device, { joinsLocalData: true });
  await insertWork(device);
  await waitUntilSent(device);
  expect(await findOnDevice(device, work)).toEqual(ABSENT);
  expect(await findOnServer(otherSession, work)).toEqual(ABSENT);
});

it('fault 16: the same address on another server has its own store', async () => {
  const { device, session } = await startSignedInDevice();
  device.isOnline = false;
  const work = await insertWork(device);
  await device.controller.signIn(
    { ...session, serverUrl: `${server.url}/other` },
    { joinsLocalData: false },
  );
  expect(await findOnDevice(device, work)).toEqual(ABSENT);
});

it('fault 17: unsent work is counted, kept and sent after the next sign-in', async () => {
  const {
    device,
    session: { email },
  } = await startSignedInDevice();
  device.isOnline = false;
  const work = await insertWork(device);
  expect(await countUnsentWork(device.state.store)).toBe(3);
  await signOut(device);
  await device.restart();

  device.isOnline = true;
  const session = await signIn(device, { email });
  await waitUntilSent(device);
  expect(await findOnServer(session, work)).toEqual(PRESENT);
});

it('fault 26: a revoked token pauses sync until the next sign-in', async () => {
  const { device, session: revokedSession } = await startSignedInDevice();
  await server.sendJson('DELETE', `/auth/sign-ins/${revokedSession.signInId}`, revokedSession);
  const earlierWork = await insertWork(device);
  await expect.poll(() => device.state.isExpired, POLL_OPTIONS).toBe(true);
  device.requestCount = 0;
  await device.restart();
  const laterWork = await insertWork(device);
  expect(device.requestCount).toBe(0);

  const session = await signIn(device, { email: revokedSession.email });
  await waitUntilSent(device);
  expect(await findOnServer(session, earlierWork)).toEqual(PRESENT);
  expect(await findOnServer(session, laterWork)).toEqual(PRESENT);
});

it('refills an account that a server restore has lost', async () => {
  const {
    device,
    session: { email },
  } = await startSignedInDevice();
  const work = await insertWork(device);
  await waitUntilSent(device);
  await server.pool.query('delete from accounts where email = $1', [email]);

  const session = await signIn(device, { email });
  await expect.poll(() => findOnServer(session, work), POLL_OPTIONS).toEqual(PRESENT);
});

it('erases the records and files on request', async () => {
  const { device } = await startSignedInDevice();
  const {
    name,
    blobs,
    database: { storage },
  } = device.state.store;
  const work = await insertWork(device);
  await signOut(device, true);
  await device.controller.close();

  const store = await openStore({ name, storage, multiInstance: false }, { blobs });
  onTestFinished(() => store.close());
  expect(await findOnDevice({ state: { store } }, work)).toEqual(ABSENT);
});
