import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { MAX_PUSH_ROW_COUNT, MAX_RECORD_LENGTH } from '@craftsman/domain/services/sync-transport';
import { buildDocumentFields } from '@craftsman/domain/test/document-builders';
import { buildCustomerFields, buildRecord } from '@craftsman/domain/test/record-builders';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { sendJson } from '../../test/sign-in-by-mail';
import { startTestServer } from '../../test/start-test-server';

const POLL_OPTIONS = { timeout: 30_000 };

let server;
let secondProcess;
beforeAll(async () => {
  server = await startTestServer();
  secondProcess = await server.startSecondProcess();
});
afterAll(() => server.close());

function buildCustomer(overrides = {}, id = undefined) {
  return buildRecord('customers', buildCustomerFields(overrides), id);
}

function pushRecords({ serverUrl, token }, records, collection = 'customers') {
  const json = { deviceId: randomUUID(), rows: records.map((record) => ({ record })) };
  return sendJson(serverUrl, 'POST', `/sync/${collection}`, { json, token });
}

async function pullPage({ serverUrl, token }, afterRevision = 0, collection = 'customers') {
  const path = `/sync/${collection}?afterRevision=${afterRevision}`;
  return (await sendJson(serverUrl, 'GET', path, { token })).body.payload;
}

