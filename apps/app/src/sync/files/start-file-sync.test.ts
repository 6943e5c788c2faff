import { rm } from 'node:fs/promises';
import { createFileStore } from '@craftsman/api-client/create-file-store';
import { createHttpClient } from '@craftsman/api-client/http-client';
import { buildProjectFields } from '@craftsman/domain/test/record-builders';
import { getFilePath } from '@craftsman/server/files/file-paths';
import { getFile, putFile } from '@craftsman/server/test/file-requests';
import { startSuiteServer } from '@craftsman/server/test/start-suite-server';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { openTestStore } from '../../../test/open-test-store';
import {
  hasFileContent,
  listMissingContent,
  readFileContent,
  saveFile,
} from '../../data/files/file-content';
import { getQueuePrefix } from '../../data/files/transfer-queues';
import { updateSyncStatus } from '../records/sync-status';
import { downloadFiles } from './download-files';
import { startFileSync } from './start-file-sync';
import {
  countUploads,
  findUploadFailure,
  queueAllUploads,
  retryFileTransfers,
} from './upload-queue';

const POLL_OPTIONS = { timeout: 20_000 };
const FILE_FIELDS = { purpose: 'photo', projectId: null, name: 'wall.jpg', mime: 'image/jpeg' };

const server = await startSuiteServer({ STORAGE_QUOTA_MB: '1', LOG_LEVEL: 'silent' });
const session = await server.signIn();
let store;

beforeEach(async () => {
  store = await openTestStore();
});

/** Returns a spy on the requests. */
function startSync(sendRequest = fetch) {
  const fetchSpy = vi.fn(sendRequest);
  const fileSync = startFileSync(
    store,
    createFileStore(createHttpClient({ ...session, fetch: fetchSpy })),
  );
  onTestFinished(fileSync.stop);
  return fetchSpy;
}

async function savePhoto(sizeBytes = 4) {
  return (await saveFile(store, { ...FILE_FIELDS, bytes: new Uint8Array(sizeBytes) })).id;
}

/** Inserts a record whose content is only on the server. */
async function insertRemoteFile(overrides = {}) {
  const id = store.createId();
  await putFile(session, id, 'plan');
  await store.insert('files', { ...FILE_FIELDS, sizeBytes: 4, ...overrides }, id);
  return id;
}

function waitForUploads(failedCount = 0) {
  return expect
    .poll(() => countUploads(store), POLL_OPTIONS)
    .toEqual({ waitingCount: 0, failedCount });
}

function waitForContent(...fileIds) {
  return expect.poll(() => listMissingContent(store, fileIds), POLL_OPTIONS).toEqual([]);
}

describe('uploads', () => {
  it('fault 23: an interrupted upload is marked as failed, and is retried', async () => {
    const fetchSpy = startSync((url, init) =>
      init.method === 'PUT' ? Promise.reject(new TypeError('terminated')) : fetch(url, init),
    );
    const fileId = await savePhoto();
    await waitForUploads(1);

    fetchSpy.mockImplementation(fetch);
    await waitForUploads();
    expect((await getFile(session, fileId)).status).toBe(200);
  });

  it("fault 24: above the quota, the local copy stays with the server's reason", async () => {
    const fileId = await savePhoto(2 * 1024 * 1024);
    await savePhoto();
    startSync();
    await waitForUploads(1);
    expect(await findUploadFailure(store, fileId)).toEqual({
      fileId,
      message: "The account's storage of 1 MB is full.",
    });
    expect(await readFileContent(store, fileId)).toHaveLength(2 * 1024 * 1024);
  });

  it("fault 27: a captive portal's status 200 does not confirm an upload", async () => {
    await savePhoto();
    const fetchSpy = startSync(async () => Response.json({ fileIds: [] }));
    await expect.poll(() => fetchSpy.mock.calls.length, POLL_OPTIONS).toBeGreaterThan(1);
    expect(await countUploads(store)).toEqual({ waitingCount: 1, failedCount: 0 });
  });

  it('sends only what a restored server lacks', async () => {
    const [fileId] = [await savePhoto(), await savePhoto()];
    const fetchSpy = startSync();
    await waitForUploads();
    await rm(getFilePath(server.settings, { accountId: session.accountId, fileId }));
    fetchSpy.mockClear();

    await queueAllUploads(store);
    await waitForUploads();
    expect(fetchSpy.mock.calls.map(([url]) => new URL(url).pathname)).toEqual([
      '/files/missing',
      `/files/${fileId}`,
    ]);
  });
});

describe('downloads', () => {
  it('fault 22: content that is uploaded after its record still arrives', async () => {
    const { id } = await store.insert('files', { ...FILE_FIELDS, sizeBytes: 4 });
    startSync();
    await expect(readFileContent(store, id)).rejects.toThrow('fileNotDownloaded');
    await expect
      .poll(() => store.countLocal(getQueuePrefix('download/failed')), POLL_OPTIONS)
      .toBe(1);

    await putFile(session, id, Uint8Array.of(1, 2, 3, 4));
    await retryFileTransfers(store);
    await waitForContent(id);
    expect(await readFileContent(store, id)).toEqual(Uint8Array.of(1, 2, 3, 4));
  });

  it('prefetches plans, logos and signatures, but no photos', async () => {
    const project = await store.insert('projects', buildProjectFields({ status: 'active' }));
    const photoId = await insertRemoteFile({ projectId: project.id });
    startSync();
    await waitForContent(
      await insertRemoteFile({ purpose: 'attachment', projectId: project.id }),
      await insertRemoteFile({ purpose: 'logo' }),
      await insertRemoteFile({ purpose: 'signature' }),
    );
    expect(await hasFileContent(store, photoId)).toBe(false);
  });

  it("prefetches an archived project's plans only when it is reopened", async () => {
    const project = await store.insert('projects', buildProjectFields({ status: 'archived' }));
    const planId = await insertRemoteFile({ purpose: 'attachment', projectId: project.id });
    startSync();
    await waitForContent(await insertRemoteFile({ purpose: 'logo' }));
    expect(await hasFileContent(store, planId)).toBe(false);

    await store.update('projects', project.id, { status: 'active' });
    await waitForContent(planId);
  });
});

describe('downloadFiles', () => {
  it('resolves when the content has arrived', async () => {
    const id = await insertRemoteFile();
    startSync();
    await downloadFiles(store, [id]);
    expect(await hasFileContent(store, id)).toBe(true);
  });

  it('reports its progress through many files', async () => {
    const ids = await Promise.all(Array.from({ length: 100 }, () => insertRemoteFile()));
    const fractions = [];
    startSync();
    await downloadFiles(store, ids, (fraction) => fractions.push(fraction));
    expect(fractions).toEqual([0, 0.5]);
  });

  it('does not wait for content that was never uploaded', async () => {
    startSync();
    await expect(downloadFiles(store, [store.createId()])).resolves.toBeUndefined();
  });

  it('does not wait while the device is offline', async () => {
    await updateSyncStatus(store, { state: { phase: 'offline', unsentCount: 0 } });
    await expect(downloadFiles(store, [await insertRemoteFile()])).resolves.toBeUndefined();
  });
});
