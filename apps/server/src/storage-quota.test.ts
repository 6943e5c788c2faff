import { randomUUID } from 'node:crypto';
import { buildCustomerFields, buildRecord } from '@craftsman/domain/test/record-builders';
import { expect, it } from 'vitest';
import { putFile } from '../test/file-requests';
import { startSuiteServer } from '../test/start-suite-server';

const QUOTA_BYTES = 1024 * 1024;

const server = await startSuiteServer({ STORAGE_QUOTA_MB: '1', LOG_LEVEL: 'silent' });

function buildCustomer(paddingLength = 0) {
  return buildRecord('customers', buildCustomerFields({ padding: 'x'.repeat(paddingLength) }));
}

async function pushCustomer({ token, signInId }, record) {
  const json = { deviceId: signInId, rows: [{ record }] };
  return (await server.sendJson('POST', '/sync/customers', { json, token })).status;
}

it('refuses a push once records fill the quota', async () => {
  const session = await server.signIn();
  await pushCustomer(session, buildCustomer(QUOTA_BYTES));
  expect(await pushCustomer(session, buildCustomer())).toBe(507);
});

it('counts records against an upload', async () => {
  const session = await server.signIn();
  await pushCustomer(session, buildCustomer());
  expect((await putFile(session, randomUUID(), Buffer.alloc(QUOTA_BYTES))).status).toBe(507);
});

it('accepts a push although files fill the quota', async () => {
  const session = await server.signIn();
  await putFile(session, randomUUID(), Buffer.alloc(QUOTA_BYTES));
  expect(await pushCustomer(session, buildCustomer())).toBe(200);
});

it('counts an edited record once', async () => {
  const session = await server.signIn();
  const customer = buildCustomer(QUOTA_BYTES / 2);
  await pushCustomer(session, customer);
  await pushCustomer(session, { ...customer, notes: 'edited', stamps: { notes: 1 } });
  expect(await pushCustomer(session, buildCustomer())).toBe(200);
});
