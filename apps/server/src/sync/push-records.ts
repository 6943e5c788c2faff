import { isDeepStrictEqual } from 'node:util';
import type { IncomingVersion } from '@craftsman/domain/merge/detect-concurrency';
import { mergeBatch, type MergedBatch } from '@craftsman/domain/merge/merge-batch';
import type { CollectionName } from '@craftsman/domain/records/collections';
import { validateRecord } from '@craftsman/domain/records/validate-record';
import { createFailure, createSuccess, type Result } from '@craftsman/domain/result';
import {
  isRecordTooLarge,
  MAX_RECORD_LENGTH,
  type PushResult,
} from '@craftsman/domain/services/sync-transport';
import type pg from 'pg';
import type { ServerDependencies } from '../server-dependencies';
import { checkStorageQuota } from '../storage-quota';
import { CHANGE_CHANNEL, serializeChange } from './change-feed';
import { createNextMark, getMarkTime } from './commit-marks';
import { createRecordSerializer, type RecordSerializer } from './create-record-serializer';
import { openRecordTable } from './record-table';
import { runTransaction } from './run-transaction';
import { getAccountRow, loadResponseHead, serializeResponse } from './sync-response';
import type { PushBody } from './sync-schemas';

type ValidatedRow = Result<IncomingVersion<CollectionName>>;
type Batch = MergedBatch<CollectionName>;

interface LockedAccount {
  revision: number;
  mark: string;
  recordBytes: number;
}

interface Commit {
  accountId: string;
  collection: CollectionName;
  mark: string;
  /** By how much the commit's records have grown. */
  growthBytes: number;
}

function validateRow(
  collection: CollectionName,
  { record, replacedValues }: PushBody['rows'][number],
  serializeRecord: RecordSerializer,
): ValidatedRow {
  const result = validateRecord(collection, record);
  if (!result.ok) return result;
  // The limit counts unescaped characters, so the stored text gives only an upper bound.
  if (serializeRecord(result.value).length > MAX_RECORD_LENGTH && isRecordTooLarge(record)) {
    return createFailure('recordTooLarge');
  }
  return createSuccess({ record: result.value, replacedValues });
}

function getResult(row: ValidatedRow, { versions }: Batch): PushResult<CollectionName> {
  if (!row.ok) return { status: 'rejected', problems: row.problems.slice(0, 1) };
  const pushedRecord = row.value.record;
  const record = versions.get(pushedRecord.id)?.record ?? pushedRecord;
  return isDeepStrictEqual(record, pushedRecord)
    ? { status: 'taken' }
    : { status: 'merged', record };
}

/** The lock orders an account's commits, so no revision becomes visible before a lower one. */
async function lockAccount(client: pg.PoolClient, accountId: string): Promise<LockedAccount> {
  const { rows } = await client.query<LockedAccount>({
    name: 'lock-account',
    text: `select sync_revision::float8 as revision, sync_mark as mark,
      record_bytes::float8 as "recordBytes"
      from accounts where id = $1 for no key update`,
    values: [accountId],
  });
  return getAccountRow(rows);
}

async function writeCommit(
  client: pg.PoolClient,
  { accountId, collection, mark, growthBytes }: Commit,
  { changedVersions, conflicts }: Batch,
): Promise<void> {
  const timeMs = getMarkTime(mark);
  await client.query({
    name: 'write-commit',
    text: `
      with commit as (
        insert into commits (account_id, mark) values ($1, $2)
      ), history as (
        insert into conflicts (account_id, time_ms, id, data)
        select $1, $4, * from rows from (unnest($5::uuid[]), json_array_elements($6))
        on conflict do nothing
        returning octet_length(data::text) as size_bytes
      ), account as (
        update accounts set sync_mark = $2, sync_revision = sync_revision + $3,
          record_bytes = record_bytes + $9 + (select coalesce(sum(size_bytes), 0) from history)
        where id = $1
      )
      select pg_notify($7, $8)`,
    values: [
      accountId,
      mark,
      changedVersions.length,
      timeMs,
      conflicts.map(({ id }) => id),
      JSON.stringify(conflicts.map((conflict) => ({ ...conflict, timeMs }))),
      CHANGE_CHANNEL,
      serializeChange({ accountId, collection }),
      growthBytes,
    ],
  });
}

/** Merges the valid rows in one transaction. Returns the JSON text of a `SyncResponse<PushResult[]>`. */
export function pushRecords(
  { pool, settings }: ServerDependencies,
  accountId: string,
  collection: CollectionName,
  request: PushBody,
): Promise<string> {
  const serializeRecord = createRecordSerializer();
  const rows = request.rows.map((row) => validateRow(collection, row, serializeRecord));
  const validRows = rows.flatMap((row) => (row.ok ? [row.value] : []));

  return runTransaction(pool, async (client) => {
    const account = await lockAccount(client, accountId);
    let head = await loadResponseHead(client, accountId, request.mark);
    if (!head.isMarkKnown) return serializeResponse(head, 'null');
    // Files are not counted here, so that photos cannot prevent invoices from syncing.
    checkStorageQuota(settings, account.recordBytes);

    const mark = createNextMark(account.mark);
    const sender = {
      deviceId: request.deviceId,
      timeMs: getMarkTime(mark),
      restoredAfterMs: request.lostMark === null ? null : getMarkTime(request.lostMark),
    };
    const table = openRecordTable(client, accountId, collection, serializeRecord);
    const batch = await mergeBatch(collection, validRows, sender, table);

    const hasConflicts = batch.conflicts.length > 0;
    if (batch.changedVersions.length > 0 || hasConflicts) {
      const growthBytes = await table.writeVersions(batch.changedVersions, account.revision);
      await writeCommit(client, { accountId, collection, mark, growthBytes }, batch);
      head = hasConflicts
        ? await loadResponseHead(client, accountId, request.mark ?? account.mark)
        : { ...head, mark };
    }
    return serializeResponse(head, JSON.stringify(rows.map((row) => getResult(row, batch))));
  });
}
