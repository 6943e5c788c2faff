import { type } from '../arktype';
import { instant, longText, optionalPlainDate, recordId } from './field-types';
import type { RecordDefinition, StoredRecord } from './record-definition';

export const photoFields = type({
  projectId: recordId,
  fileId: recordId,
  thumbnailFileId: recordId,
  /** Pixel size of the upright image. */
  width: 'number.integer > 0',
  height: 'number.integer > 0',
  markupJson: 'string <= 500000',
  caption: longText,
  tag: "'progress' | 'defect'",
  fixedAt: optionalPlainDate,
  takenAt: instant,
});

export const PHOTO_SNAPSHOT_FIELDS = [
  'fileId',
  'thumbnailFileId',
  'width',
  'height',
  'markupJson',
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
  // Markup coordinates are relative to the image, which a crop replaces.
  groups: { image: ['fileId', 'thumbnailFileId', 'width', 'height', 'markupJson'] },
};
