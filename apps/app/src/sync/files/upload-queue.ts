import { CONTENT_KEY_PREFIX } from '../../data/files/file-content';
import {
  enqueueFiles,
  getQueuePrefix,
  listFileIds,
  type QueueEntry,
} from '../../data/files/transfer-queues';
import type { Store, StoreReader } from '../../data/store/store';
import { RETRY_REQUEST_KEY } from './run-batch-loop';

const PAGE_SIZE = 500;

export function countFailedUploads(store: StoreReader): Promise<number> {
  return store.countLocal(getQueuePrefix('upload/failed'));
}

export async function countUploads(
  store: StoreReader,
): Promise<{ waitingCount: number; failedCount: number }> {
  const [waitingCount, failedCount] = await Promise.all([
    store.countLocal(getQueuePrefix('upload/waiting')),
    countFailedUploads(store),
  ]);
  return { waitingCount, failedCount };
}

export async function findUploadFailure(
  store: StoreReader,
  fileId: string | null,
): Promise<QueueEntry | null> {
  if (fileId === null) return null;
  return (await store.getLocal<QueueEntry>(getQueuePrefix('upload/failed') + fileId)) ?? null;
}

export async function listUploadFailures(
  store: StoreReader,
  limit: number,
): Promise<(QueueEntry & { name: string })[]> {
  const entries = await store.listLocal<QueueEntry>(getQueuePrefix('upload/failed'), limit);
  const files = await store.getMany(
    'files',
    entries.map((entry) => entry.fileId),
  );
  return entries.map((entry) => ({ ...entry, name: files.get(entry.fileId)?.name ?? '' }));
}

/** Ends the backoff of uploads and downloads. */
export function retryFileTransfers(store: Store): Promise<void> {
  return store.setLocal(RETRY_REQUEST_KEY, store.getTime());
}

/** Queues all content on this device, after a server restore. Only what the server lacks is sent. */
export async function queueAllUploads(store: Store): Promise<void> {
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const fileIds = await listFileIds(store, CONTENT_KEY_PREFIX, lastId, PAGE_SIZE);
    await enqueueFiles(store, 'upload/waiting', fileIds);
    lastId = fileIds.at(-1);
  }
}
