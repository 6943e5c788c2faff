import { type } from '../arktype';
import { instant, optionalPlainDate, recordId, shortText } from './field-types';
import type { RecordDefinition, StoredRecord } from './record-definition';

const photoFields = type({
  projectId: recordId,
  fileId: recordId,
  thumbnailFileId: recordId,
  /** Pixel size of the upright image. */
  width: 'number.integer > 0',
  height: 'number.integer > 0',
  markupJson: 'string <= 500000',
  caption: shortText,
  tag: "'progress' | 'defect'",
  fixedAt: optionalPlainDate,
  takenAt: instant,
});

/** These change together: markup coordinates are relative to the image, which a crop replaces. */
export const PHOTO_IMAGE_FIELDS = [
  'fileId',
  'thumbnailFileId',
  'width',
  'height',
  'markupJson',
] as const;
export const PHOTO_SNAPSHOT_FIELDS = [
  ...PHOTO_IMAGE_FIELDS,
  'caption',
  'tag',
  'fixedAt',
  'takenAt',
] as const;

/** What is shown of a photo. A signed report keeps this copy, since the photo stays editable. */
export const photoSnapshot = photoFields.pick(...PHOTO_SNAPSHOT_FIELDS);

export type PhotoSnapshot = typeof photoSnapshot.infer;
export type PhotoFields = typeof photoFields.infer;
export type Photo = StoredRecord<PhotoFields>;

export const photoDefinition: RecordDefinition<PhotoFields> = {
  fields: photoFields,
  groups: { image: PHOTO_IMAGE_FIELDS },
};
