import {
  MAX_FILE_SIZE_BYTES,
  MAX_FILE_SIZE_MB,
  type FileAsset,
  type FileAssetFields,
} from '@craftsman/domain/records/file-asset';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import type { Store, StoreReader } from '../store/store';
import { enqueueFiles, type TransferKind } from './transfer-queues';

export type NewFile = Omit<FileAssetFields, 'sizeBytes'> & { bytes: Uint8Array };

/** A local key with this prefix exists per content on the device, which lets queries observe it. */
export const CONTENT_KEY_PREFIX = 'fileContent/';

/** Throws a `ProblemError` if a file of `sizeBytes` is empty or above the limit. */
export function checkFileSize(name: string, sizeBytes: number): void {
  if (sizeBytes === 0) throw new ProblemError(createProblem('emptyFile', { params: { name } }));
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ProblemError(
      createProblem('fileTooLarge', { params: { name, max: MAX_FILE_SIZE_MB } }),
    );
  }
}

export async function writeDownloadedContent(
  store: Store,
  fileId: string,
  bytes: Uint8Array,
): Promise<void> {
  await store.blobs.write(fileId, bytes);
  await store.setLocal(CONTENT_KEY_PREFIX + fileId, true);
}

/** Stores content that originates on this device, such as a new photo or a file from a backup. */
export async function writeFileContent(
  store: Store,
  fileId: string,
  bytes: Uint8Array,
): Promise<void> {
  await store.blobs.write(fileId, bytes);
  // The upload is also queued without an account, since the store may join one later.
  await enqueueFiles(store, 'upload/waiting', [fileId]);
  await store.setLocal(CONTENT_KEY_PREFIX + fileId, true);
}

/** Writes the content before the record, so a crash cannot leave a record without content. */
export async function saveFile(store: Store, { bytes, ...fields }: NewFile): Promise<FileAsset> {
  checkFileSize(fields.name, bytes.length);
  const fileId = store.createId();
  await writeFileContent(store, fileId, bytes);
  return store.insert('files', { ...fields, sizeBytes: bytes.length }, fileId);
}

export async function hasFileContent(store: StoreReader, fileId: string): Promise<boolean> {
  return (await store.getLocal(CONTENT_KEY_PREFIX + fileId)) !== undefined;
}

/** Returns the file's metadata, or `null` until both metadata and content are on this device. */
export async function findAvailableFile(
  store: StoreReader,
  fileId: string | null,
): Promise<FileAsset | null> {
  if (fileId === null) return null;
  const [file, hasContent] = await Promise.all([
    store.get('files', fileId),
    hasFileContent(store, fileId),
  ]);
  return file && hasContent ? file : null;
}

/** Returns those of `fileIds` whose content is not on this device. */
export async function listMissingContent(store: StoreReader, fileIds: string[]): Promise<string[]> {
  const availability = await Promise.all(fileIds.map((fileId) => hasFileContent(store, fileId)));
  return fileIds.filter((fileId, index) => !availability[index]);
}

/** Queues the download of any content of `fileIds` that is not on this device. */
export async function requestFileContent(
  store: Store,
  fileIds: string[],
  kind: Exclude<TransferKind, 'upload'> = 'download',
): Promise<void> {
  await enqueueFiles(store, `${kind}/waiting`, await listMissingContent(store, fileIds));
}

/** If the content is not on this device, requests it and rejects with the problem `fileNotDownloaded`. */
export async function readFileContent(store: Store, fileId: string): Promise<Uint8Array> {
  const bytes = await store.blobs.read(fileId);
  if (bytes) return bytes;
  await requestFileContent(store, [fileId]);
  throw new ProblemError(createProblem('fileNotDownloaded'));
}
