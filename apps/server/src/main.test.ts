import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { getFile, listTemporaryFiles, putFile, startPartialUpload } from '../test/file-requests';
import { createEmail, sendJson, signInByMail } from '../test/sign-in-by-mail';
import { startSuiteServer } from '../test/start-suite-server';
import { getTemporaryDirectory } from './files/file-paths';
import { removeExpiredData } from './remove-expired-data';

const server = await startSuiteServer();
const { settings } = server;
const session = await server.signIn();

it('does not start with a weak secret', async () => {
  await expect(server.startSecondProcess({ JWT_SECRET: 'secret' })).rejects.toThrow(
    /code 1:.*JWT_SECRET must/s,
  );
});

describe('with two processes', async () => {
  const secondProcess = await server.startSecondProcess({ LOG_LEVEL: 'info' });

  it('shares the limit of ten password attempts', async () => {
    const json = { email: createEmail(), password: 'wrong', deviceName: 'Phone' };
    const urls = Array(6).fill([server.url, secondProcess.url]).flat();
    const responses = await Promise.all(
      urls.map((url) => sendJson(url, 'POST', '/auth/login', { json })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(401),
      429,
      429,
    ]);
  });

  it('shares sign-ins and files', async () => {
    const fileId = randomUUID();
    await putFile({ ...session, serverUrl: secondProcess.url }, fileId, 'plan');
    expect(await (await getFile(session, fileId)).text()).toBe('plan');
  });

  it('logs no address, id or token, even if a database error quotes one', async () => {
    const { token, signInId } = await signInByMail(secondProcess.url, server.mails);
    await sendJson(secondProcess.url, 'DELETE', `/auth/sign-ins/${signInId}`, { token });
    await server.pool.query(`alter table accounts add check (email <> 'refused@example.org')`);
    await expect(
      signInByMail(secondProcess.url, server.mails, 'refused@example.org'),
    ).rejects.toThrow('status 500');

    await expect.poll(secondProcess.getOutput).toContain('request failed');
    expect(secondProcess.getOutput()).not.toMatch(
      new RegExp(`example.org|remoteAddress|${token}|${signInId}`),
    );
  });
});

it('finishes a running upload before it shuts down', async () => {
  const { url, stop } = await server.startSecondProcess();
  const upload = await startPartialUpload(settings, { ...session, serverUrl: url }, randomUUID());
  const exitCode = stop('SIGTERM');
  await expect
    .poll(() => fetch(`${url}/health`).catch(() => 'closed'), { timeout: 10_000 })
    .toBe('closed');

  const [response] = await once(upload.end('5678'), 'response');
  expect([response.statusCode, await exitCode]).toEqual([200, 0]);
});

it('fault 23: a process killed during an upload leaves no partial file', async () => {
  const { url, stop } = await server.startSecondProcess();
  const fileId = randomUUID();
  await startPartialUpload(settings, { ...session, serverUrl: url }, fileId);
  await stop('SIGKILL');
  expect((await getFile(session, fileId)).status).toBe(404);

  const [temporaryName] = await listTemporaryFiles(settings);
  await utimes(join(getTemporaryDirectory(settings), temporaryName), 0, 0);
  await removeExpiredData(server);
  expect(await listTemporaryFiles(settings)).toEqual([]);
});
