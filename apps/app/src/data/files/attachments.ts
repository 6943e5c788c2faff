import { MAX_SHORT_TEXT_LENGTH } from '@craftsman/domain/records/field-types';
import {
  FILE_EXTENSIONS,
  type FileAsset,
  type FileMime,
} from '@craftsman/domain/records/file-asset';
import type { OutgoingFile } from '../../platform/outgoing-file';
import type { Store, StoreReader } from '../store/store';
import { readFileContent, saveFile } from './file-content';

export function listAttachments(
  store: StoreReader,
  projectId: string,
  limit: number,
): Promise<FileAsset[]> {
  return store.list('files', 'byProject', { prefix: [projectId], limit });
}

/** The stored name has no extension, so renaming cannot make it disagree with the content. */
export function saveAttachment(
  store: Store,
  projectId: string,
  { name, mime, bytes }: OutgoingFile & { mime: FileMime },
): Promise<FileAsset> {
  const baseName = name.replace(/(.)\.[a-z]{3,4}$/i, '$1').slice(0, MAX_SHORT_TEXT_LENGTH);
  return saveFile(store, { purpose: 'attachment', projectId, name: baseName, mime, bytes });
}

export async function readAttachment(
  store: Store,
  { id, name, mime }: FileAsset,
): Promise<OutgoingFile> {
  const extension = `.${FILE_EXTENSIONS[mime]}`;
  const fileName = name.toLowerCase().endsWith(extension) ? name : name + extension;
  return { name: fileName, mime, bytes: await readFileContent(store, id) };
}

export async function renameAttachment(store: Store, fileId: string, name: string): Promise<void> {
  await store.update('files', fileId, { name });
}
