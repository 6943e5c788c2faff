import type { PhotoFields } from '../records/photo';

export const PHOTO_STATUSES = ['progress', 'defect', 'fixed'] as const;

export type PhotoStatus = (typeof PHOTO_STATUSES)[number];

export function getPhotoStatus({
  tag,
  fixedAt,
}: Pick<PhotoFields, 'tag' | 'fixedAt'>): PhotoStatus {
  return tag === 'defect' && fixedAt !== null ? 'fixed' : tag;
}
