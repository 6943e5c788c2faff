import { randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import { getFile, listTemporaryFiles, putFile, startPartialUpload } from '../../test/file-requests';
import { startSuiteServer } from '../../test/start-suite-server';
import { getFilePath } from './file-paths';

vi.mock('node:fs/promises', { spy: true });

const MEGABYTE = 1024 * 1024;
const server = await startSuiteServer({ STORAGE_QUOTA_MB: '51', LOG_LEVEL: 'silent' });
const { settings } = server;
const [session, otherSession] = await Promise.all([server.signIn(), server.signIn()]);

async function uploadFile(content, uploader = session) {
  const fileId = randomUUID();
  expect((await putFile(uploader, fileId, content)).status).toBe(200);
  return fileId;
}

async function readText(fileId) {
  return (await getFile(session, fileId)).text();
}

async function listMissingFiles({ token }, fileIds) {
  return (await server.sendJson('POST', '/files/missing', { token, json: { fileIds } })).body
    .fileIds;
}

it('serves a file as a sandboxed attachment', async () => {
  const response = await getFile(session, await uploadFile('<script>alert(1)</script>'));
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': 'attachment',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "sandbox; default-src 'none'",
  });
});

it('accepts the same content again', async () => {
  expect((await putFile(session, await uploadFile('plan'), 'plan')).status).toBe(200);
});

it('keeps only one of two different contents for an id', async () => {
  const fileId = randomUUID();
  const contents = ['plan A', 'plan B'];
  const responses = await Promise.all(contents.map((content) => putFile(session, fileId, content)));
  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  expect(await readText(fileId)).toBe(contents[responses.findIndex((response) => response.ok)]);
});

it('refuses an empty file', async () => {
  expect((await putFile(session, randomUUID(), '')).status).toBe(400);
});

it('lists a file as missing if the disk has lost it', async () => {
  const [keptId, fileId] = [await uploadFile('kept'), await uploadFile('lost')];
  await rm(getFilePath(settings, { accountId: session.accountId, fileId }));
  expect(await listMissingFiles(session, [keptId, fileId])).toEqual([fileId]);
});

it('fault 23: an interrupted upload leaves no partial file', async () => {
  const fileId = randomUUID();
  (await startPartialUpload(settings, session, fileId)).destroy();
  await expect.poll(() => listTemporaryFiles(settings), { timeout: 20_000 }).toEqual([]);
  expect((await getFile(session, fileId)).status).toBe(404);
});

describe('limits', () => {
  it.each([
    ['with a declared length', (blob) => blob],
    ['as a stream', (blob) => blob.stream()],
  ])('fault 24: 51 MB sent %s are refused', async (description, createBody) => {
    const response = await putFile(
      session,
      randomUUID(),
      createBody(new Blob([Buffer.alloc(51 * MEGABYTE)])),
    );
    expect([response.status, (await response.json()).code]).toEqual([413, 'requestTooLarge']);
    expect(await listTemporaryFiles(settings)).toEqual([]);
  });

  it('fault 24: concurrent uploads cannot exceed the quota', async () => {
    const uploader = await server.signIn();
    await uploadFile(Buffer.alloc(50 * MEGABYTE), uploader);
    const responses = await Promise.all(
      [1, 2, 3].map(() => putFile(uploader, randomUUID(), Buffer.alloc(MEGABYTE))),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([200, 507, 507]);
  });

  it('fault 24: a full disk is reported', async () => {
    vi.mocked(writeFile).mockRejectedValueOnce(Object.assign(new Error(), { code: 'ENOSPC' }));
    const response = await putFile(session, randomUUID(), 'plan');
    expect(await response.json()).toEqual({
      code: 'serverDiskFull',
      message: "The server's storage is full.",
    });
  });
});

describe('isolation', () => {
  it("fault 29: another account's file is not readable", async () => {
    const fileId = await uploadFile('plan');
    expect((await getFile(otherSession, fileId)).status).toBe(404);
    expect(await listMissingFiles(otherSession, [fileId])).toEqual([fileId]);
  });

  it("fault 29: another account's file is not writable", async () => {
    const fileId = await uploadFile('plan');
    await putFile(otherSession, fileId, 'other plan');
    expect(await readText(fileId)).toBe('plan');
  });

  it('fault 29: a path is not a file id', async () => {
    const path = encodeURIComponent(`../${session.accountId}/${await uploadFile('plan')}`);
    const expectedFiles = await readdir(settings.FILES_DIR, { recursive: true });
    expect((await getFile(otherSession, path)).status).toBe(400);
    expect((await putFile(otherSession, '..%2Fplan', 'plan')).status).toBe(400);
    expect(await readdir(settings.FILES_DIR, { recursive: true })).toEqual(expectedFiles);
  });
});
