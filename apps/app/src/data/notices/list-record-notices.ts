import type { StoreReader } from '../store/store';
import { findCopyNotice } from './conflict-copies';
import { listNotices, type Notice } from './notices';

/** Lists the notices of the record with `recordId`, or all notices if it is `null`. */
export async function listRecordNotices(
  store: StoreReader,
  recordId: string | null,
): Promise<Notice[]> {
  if (recordId === null) return listNotices(store);
  const [notices, copyNotice] = await Promise.all([
    listNotices(store, recordId),
    findCopyNotice(store, recordId),
  ]);
  const isMissing = copyNotice !== null && !notices.some(({ id }) => id === copyNotice.id);
  return isMissing ? [copyNotice, ...notices] : notices;
}