async function openSocket({ serverUrl, token }) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/sync/changes`);
  onTestFinished(() => socket.terminate());
  const messages = [];
  socket.on('message', (data) => messages.push(String(data)));
  await once(socket, 'open');
  socket.send(token);
  await Promise.race([once(socket, 'message'), once(socket, 'close')]);
  return { socket, messages };
}

it('fault 1: a device gets every row that eight others push through two processes', async () => {
  const session = await server.signIn();
  const batches = Array.from({ length: 8 }, () =>
    Array.from({ length: 25 }, () => buildCustomer()),
  );
  let isPushing = true;
  const pushes = Promise.all(
    batches.map(async (customers, index) => {
      const serverUrl = index % 2 === 0 ? server.url : secondProcess.url;
      for (const customer of customers) await pushRecords({ ...session, serverUrl }, [customer]);
    }),
  ).finally(() => (isPushing = false));

  const pulledIds = [];
  let revision = 0;
  for (let isLastPull = false; !isLastPull;) {
    isLastPull = !isPushing;
    const page = await pullPage(session, revision);
    pulledIds.push(...page.records.map(({ id }) => id));
    revision = page.revision;
  }
  await pushes;

  expect(pulledIds.sort()).toEqual(
    batches
      .flat()
      .map(({ id }) => id)
      .sort(),
  );
});

it("announces a commit of another process to that account's sockets only", async () => {
  const [session, otherSession] = [await server.signIn(), await server.signIn()];
  const { messages } = await openSocket(session);

  await pushRecords(otherSession, [buildRecord('documents', buildDocumentFields())], 'documents');
  await pushRecords({ ...session, serverUrl: secondProcess.url }, [buildCustomer()]);

  await expect.poll(() => messages, POLL_OPTIONS).toEqual(['', 'customers']);
});

it('announces every collection after its database connection was interrupted', async () => {
  const { messages } = await openSocket(await server.signIn());
  await server.pool.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'",
  );

  await expect.poll(() => messages.at(-1), POLL_OPTIONS).toContain('customers,projects');
});

it('closes a socket whose token is invalid', async () => {
  const { socket, messages } = await openSocket({ serverUrl: server.url, token: 'invalid' });
  expect([socket.readyState, messages]).toEqual([WebSocket.CLOSED, []]);
});

it("fault 29: another account's record id neither reads nor overwrites its record", async () => {
  const [owner, otherSession] = [await server.signIn(), await server.signIn()];
  const customer = buildCustomer({ notes: 'private' });
  await pushRecords(owner, [customer]);

  const { body } = await pushRecords(otherSession, [
    buildCustomer({ name: 'Stranger' }, customer.id),
  ]);

  expect(body).toMatchObject({ conflicts: [], payload: [{ status: 'taken' }] });
  expect((await pullPage(otherSession)).records).toMatchObject([{ notes: '' }]);
  expect((await pullPage(owner)).records).toEqual([customer]);
});

it('fault 29: a path as a record id is rejected', async () => {
  const session = await server.signIn();
  const { body } = await pushRecords(session, [{ ...buildCustomer(), id: '../other' }]);

  expect(body.payload).toEqual([
    { status: 'rejected', problems: [{ code: 'invalidRecord', field: 'id' }] },
  ]);
  expect((await pullPage(session)).records).toEqual([]);
});

it('answers each row by itself', async () => {
  const { status, body } = await pushRecords(await server.signIn(), [
    null,
    buildCustomer(),
    'text',
  ]);

  expect(status).toBe(200);
  expect(body.payload.map((result) => result.status)).toEqual(['rejected', 'taken', 'rejected']);
});

it('stores NUL and half an emoji, also in a number and in the history', async () => {
  const session = await server.signIn();
  const text = 'a\u0000b\ud83d"\\';
  const fields = buildDocumentFields({ title: text, number: text, numberPrefix: text });
  const documents = [buildRecord('documents', fields), buildRecord('documents', fields)];
  const { body } = await pushRecords(session, documents, 'documents');

  expect(body.conflicts).toMatchObject([{ type: 'renumbered', lost: { number: text } }]);
  expect((await pullPage(session, 0, 'documents')).records).toContainEqual(documents[0]);
});

it('ends a page of large records early', async () => {
  const session = await server.signIn();
  await pushRecords(
    session,
    Array.from({ length: 100 }, () => buildCustomer({ notes: 'x'.repeat(50_000) })),
  );

  const firstPage = await pullPage(session);
  const secondPage = await pullPage(session, firstPage.revision);

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect(firstPage.records.length + secondPage.records.length).toBe(100);
});

it('rejects a record above the length limit', async () => {
  const customer = buildCustomer({ unknownField: 'x'.repeat(MAX_RECORD_LENGTH) });
  expect((await pushRecords(await server.signIn(), [customer])).body.payload).toEqual([
    { status: 'rejected', problems: [{ code: 'recordTooLarge' }] },
  ]);
});

it('counts a character beyond ASCII once towards the length limit', async () => {
  const customer = buildCustomer({ unknownField: 'ü'.repeat(MAX_RECORD_LENGTH / 5) });
  expect((await pushRecords(await server.signIn(), [customer])).body.payload).toEqual([
    { status: 'taken' },
  ]);
});

it('refuses a push that repeats a record', async () => {
  const customer = buildCustomer();
  expect((await pushRecords(await server.signIn(), [customer, customer])).status).toBe(400);
});

it('refuses a small push that would load more stored bytes than a push may have', async () => {
  const session = await server.signIn();
  const customers = Array.from({ length: 9 }, () => buildCustomer());
  for (const customer of customers) {
    await pushRecords(session, [{ ...customer, unknownField: 'x'.repeat(1_900_000) }]);
  }
  expect((await pushRecords(session, customers)).status).toBe(413);
});

it('refuses a push with too many rows', async () => {
  const { status } = await pushRecords(
    await server.signIn(),
    Array(MAX_PUSH_ROW_COUNT + 1).fill(null),
  );
  expect(status).toBe(400);
});

it.each([
  '/sync/accounts',
  '/sync/customers?limit=1001',
  '/sync/customers?afterRevision=-1',
  '/sync?mark=x',
])('refuses GET %s', async (path) => {
  const { token } = await server.signIn();
  expect(await server.sendJson('GET', path, { token })).toMatchObject({ status: 400 });
});

// This test is last, because it kills the second process.
it('fault 23: a server that is killed mid-push stores no part of the batch', async () => {
  const session = await server.signIn();
  const customers = [buildCustomer(), buildCustomer()];
  // The lock stops the push after it has written its records and before it commits.
  const blocker = await server.pool.connect();
  await blocker.query('begin; lock table commits in share mode');
  const outcome = pushRecords({ ...session, serverUrl: secondProcess.url }, customers).catch(
    () => 'interrupted',
  );
  const waitingLocks = "select from pg_locks where relation = 'commits'::regclass and not granted";
  await expect
    .poll(async () => (await server.pool.query(waitingLocks)).rowCount, POLL_OPTIONS)
    .toBe(1);

  await secondProcess.stop('SIGKILL');
  blocker.release(true);

  expect(await outcome).toBe('interrupted');
  expect((await pullPage(session)).records).toEqual([]);
  await pushRecords(session, customers);
  expect((await pullPage(session)).records).toEqual(customers);
});
