import { type } from '../arktype';
import { optionalRecordId, shortText } from './field-types';
import type { RecordDefinition, StoredRecord } from './record-definition';

export const MAX_FILE_SIZE_MB = 50;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

/** The metadata of immutable content, which is stored under the same id. */
const fileAssetFields = type({
  /** An `attachment` is a plan or another file that the user added to a project. */
  purpose: "'attachment' | 'photo' | 'thumbnail' | 'signature' | 'logo' | 'receipt'",
  projectId: optionalRecordId,
  name: shortText,
  /** A blob URL has the app's origin, so no type that can contain a script is allowed. */
  mime: "'application/pdf' | 'image/jpeg' | 'image/png'",
  sizeBytes: type('number.integer > 0').atMost(MAX_FILE_SIZE_BYTES),
});

export type FileAssetFields = typeof fileAssetFields.infer;
export type FileAsset = StoredRecord<FileAssetFields>;
export type FileMime = FileAsset['mime'];

export const fileAssetDefinition: RecordDefinition<FileAssetFields> = {
  fields: fileAssetFields,
  groups: {},
};

export const FILE_EXTENSIONS: Record<FileMime, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};
