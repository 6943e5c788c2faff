import { createProblem } from '@craftsman/domain/result';
import { RequestError } from './http/request-error';
import type { Settings } from './settings';

/** Throws a `RequestError` with status 507 if `usedBytes` exceeds `STORAGE_QUOTA_MB`. */
export function checkStorageQuota({ STORAGE_QUOTA_MB: max }: Settings, usedBytes: number): void {
  if (max !== undefined && usedBytes > max * 1024 * 1024) {
    throw new RequestError(507, createProblem('quotaExceeded', { params: { max } }));
  }
}
