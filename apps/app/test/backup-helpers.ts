import { buffer } from 'node:stream/consumers';
import { parseLastInvoiceNumber } from '@craftsman/domain/backup/last-invoice-number';
import { COLLECTION_NAMES } from '@craftsman/domain/records/collections';
import { unwrapResult } from '@craftsman/domain/result';
import { createSourceFile } from '@craftsman/paperwork/test/import-files';
import { createBackup } from '../src/data/backup/create-backup';
import { inspectBackup } from '../src/data/backup/inspect-backup';
import { restoreBackup } from '../src/data/backup/restore-backup';
import type { Store } from '../src/data/store/store';

function ignoreProgress() {}

export async function createBackupBytes(store: Store) {
  let bytes = Buffer.alloc(0);
  await createBackup(store, async (chunks) => void (bytes = await buffer(chunks)), ignoreProgress);
  return bytes;
}

export async function restoreBackupBytes(store: Store, bytes: Uint8Array, lastNumber?: string) {
  const backup = await inspectBackup(store, createSourceFile(bytes), ignoreProgress);
  const lastInvoice = parseLastInvoiceNumber(
    lastNumber ?? backup.lastInvoiceNumber,
    backup.invoicePrefixes,
  );
  await restoreBackup(store, backup, unwrapResult(lastInvoice), ignoreProgress);
}

/** Returns every record, and every file's content as Base64, by id. */
export async function dumpStore(store: Store) {
  const dump = { records: {}, contents: {} };
  for (const collection of COLLECTION_NAMES) {
    for await (const records of store.scan(collection, 500)) {
      for (const record of records) {
        dump.records[record.id] = record;
        const bytes = await store.blobs.read(record.id);
        if (bytes) dump.contents[record.id] = Buffer.from(bytes).toString('base64');
      }
    }
  }
  return dump;
}
