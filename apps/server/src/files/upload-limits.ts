import { MAX_FILE_SIZE_BYTES } from '@craftsman/domain/records/file-asset';
import { createProblem } from '@craftsman/domain/result';
import type { Database } from '../db/tables';
import { RequestError } from '../http/request-error';
import type { Settings } from '../settings';
import type { FileKey } from './file-paths';

export function checkUploadSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES)
    throw new RequestError(413, createProblem('requestTooLarge'));
}

/** A repeated upload does not count twice. */
export async function checkQuota(
  database: Database,
  { STORAGE_QUOTA_MB }: Settings,
  { accountId, fileId }: FileKey,
  sizeBytes: number,
): Promise<void> {
  if (STORAGE_QUOTA_MB === undefined) return;
  const { usedBytes } = await database
    .selectFrom('file_sizes')
    .select(({ fn }) => fn.sum('size_bytes').as('usedBytes'))
    .where('account_id', '=', accountId)
    .where('file_id', '!=', fileId)
    .executeTakeFirstOrThrow();
  if (Number(usedBytes) + sizeBytes > STORAGE_QUOTA_MB * 1024 * 1024) {
    throw new RequestError(
      507,
      createProblem('quotaExceeded', { params: { max: STORAGE_QUOTA_MB } }),
    );
  }
}
