import type { Readable } from 'node:stream';
import { COLLECTION_NAMES, type CollectionName } from '@craftsman/domain/records/collections';
import type {
  CommitMark,
  NumberByCollection,
  PullRequest,
} from '@craftsman/domain/services/sync-transport';
import type pg from 'pg';
import { streamPage } from './stream-page';
import {
  getHeadParameters,
  HEAD_QUERY,
  loadResponseHead,
  serializeResponse,
} from './sync-response';

/** A page ends with the record that takes it past this size. */
const MAX_PAGE_BYTES = 4_000_000;

/** Returns the JSON text of a `SyncResponse<PullPage>`. */
export function pullRecords(
  pool: pg.Pool,
  accountId: string,
  collection: CollectionName,
  { mark, afterRevision, limit }: PullRequest,
): Promise<Readable | string> {
  // One statement has one snapshot, so the mark and the conflicts cover every commit in the page.
  return streamPage(pool, {
    name: 'pull-records',
    text: `
      with head as (${HEAD_QUERY}), candidates as (
        select revision, size_bytes,
          sum(size_bytes) over (order by revision rows unbounded preceding) as end_offset
        from records where account_id = $1 and collection = $4 and revision > 0 and revision > $5
        order by revision limit $6
      ), page_end as (
        select coalesce(max(revision), $5) as revision,
          count(*) = $6 or coalesce(max(end_offset), 0) >= $7 as "hasMore"
        from candidates where end_offset - size_bytes < $7
      )
      select to_json(page_head) as head, null as "recordJson"
      from (select * from head, page_end) as page_head
      union all
      select null, data::text
      from records where account_id = $1 and collection = $4 and revision > 0 and revision > $5
        and revision <= (select revision from page_end)`,
    values: [
      ...getHeadParameters(accountId, mark),
      collection,
      afterRevision,
      limit,
      MAX_PAGE_BYTES,
    ],
  });
}

/** Returns the JSON text of a `SyncResponse<NumberByCollection>`. */
export async function countChanges(
  pool: pg.Pool,
  accountId: string,
  mark: CommitMark,
  revisions: NumberByCollection,
): Promise<string> {
  const { rows } = await pool.query<{ name: CollectionName; count: number }>({
    name: 'count-changes',
    text: `
      select name, (select count(*)::integer from records
        where account_id = $1 and collection = name and revision > 0 and revision > after_revision) as count
      from unnest($2::text[], $3::bigint[]) as checkpoints (name, after_revision)`,
    values: [accountId, COLLECTION_NAMES, COLLECTION_NAMES.map((name) => revisions[name] ?? 0)],
  });
  const counts = rows.filter(({ count }) => count > 0).map(({ name, count }) => [name, count]);
  const head = await loadResponseHead(pool, accountId, mark);
  return serializeResponse(head, JSON.stringify(Object.fromEntries(counts)));
}
