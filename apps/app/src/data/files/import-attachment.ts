import type { FileAsset, FileMime } from '@craftsman/domain/records/file-asset';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import { inspectPdf } from '../../platform/pdf/pdf-host';
import type { PickedFile } from '../../platform/picked-file';
import type { Store } from '../store/store';
import { saveAttachment } from './attachments';
import { checkFileSize } from './file-content';
import { importImage } from './import-image';

/** A PDF's header may follow other bytes, within this length. */
const HEADER_SIZE_BYTES = 1024;
const PROBE_ENCODING = { mime: 'image/jpeg', maxSize: 16 } as const;
/** For formats such as HEIC or SVG. Nearly the largest canvas that iOS allows. */
const CONVERSION_ENCODING = { mime: 'image/jpeg', maxSize: 4000, quality: 0.9 } as const;

export async function detectMime(file: PickedFile): Promise<FileMime | null> {
  const header = String.fromCharCode(...(await file.readBytes(0, HEADER_SIZE_BYTES)));
  if (header.startsWith('\x89PNG')) return 'image/png';
  if (header.startsWith('\xff\xd8\xff')) return 'image/jpeg';
  return header.includes('%PDF-') || /\.pdf$/i.test(file.name) ? 'application/pdf' : null;
}

/** Rejects with a problem that names the file if it is too large, empty, damaged or protected. */
export async function readPickedPdf(file: PickedFile): Promise<Uint8Array> {
  checkFileSize(file.name, file.sizeBytes);
  const bytes = await file.readBytes();
  const condition = await inspectPdf(bytes);
  const params = { name: file.name };
  if (condition === 'protected') throw new ProblemError(createProblem('protectedPdf', { params }));
  if (condition === 'damaged') throw new ProblemError(createProblem('damagedPdf', { params }));
  return bytes;
}

async function readContent(file: PickedFile): Promise<{ mime: FileMime; bytes: Uint8Array }> {
  const mime = await detectMime(file);
  if (mime === 'application/pdf') return { mime, bytes: await readPickedPdf(file) };
  if (mime === null) {
    const { bytes } = await importImage(file, CONVERSION_ENCODING);
    return { mime: CONVERSION_ENCODING.mime, bytes };
  }
  // A scanned plan keeps all its pixels, so the image is decoded only to verify it.
  await importImage(file, PROBE_ENCODING);
  return { mime, bytes: await file.readBytes() };
}

/** A file above the size limit is refused before any of it is read. */
export async function importAttachment(
  store: Store,
  projectId: string,
  file: PickedFile,
): Promise<FileAsset> {
  checkFileSize(file.name, file.sizeBytes);
  return saveAttachment(store, projectId, { name: file.name, ...(await readContent(file)) });
}
