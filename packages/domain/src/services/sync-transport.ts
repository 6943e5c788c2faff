import type { Conflict } from '../merge/conflict';
import type { IncomingVersion } from '../merge/detect-concurrency';
import type { CollectionName, RecordOf } from '../records/collections';
import type { Problem } from '../result';

export const MAX_PUSH_ROW_COUNT = 500;
export const MAX_PUSH_BYTES = 16 * 1024 * 1024;
export const MAX_PULL_ROW_COUNT = 1_000;
/** The limit for a record's JSON text, in UTF-16 code units. */
export const MAX_RECORD_LENGTH = 2_000_000;
/** The server sends a message on every socket at least this often. */
export const HEARTBEAT_INTERVAL_MS = 25_000;

export function isRecordTooLarge(record: unknown): boolean {
  return JSON.stringify(record).length > MAX_RECORD_LENGTH;
}

/** Identifies a commit of the server. `null` before a device's first response. */
export type CommitMark = string | null;
export type NumberByCollection = Partial<Record<CollectionName, number>>;

export interface CommittedConflict extends Conflict {
  timeMs: number;
}

export interface SyncResponse<Payload> {
  /** The account's latest commit. */
  mark: string;
  /** The conflicts committed after the request's mark. */
  conflicts: CommittedConflict[];
  /** `null` if the server does not know the request's mark, because it was restored from a backup. */
  payload: Payload | null;
}

export interface PullRequest {
  mark: CommitMark;
  afterRevision: number;
  limit: number;
}

export interface PullPage<Name extends CollectionName> {
  records: RecordOf<Name>[];
  /** The `afterRevision` of the next request. */
  revision: number;
  hasMore: boolean;
}

interface PushRequest<Name extends CollectionName> {
  mark: CommitMark;
  /** While the device refills a restored server: the mark that the server did not know. */
  lostMark: CommitMark;
  deviceId: string;
  rows: IncomingVersion<Name>[];
}

export type PushResult<Name extends CollectionName> =
  | { status: 'taken' }
  | { status: 'merged'; record: RecordOf<Name> }
  | { status: 'rejected'; problems: Problem[] };

interface ChangeListener {
  /** Called with an empty list when the connection opens, and as a heartbeat. */
  onChange: (collections: CollectionName[]) => void;
  onClose: () => void;
}

/** The records of one account. Requests reject with a `ServiceError`. */
export interface SyncTransport {
  /** Counts the records after `revisions`. A collection without such records is omitted. */
  countChanges(
    request: { mark: CommitMark; revisions: NumberByCollection },
    signal?: AbortSignal,
  ): Promise<SyncResponse<NumberByCollection>>;
  pull<Name extends CollectionName>(
    collection: Name,
    request: PullRequest,
    signal?: AbortSignal,
  ): Promise<SyncResponse<PullPage<Name>>>;
  /** The results have the order of `request.rows`. */
  push<Name extends CollectionName>(
    collection: Name,
    request: PushRequest<Name>,
    signal?: AbortSignal,
  ): Promise<SyncResponse<PushResult<Name>[]>>;
  /** Opens one connection, which does not reconnect. Returns the function that closes it. */
  watchChanges(listener: ChangeListener): () => void;
}
