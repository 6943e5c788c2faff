import { getCaptureTime } from '@craftsman/domain/photos/capture-time';
import { clipRectangle, type Rectangle } from '@craftsman/domain/photos/geometry';
import { cropMarkup, parseMarkup, serializeMarkup } from '@craftsman/domain/photos/markup';
import type { Photo } from '@craftsman/domain/records/photo';
import { encodeImage } from '../../platform/encode-image';
import type { PickedFile } from '../../platform/picked-file';
import { readExifDateTime } from '../../platform/read-exif-date-time';
import { importImage } from '../files/import-image';
import type { Store } from '../store/store';
import { createPhoto, savePhotoImages, updatePhoto } from './photos';

/** A PDF embeds these bytes unchanged, so `targetBytes` keeps a report of 30 photos under 10 MB. */
const IMAGE_ENCODING = {
  mime: 'image/jpeg',
  maxSize: 1600,
  quality: 0.8,
  targetBytes: 310_000,
} as const;
const THUMBNAIL_ENCODING = { mime: 'image/jpeg', maxSize: 400, quality: 0.7 } as const;

export async function importPhoto(
  store: Store,
  projectId: string,
  file: PickedFile,
): Promise<Photo> {
  const image = await importImage(file, IMAGE_ENCODING);
  const thumbnail = await importImage(file, THUMBNAIL_ENCODING);
  const takenAt = getCaptureTime(await readExifDateTime(file), store.getTime());
  return createPhoto(store, { image, thumbnail }, { projectId, takenAt });
}

/** Stores the cropped image as new files. `imageUri` locates the content of `photo.fileId`. */
export async function cropPhoto(
  store: Store,
  photo: Photo,
  imageUri: string,
  selection: Rectangle,
): Promise<Photo> {
  const crop = clipRectangle(selection, photo);
  const imageFields = await savePhotoImages(store, photo.projectId, {
    image: await encodeImage(imageUri, { ...IMAGE_ENCODING, crop }),
    thumbnail: await encodeImage(imageUri, { ...THUMBNAIL_ENCODING, crop }),
  });
  return updatePhoto(store, photo.id, {
    ...imageFields,
    markupJson: serializeMarkup(cropMarkup(parseMarkup(photo.markupJson), photo, crop)),
  });
}
