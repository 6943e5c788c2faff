import { createProblem } from '@craftsman/domain/result';
import type { CommitMark } from '@craftsman/domain/services/sync-transport';
import type pg from 'pg';
import { RequestError } from '../http/request-error';
import { getMarkTime, INITIAL_MARK } from './commit-marks';

/** The part of a `SyncResponse` that every route sends. */
export interface ResponseHead {
  mark: string;
  isMarkKnown: boolean;
  /** Comma-separated JSON texts. */
  conflictsJson: string;
}

/** The account may have been deleted since the request was authenticated. */
export function getAccountRow<Row>([row]: Row[]): Row {
  if (!row) throw new RequestError(401, createProblem('sessionExpired'));
  return row;
}

/** Selects a `ResponseHead`. Its parameters `$1` to `$3` come from `getHeadParameters`. */
export const HEAD_QUERY = `
  select sync_mark as mark,
    $2::text is null or exists (select from commits where account_id = $1 and mark = $2) as "isMarkKnown",
    (select coalesce(string_agg(data::text, ',' order by time_ms), '') from conflicts
      where account_id = $1 and time_ms > $3) as "conflictsJson"
  from accounts where id = $1`;

/** A device without a mark is new, and receives no past conflicts. */
export function getHeadParameters(accountId: string, mark: CommitMark): unknown[] {
  return [accountId, mark === INITIAL_MARK ? null : mark, mark === null ? null : getMarkTime(mark)];
}

export async function loadResponseHead(
  connection: pg.Pool | pg.PoolClient,
  accountId: string,
  mark: CommitMark,
): Promise<ResponseHead> {
  const { rows } = await connection.query<ResponseHead>({
    name: 'load-response-head',
    text: HEAD_QUERY,
    values: getHeadParameters(accountId, mark),
  });
  return getAccountRow(rows);
}

/** Returns a `SyncResponse` up to its payload. Splicing stored JSON texts is faster than parsing them. */
export function serializeResponseStart({ mark, conflictsJson }: ResponseHead): string {
  return `{"mark":"${mark}","conflicts":[${conflictsJson}],"payload":`;
}

export function serializeResponse(head: ResponseHead, payloadJson: string): string {
  return `${serializeResponseStart(head)}${head.isMarkKnown ? payloadJson : 'null'}}`;
}
