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

export type PhotoFields = typeof photoFields.infer;
export type Photo = StoredRecord<PhotoFields>;

export const photoDefinition: RecordDefinition<PhotoFields> = {
  fields: photoFields,
  groups: { image: ['fileId', 'thumbnailFileId', 'width', 'height'] },
};
