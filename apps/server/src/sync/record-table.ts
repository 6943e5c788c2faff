import { hash } from 'node:crypto';
import type { StoredVersion } from '@craftsman/domain/merge/detect-concurrency';
import type { MergeTarget } from '@craftsman/domain/merge/merge-batch';
import { getClaimedNumber } from '@craftsman/domain/merge/renumber-documents';
import type { CollectionName } from '@craftsman/domain/records/collections';
import type { Document } from '@craftsman/domain/records/document';
import type { RecordMetadata } from '@craftsman/domain/records/record-definition';
import type pg from 'pg';

/** One account's records of one collection, inside a transaction. */
interface RecordTable<Name extends CollectionName> extends MergeTarget<Name> {
  /** The versions get consecutive revisions, starting at `lastRevision + 1`. */
  writeVersions(versions: StoredVersion<Name>[], lastRevision: number): Promise<void>;
}

function hashText(text: string | null): string | null {
  return text === null ? null : hash('sha256', text, 'base64url');
}

export function openRecordTable<Name extends CollectionName>(
  client: pg.PoolClient,
  accountId: string,
  collection: Name,
): RecordTable<Name> {
  return {
    async loadVersions(ids) {
      // `limit 1` keeps one primary key lookup per id even while the table's statistics are stale.
      const { rows } = await client.query<StoredVersion<Name>>({
        name: 'load-versions',
        text: `
          select data as record, origins from unnest($3::uuid[]) as requested_id,
            lateral (select data, origins from records
              where account_id = $1 and collection = $2 and id = requested_id limit 1) version`,
        values: [accountId, collection, ids],
      });
      return rows;
    },

    async listClaims(documents) {
      const { rows } = await client.query<{ id: string; index: number }>({
        name: 'list-number-claims',
        text: `
          select id, position::integer - 1 as index
          from unnest($2::text[]) with ordinality as numbers (hash, position),
            lateral (select id from records where account_id = $1 and number_hash = hash limit 1) claim`,
        values: [accountId, documents.map(({ number }) => hashText(number))],
      });
      return rows.map(({ id, index }) => ({ id, number: documents[index]?.number ?? '' }));
    },

    async getLastSequence(numberPrefix) {
      const { rows } = await client.query<{ sequence: number | null }>(
        `select max(number_sequence) as sequence from records
          where account_id = $1 and collection = $2 and number_prefix_hash = $3`,
        [accountId, collection, hashText(numberPrefix)],
      );
      return rows[0]?.sequence ?? 0;
    },

    async writeVersions(versions, lastRevision) {
      const records: RecordMetadata[] = versions.map(({ record }) => record);
      // `rows from` pads the shorter arrays with nulls.
      const documents = collection === 'documents' ? (records as Document[]) : [];
      await client.query({
        name: 'write-versions',
        text: `
          insert into records (account_id, collection, revision, id, data, origins,
            number_hash, number_prefix_hash, number_sequence, size_bytes)
          select $1, $2, $3 + position, id, data, origins,
            number_hash, prefix_hash, sequence, octet_length(data::text)
          from rows from (unnest($4::uuid[]), json_array_elements($5), json_array_elements($6),
            unnest($7::text[]), unnest($8::text[]), unnest($9::float8[]))
            with ordinality as versions (id, data, origins, number_hash, prefix_hash, sequence, position)
          on conflict (account_id, collection, id) do update set
            revision = excluded.revision, data = excluded.data, origins = excluded.origins,
            number_hash = excluded.number_hash, number_prefix_hash = excluded.number_prefix_hash,
            number_sequence = excluded.number_sequence, size_bytes = excluded.size_bytes`,
        values: [
          accountId,
          collection,
          lastRevision,
          records.map(({ id }) => id),
          JSON.stringify(records),
          JSON.stringify(versions.map(({ origins }) => origins)),
          documents.map((document) => hashText(getClaimedNumber(document))),
          documents.map(({ numberPrefix }) => hashText(numberPrefix)),
          documents.map(({ numberSequence }) => numberSequence),
        ],
      });
    },
  };
}
