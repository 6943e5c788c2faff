import type { PhotoStatus } from '@craftsman/domain/photos/photo-status';
import {
  PHOTO_SNAPSHOT_FIELDS,
  type Photo,
  type PhotoFields,
  type PhotoSnapshot,
} from '@craftsman/domain/records/photo';
import { pickFields } from '@craftsman/domain/records/pick-fields';
import type { EncodedImage } from '../../platform/encoded-image';
import { saveFile } from '../files/file-content';
import type { Edit } from '../store/create-autosaver';
import { invertKeyPart } from '../store/index-keys';
import type { Store, StoreReader } from '../store/store';

export interface PhotoFilter {
  projectId: string;
  status: PhotoStatus | 'all';
}

export interface PhotoImages {
  image: EncodedImage;
  thumbnail: EncodedImage;
}

type PhotoImageFields = Pick<PhotoFields, 'fileId' | 'thumbnailFileId' | 'width' | 'height'>;

/** The newest photo comes first. */
export function listPhotos(
  store: StoreReader,
  { projectId, status }: PhotoFilter,
  limit: number,
): Promise<Photo[]> {
  return status === 'all'
    ? store.list('photos', 'byProject', { prefix: [projectId], limit })
    : store.list('photos', 'byStatus', { prefix: [projectId, status], limit });
}

/** Keeps the order of `photoIds`, and skips photos that are missing or deleted. */
export async function findPhotos(store: StoreReader, photoIds: string[]): Promise<Photo[]> {
  const photos = await store.getMany('photos', photoIds);
  return photoIds.flatMap((id) => photos.get(id) ?? []).filter((photo) => !photo.deleted);
}

export async function loadPhotoSnapshots(
  store: StoreReader,
  photoIds: string[],
): Promise<PhotoSnapshot[]> {
  const photos = await findPhotos(store, photoIds);
  return photos.map((photo) => pickFields(photo, PHOTO_SNAPSHOT_FIELDS));
}

export async function findAdjacentPhotoIds(
  store: StoreReader,
  { id, projectId, takenAt }: Pick<Photo, 'id' | 'projectId' | 'takenAt'>,
): Promise<{ previousId?: string; nextId?: string }> {
  const countUpToPhoto = await store.count('photos', 'byProject', {
    prefix: [projectId],
    to: invertKeyPart(takenAt),
  });
  const photos = await listPhotos(store, { projectId, status: 'all' }, countUpToPhoto + 1);
  const index = photos.findIndex((photo) => photo.id === id);
  return { previousId: photos[index - 1]?.id, nextId: photos[index + 1]?.id };
}

export async function savePhotoImages(
  store: Store,
  projectId: string,
  { image, thumbnail }: PhotoImages,
): Promise<PhotoImageFields> {
  const fileFields = { projectId, name: 'photo.jpg', mime: 'image/jpeg' } as const;
  const [file, thumbnailFile] = await Promise.all([
    saveFile(store, { ...fileFields, purpose: 'photo', bytes: image.bytes }),
    saveFile(store, { ...fileFields, purpose: 'thumbnail', bytes: thumbnail.bytes }),
  ]);
  return {
    fileId: file.id,
    thumbnailFileId: thumbnailFile.id,
    width: image.width,
    height: image.height,
  };
}

export async function createPhoto(
  store: Store,
  images: PhotoImages,
  fields: Pick<PhotoFields, 'projectId' | 'takenAt'> & Partial<PhotoFields>,
): Promise<Photo> {
  const imageFields = await savePhotoImages(store, fields.projectId, images);
  return store.insert('photos', {
    markupJson: '[]',
    caption: '',
    tag: 'progress',
    fixedAt: null,
    ...fields,
    ...imageFields,
  });
}

export function updatePhoto(
  store: Store,
  id: string,
  changes: Partial<PhotoFields> | Edit<Photo>,
): Promise<Photo> {
  return store.update('photos', id, changes);
}
