import type { FileAsset } from '@craftsman/domain/records/file-asset';
import type { PickedFile } from '../../platform/picked-file';
import { checkFileSize, saveFile } from '../files/file-content';
import { detectMime, readPickedPdf } from '../files/import-attachment';
import { importImage } from '../files/import-image';
import type { Store } from '../store/store';

/** Keeps the small print of a long till receipt legible. */
const PHOTO_ENCODING = { mime: 'image/jpeg', maxSize: 2400, quality: 0.8 } as const;

/** Stores a PDF as it is, and any image as an upright JPEG. */
export async function importReceipt(store: Store, file: PickedFile): Promise<FileAsset> {
  checkFileSize(file.name, file.sizeBytes);
  const fields = { purpose: 'receipt', projectId: null, name: file.name } as const;
  const mime = await detectMime(file);
  if (mime === 'application/pdf')
    return saveFile(store, { ...fields, mime, bytes: await readPickedPdf(file) });
  const { bytes } = await importImage(file, PHOTO_ENCODING);
  return saveFile(store, { ...fields, mime: PHOTO_ENCODING.mime, bytes });
}
