import type { Store } from '../store/store';
import { modifyRows, queryRows } from '../store/table-access';

/** A `download` is needed by a screen now. A `prefetch` is downloaded for later offline use. */
export type TransferKind = 'upload' | 'download' | 'prefetch';

/** A durable set of file ids in the device state. */
type QueueName = `${TransferKind}/${'waiting' | 'failed'}`;

export interface QueueEntry {
  fileId: string;
  /** The server's reason for refusing the last attempt. */
  message?: string;
}

export function getQueuePrefix(queue: QueueName): string {
  return `fileTransfer/${queue}/`;
}

export function enqueueFiles(
  store: Store,
  queue: QueueName,
  fileIds: string[],
  message?: string,
): Promise<void> {
  const prefix = getQueuePrefix(queue);
  const keys = fileIds.map((fileId) => prefix + fileId);
  return modifyRows(store.database.local, keys, (row, key) => {
    const json = JSON.stringify({ fileId: key.slice(prefix.length), message } satisfies QueueEntry);
    return row?.json === json ? undefined : { id: key, recordType: 'local', json };
  });
}

export function dequeueFiles(store: Store, queue: QueueName, fileIds: string[]): Promise<void> {
  const keys = fileIds.map((fileId) => getQueuePrefix(queue) + fileId);
  return modifyRows(store.database.local, keys, (row) => (row ? null : undefined));
}

/** Pages through the local keys `<prefix><file id>`, starting after `afterId`. */
export async function listFileIds(
  store: Store,
  prefix: string,
  afterId: string,
  limit: number,
): Promise<string[]> {
  const bounds = { $gt: prefix + afterId, $lte: `${prefix}~` };
  const rows = await queryRows(store.database.local, { field: 'id', bounds, limit });
  return rows.map((row) => row.id.slice(prefix.length));
}
