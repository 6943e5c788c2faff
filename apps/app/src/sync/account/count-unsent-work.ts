import type { Store } from '../../data/store/store';
import { countUploads } from '../files/upload-queue';
import { countUnsentRecords } from '../records/unsent-records';

/** Counts the records and files that the server has not confirmed. */
export async function countUnsentWork(store: Store): Promise<number> {
  const { waitingCount, failedCount } = await countUploads(store);
  return (await countUnsentRecords(store)) + waitingCount + failedCount;
}
