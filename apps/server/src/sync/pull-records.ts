import { COLLECTION_NAMES, type CollectionName } from '@craftsman/domain/records/collections';
import type {
  CommitMark,
  NumberByCollection,
  PullRequest,
} from '@craftsman/domain/services/sync-transport';
import type pg from 'pg';
import { loadResponseHead, serializeResponse } from './sync-response';

/** A page ends with the record that takes it past this size. */
const MAX_PAGE_BYTES = 4_000_000;

/** Returns the JSON text of a `SyncResponse<PullPage>`. */
export async function pullRecords(
  pool: pg.Pool,
  accountId: string,
  collection: CollectionName,
  { mark, afterRevision, limit }: PullRequest,
): Promise<string> {
  const { rows } = await pool.query<{ revision: string; json: string }>({
    name: 'pull-records',
    text: `
      select revision, data::text as json from (
        select revision, data,
          sum(size_bytes) over (order by revision rows unbounded preceding) - size_bytes as start_offset
        from records where account_id = $1 and collection = $2 and revision > 0 and revision > $3
        order by revision limit $4
      ) page where start_offset < $5 order by revision`,
    values: [accountId, collection, afterRevision, limit, MAX_PAGE_BYTES],
  });
  const recordsJson = rows.map((row) => row.json).join(',');
  const revision = rows.at(-1)?.revision ?? afterRevision;
  const hasMore = rows.length === limit || Buffer.byteLength(recordsJson) >= MAX_PAGE_BYTES;

  // Read after the page, so that the mark and the conflicts cover every commit in it.
  const head = await loadResponseHead(pool, accountId, mark);
  return serializeResponse(
    head,
    `{"records":[${recordsJson}],"revision":${revision},"hasMore":${hasMore}}`,
  );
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
