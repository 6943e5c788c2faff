import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { createRecord } from '@craftsman/domain/records/write-record';
import { buildCustomerFields } from '@craftsman/domain/test/record-builders';
import { expect, it } from 'vitest';
import { putFile } from '../../test/file-requests';
import { startSuiteServer } from '../../test/start-suite-server';
import { getAccountDirectory } from '../files/file-paths';

const server = await startSuiteServer();

function getAccount({ token }) {
  return server.sendJson('GET', '/auth/account', { token });
}

async function listTablesContaining(text) {
  const { rows: tables } = await server.pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const queries = tables.map(
    ({ tablename }) => `select '${tablename}' as name from ${tablename} t where t::text like $1`,
  );
  const { rows } = await server.pool.query(queries.join(' union '), [`%${text}%`]);
  return rows.map((row) => row.name);
}

it("lists only the account's own devices", async () => {
  const [phone] = await Promise.all([server.signIn(), server.signIn()]);
  const office = await server.signIn(phone.email);
  const { devices } = (await getAccount(phone)).body;
  expect(devices.map((device) => device.signInId)).toEqual([office.signInId, phone.signInId]);
});

it('signs another device out at once', async () => {
  const phone = await server.signIn();
  const { token } = await server.signIn(phone.email);
  await server.sendJson('DELETE', `/auth/sign-ins/${phone.signInId}`, { token });
  expect((await getAccount(phone)).status).toBe(401);
});

it("does not sign out another account's device", async () => {
  const [phone, { token }] = await Promise.all([server.signIn(), server.signIn()]);
  await server.sendJson('DELETE', `/auth/sign-ins/${phone.signInId}`, { token });
  expect((await getAccount(phone)).status).toBe(200);
});

it('keeps other devices signed in when the first password is set', async () => {
  const phone = await server.signIn();
  const { token, email } = await server.signIn(phone.email);
  const { code } = await server.requestSignInMail(email);
  await server.sendJson('PUT', '/auth/password', {
    token,
    json: { code, newPassword: 'Pinsel und Roller' },
  });
  expect((await getAccount(phone)).body.hasPassword).toBe(true);
});

it.each([
  ['PUT', '/auth/password'],
  ['DELETE', '/auth/account'],
])('%s %s needs a mailed code', async (method, path) => {
  const { token } = await server.signIn();
  const json = { code: '12345678', newPassword: 'Pinsel und Roller' };
  expect((await server.sendJson(method, path, { token, json })).body.code).toBe('expiredCode');
});

it('deletes the account with all its rows and files', async () => {
  const session = await server.signIn();
  const { token, email, accountId } = session;
  const record = createRecord('customers', randomUUID(), buildCustomerFields(), Date.now()).value;
  const push = { mark: null, lostMark: null, deviceId: randomUUID(), rows: [{ record }] };
  await server.sendJson('POST', '/sync/customers', { token, json: push });
  await putFile(session, randomUUID(), 'plan');
  expect(await listTablesContaining(accountId)).toEqual(
    expect.arrayContaining(['records', 'file_sizes']),
  );

  const { code } = await server.requestSignInMail(email);
  await server.sendJson('DELETE', '/auth/account', { token, json: { code } });
  expect(await listTablesContaining(accountId)).toEqual([]);
  expect(await listTablesContaining(email)).toEqual([]);
  expect(existsSync(getAccountDirectory(server.settings, accountId))).toBe(false);
});
