import {
  listReplacedValues,
  type IncomingVersion,
} from '@craftsman/domain/merge/detect-concurrency';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
} from '@craftsman/domain/records/collections';
import { createProblem, type Problem } from '@craftsman/domain/result';
import { isRecordTooLarge } from '@craftsman/domain/services/sync-transport';
import isDeepEqual from 'fast-deep-equal';
import { dismissNotices, listRejections, saveNotices } from '../../data/notices/notices';
import { convertToRow, parseRows, type Row } from '../../data/store/rows';
import { queueRepairs } from './repair-records';
import type { RowChange } from './replicate-table';
import { sendRequest, type SyncSession } from './sync-session';

/** Keeps a request within its timeout on a slow mobile connection. A longer record is sent alone. */
const TARGET_REQUEST_LENGTH = 400_000;

type Version = IncomingVersion<CollectionName>;
type AnyRecord = RecordOf<CollectionName>;

function splitIntoRequests(versions: Version[]): Version[][] {
  const requests: Version[][] = [];
  let requestLength = Infinity;
  for (const version of versions) {
    const { length } = JSON.stringify(version);
    if (requestLength + length > TARGET_REQUEST_LENGTH) {
      requests.push([]);
      requestLength = 0;
    }
    requests.at(-1)?.push(version);
    requestLength += length;
  }
  return requests;
}

function saveRejection(
  { store }: SyncSession,
  collection: CollectionName,
  { record, replacedValues }: Version,
  problems: Problem[],
): Promise<void> {
  const timeMs = store.getTime();
  return saveNotices(store, [
    {
      id: 'rejection',
      type: 'rejected',
      collection,
      lost: record,
      replacedValues,
      problems,
      timeMs,
    },
  ]);
}

/** Sends `versions`. A rejected one becomes a notice, and is missing from `acceptedIds`. */
export async function pushVersions(
  session: SyncSession,
  collection: CollectionName,
  versions: Version[],
): Promise<{ acceptedIds: string[]; mergedRecords: AnyRecord[] }> {
  const { transport, signal, cursor } = session;
  const sender = { deviceId: cursor.deviceId, lostMark: cursor.refill?.lostMark ?? null };
  const acceptedIds: string[] = [];
  const mergedRecords: AnyRecord[] = [];

  const oversized = versions.filter(({ record }) => isRecordTooLarge(record));
  for (const version of oversized) {
    await saveRejection(session, collection, version, [createProblem('recordTooLarge')]);
  }
  for (const rows of splitIntoRequests(
    versions.filter((version) => !oversized.includes(version)),
  )) {
    const results = await sendRequest(session, (mark) =>
      transport.push(collection, { ...sender, mark, rows }, signal),
    );
    for (const [index, row] of rows.entries()) {
      const result = results[index];
      if (result?.status === 'rejected')
        await saveRejection(session, collection, row, result.problems);
      else acceptedIds.push(row.record.id);
      if (result?.status === 'merged') mergedRecords.push(result.record);
    }
  }
  return { acceptedIds, mergedRecords };
}

async function pushCollectionChanges(
  session: SyncSession,
  collection: CollectionName,
  changes: RowChange[],
): Promise<Row[]> {
  const records = parseRows(
    collection,
    changes.map((change) => change.newDocumentState),
  );
  if (records.length === 0) return [];
  const previousRows = changes.flatMap((change) => change.assumedMasterState ?? []);
  const previousById = new Map(
    parseRows(collection, previousRows).map((record) => [record.id, record]),
  );
  const versions = records.map((record) => {
    const previous = previousById.get(record.id);
    return {
      record,
      replacedValues: previous ? listReplacedValues(collection, previous, record) : null,
    };
  });

  const { acceptedIds, mergedRecords } = await pushVersions(session, collection, versions);
  const correctedRejections = (await listRejections(session.store)).filter(
    ({ lost }) => acceptedIds.includes(lost.id) && isDeepEqual(lost, previousById.get(lost.id)),
  );
  await dismissNotices(session.store, correctedRejections);
  await queueRepairs(session, collection, mergedRecords);
  return mergedRecords.map((record) => convertToRow(collection, record));
}

/** RxDB's push handler. Returns the rows that replace the pushed ones. */
export async function pushChanges(session: SyncSession, changes: RowChange[]): Promise<Row[]> {
  // RxDB offers a row again after it has adopted the server's version.
  const localChanges = changes.filter(
    ({ newDocumentState, assumedMasterState }) =>
      newDocumentState.json !== assumedMasterState?.json,
  );
  const mergedRows: Row[] = [];
  for (const collection of COLLECTION_NAMES) {
    mergedRows.push(...(await pushCollectionChanges(session, collection, localChanges)));
  }
  return mergedRows;
}

/** Sends rejected records again, since an updated server may accept them. */
export async function retryRejections(session: SyncSession): Promise<void> {
  for (const rejection of await listRejections(session.store)) {
    const { collection, lost: record, replacedValues } = rejection;
    const { acceptedIds } = await pushVersions(session, collection, [{ record, replacedValues }]);
    if (acceptedIds.length > 0) await dismissNotices(session.store, [rejection]);
  }
}
