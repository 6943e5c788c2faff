import { type } from '../arktype';
import { instant } from '../records/field-types';
import { createFailure, createSuccess, type Result } from '../result';

export const BACKUP_FORMAT = 'craftsman-backup';
/** Increment this when an older app could no longer restore a backup without loss. */
export const BACKUP_VERSION = 1;

const manifestHeader = type({ format: type.unit(BACKUP_FORMAT), version: 'number.integer >= 1' });
const manifest = manifestHeader.merge({
  createdAt: instant,
  /** By collection name. Deleted records count too. */
  recordCounts: { '[string]': 'number.integer >= 0' },
  fileCount: 'number.integer >= 0',
  /** Files that have a record, but whose content was not on the device. */
  missingFileCount: 'number.integer >= 0',
});

export type BackupManifest = typeof manifest.infer;

export function validateManifest(value: unknown): Result<BackupManifest> {
  if (!manifestHeader.allows(value)) return createFailure('backupDamaged');
  if (value.version > BACKUP_VERSION) return createFailure('backupTooNew');
  return manifest.allows(value) ? createSuccess(value) : createFailure('backupDamaged');
}
