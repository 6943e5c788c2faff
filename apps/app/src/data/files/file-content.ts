import {
  MAX_FILE_SIZE_BYTES,
  MAX_FILE_SIZE_MB,
  type FileAsset,
  type FileAssetFields,
} from '@craftsman/domain/records/file-asset';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import type { Store, StoreReader } from '../store/store';

export type NewFile = Omit<FileAssetFields, 'sizeBytes'> & { bytes: Uint8Array };

/** This local key exists while the content is on the device, which lets queries observe it. */
function getContentKey(fileId: string): string {
  return `fileContent/${fileId}`;
}

/** Throws a `ProblemError` if a file of `sizeBytes` is empty or above the limit. */
export function checkFileSize(name: string, sizeBytes: number): void {
  if (sizeBytes === 0) throw new ProblemError(createProblem('emptyFile', { params: { name } }));
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ProblemError(
      createProblem('fileTooLarge', { params: { name, max: MAX_FILE_SIZE_MB } }),
    );
  }
}

/** Stores content that originates on this device, such as a new photo or a file from a backup. */
export async function writeFileContent(
  store: Store,
  fileId: string,
  bytes: Uint8Array,
): Promise<void> {
  await store.blobs.write(fileId, bytes);
  await store.setLocal(getContentKey(fileId), true);
}

/** Writes the content before the record, so a crash cannot leave a record without content. */
export async function saveFile(store: Store, { bytes, ...fields }: NewFile): Promise<FileAsset> {
  checkFileSize(fields.name, bytes.length);
  const fileId = store.createId();
  await writeFileContent(store, fileId, bytes);
  return store.insert('files', { ...fields, sizeBytes: bytes.length }, fileId);
}

export async function hasFileContent(store: StoreReader, fileId: string): Promise<boolean> {
  return (await store.getLocal(getContentKey(fileId))) !== undefined;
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

/** Rejects with the problem `fileNotDownloaded` if the content is not on this device. */
export async function readFileContent(store: Store, fileId: string): Promise<Uint8Array> {
  const bytes = await store.blobs.read(fileId);
  if (!bytes) throw new ProblemError(createProblem('fileNotDownloaded'));
  return bytes;
}
