import { MAX_FILE_SIZE_BYTES } from '@craftsman/domain/records/file-asset';
import { createProblem } from '@craftsman/domain/result';
import type { Database } from '../db/tables';
import { RequestError } from '../http/request-error';
import type { Settings } from '../settings';
import { checkStorageQuota } from '../storage-quota';
import type { FileKey } from './file-paths';

export function checkUploadSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES)
    throw new RequestError(413, createProblem('requestTooLarge'));
}

/** Counts files and records. A repeated upload does not count twice. */
export async function checkUploadQuota(
  database: Database,
  settings: Settings,
  { accountId, fileId }: FileKey,
  sizeBytes: number,
): Promise<void> {
  if (settings.STORAGE_QUOTA_MB === undefined) return;
  const { fileBytes } = await database
    .selectFrom('file_sizes')
    .select(({ fn }) => fn.sum('size_bytes').as('fileBytes'))
    .where('account_id', '=', accountId)
    .where('file_id', '!=', fileId)
    .executeTakeFirstOrThrow();
  const { record_bytes: recordBytes } = await database
    .selectFrom('accounts')
    .select('record_bytes')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  checkStorageQuota(settings, Number(fileBytes) + Number(recordBytes) + sizeBytes);
}
