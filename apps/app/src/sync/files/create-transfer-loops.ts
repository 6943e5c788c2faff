import type { FileStore } from '@craftsman/domain/services/file-store';
import { ServiceError } from '@craftsman/domain/services/service-error';
import { hasFileContent, writeDownloadedContent } from '../../data/files/file-content';
import {
  dequeueFiles,
  enqueueFiles,
  getQueuePrefix,
  listFileIds,
  type TransferKind,
} from '../../data/files/transfer-queues';
import type { Store } from '../../data/store/store';
import type { BatchLoop, BatchOutcome } from './run-batch-loop';

const TRANSFER_KINDS = ['upload', 'download', 'prefetch'] as const;
/** Bounds memory, since a transfer holds its whole file. */
const CONCURRENT_TRANSFERS = 2;
const DEFAULT_LIMITS = { batchSize: 50, maxRetryDelayMs: 10_000 };
/** A refused upload still uses mobile data, so few are retried at a time, and rarely. */
const FAILED_UPLOAD_LIMITS = { batchSize: 2, maxRetryDelayMs: 5 * 60_000 };

/** Returns one loop per transfer queue. A file moves to its `failed` queue after one attempt. */
export function createTransferLoops(
  store: Store,
  fileStore: FileStore,
  signal: AbortSignal,
): BatchLoop[] {
  async function uploadFile(fileId: string, isOnServer: boolean): Promise<void> {
    const bytes = isOnServer ? undefined : await store.blobs.read(fileId);
    if (bytes) await fileStore.put(fileId, bytes, signal);
  }

  async function downloadFile(fileId: string, isOnServer: boolean): Promise<void> {
    if (await hasFileContent(store, fileId)) return;
    if (!isOnServer) throw new Error(`File ${fileId} has not been uploaded yet`);
    await writeDownloadedContent(store, fileId, await fileStore.get(fileId, signal));
  }

  /** Resolves to whether the transfer succeeded. */
  async function attemptTransfer(
    kind: TransferKind,
    fileId: string,
    isOnServer: boolean,
  ): Promise<boolean> {
    const transferFile = kind === 'upload' ? uploadFile : downloadFile;
    try {
      await transferFile(fileId, isOnServer);
    } catch (error) {
      const serviceError = error instanceof ServiceError ? error : undefined;
      if (signal.aborted || serviceError?.kind === 'unauthorized') throw error;
      await enqueueFiles(store, `${kind}/failed`, [fileId], serviceError?.refusal?.message);
      await dequeueFiles(store, `${kind}/waiting`, [fileId]);
      return false;
    }
    await dequeueFiles(store, `${kind}/failed`, [fileId]);
    await dequeueFiles(store, `${kind}/waiting`, [fileId]);
    return true;
  }

  /** Resolves to the number of successful transfers. */
  async function transferBatch(kind: TransferKind, fileIds: string[]): Promise<number> {
    const missingIds = await fileStore.listMissing(fileIds, signal);
    const sharedIterator = fileIds.values();
    let successCount = 0;
    const workers = Array.from({ length: CONCURRENT_TRANSFERS }, async () => {
      for (const fileId of sharedIterator) {
        if (await attemptTransfer(kind, fileId, !missingIds.includes(fileId))) successCount++;
      }
    });
    // No worker may still use the store when an error ends the batch.
    await Promise.allSettled(workers);
    await Promise.all(workers);
    return successCount;
  }

  function createLoop(kind: TransferKind, state: 'waiting' | 'failed'): BatchLoop {
    const queue = `${kind}/${state}` as const;
    const prefix = getQueuePrefix(queue);
    const { batchSize, maxRetryDelayMs } =
      queue === 'upload/failed' ? FAILED_UPLOAD_LIMITS : DEFAULT_LIMITS;
    // The cursor cycles through the queue, so files that always fail do not block the others.
    let cursor = '';

    async function processBatch(): Promise<BatchOutcome> {
      let fileIds = await listFileIds(store, prefix, cursor, batchSize);
      if (fileIds.length === 0) fileIds = await listFileIds(store, prefix, '', batchSize);
      cursor = fileIds[batchSize - 1] ?? '';
      if (fileIds.length === 0) return 'empty';
      const successCount = await transferBatch(kind, fileIds);
      return state === 'failed' && successCount === 0 ? 'failed' : 'progressed';
    }

    return {
      name: queue,
      maxRetryDelayMs,
      isTrigger: (change) => change.id.startsWith(prefix),
      processBatch,
    };
  }

  return TRANSFER_KINDS.flatMap((kind) => [
    createLoop(kind, 'waiting'),
    createLoop(kind, 'failed'),
  ]);
}
