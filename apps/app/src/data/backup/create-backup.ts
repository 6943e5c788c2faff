import type { BackupManifest } from '@craftsman/domain/backup/manifest';
import type { FileAsset } from '@craftsman/domain/records/file-asset';
import { getLocalInstant } from '@craftsman/domain/time/plain-date';
import { requestFileContent } from '../files/file-content';
import type { Store } from '../store/store';
import { recordBackup } from './backup-status';

const PAGE_SIZE = 500;

/** Requests missing content from the server, so that the next backup is complete. */
async function readAvailableContent(
  store: Store,
  file: FileAsset,
): Promise<Uint8Array | undefined> {
  const bytes = await store.blobs.read(file.id);
  if (!bytes && !file.deleted) await requestFileContent(store, [file.id]);
  return bytes;
}

export async function listBackupFileIds(store: Store): Promise<string[]> {
  const fileIds: string[] = [];
  for await (const files of store.scan('files', PAGE_SIZE)) {
    fileIds.push(...files.filter((file) => !file.deleted).map((file) => file.id));
  }
  return fileIds;
}

/** Streams a backup to `saveChunks`, and notes its time once that has succeeded. */
export async function createBackup(
  store: Store,
  saveChunks: (chunks: AsyncIterable<Uint8Array>) => Promise<void>,
  onProgress: (fraction: number) => void,
): Promise<BackupManifest> {
  const { writeBackup } = await import('@craftsman/paperwork/backup/backup-archive');
  const { chunks, manifest } = writeBackup(
    {
      scanRecords: (collection) => store.scan(collection, PAGE_SIZE),
      readFile: (file) => readAvailableContent(store, file),
    },
    getLocalInstant(store.getTime()),
    onProgress,
  );
  await saveChunks(chunks);
  await recordBackup(store, manifest.createdAt);
  return manifest;
}
