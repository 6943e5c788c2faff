import { createProblem } from '@craftsman/domain/result';
import { MAX_PUSH_BYTES } from '@craftsman/domain/services/sync-transport';
import { hash } from 'node:crypto';
import type { StoredVersion } from '@craftsman/domain/merge/detect-concurrency';
import type { MergeTarget } from '@craftsman/domain/merge/merge-batch';
import { getClaimedNumber } from '@craftsman/domain/merge/renumber-documents';
import type { CollectionName } from '@craftsman/domain/records/collections';
import type { Document } from '@craftsman/domain/records/document';
import type { RecordMetadata } from '@craftsman/domain/records/record-definition';
import type pg from 'pg';
import { RequestError } from '../http/request-error';
import type { RecordSerializer } from './create-record-serializer';

/** One account's records of one collection, inside a transaction. */
interface RecordTable<Name extends CollectionName> extends MergeTarget<Name> {
  /** The versions get consecutive revisions, starting at `lastRevision + 1`. Returns the growth in bytes. */
  writeVersions(versions: StoredVersion<Name>[], lastRevision: number): Promise<number>;
}

/** `version` is `null` if the requested records together exceed `MAX_PUSH_BYTES`. */
interface LoadedRow<Name extends CollectionName> {
  id: string;
  sizeBytes: number;
  version: StoredVersion<Name> | null;
}

export function openRecordTable<Name extends CollectionName>(
  client: pg.PoolClient,
  accountId: string,
  collection: Name,
  serializeRecord: RecordSerializer,
): RecordTable<Name> {
  const loadedSizesById = new Map<string, number>();
  const hashesByText = new Map<string, string>();

  function hashText(text: string | null): string | null {
    if (text === null) return null;
    const textHash = hashesByText.get(text) ?? hash('sha256', text, 'base64url');
    hashesByText.set(text, textHash);
    return textHash;
  }

  return {
    async loadVersions(ids) {
      // `limit 1` keeps one primary key lookup per id even while the table's statistics are stale.
      const { rows } = await client.query<LoadedRow<Name>>({
        name: 'load-versions',
        text: `
          select requested_id as id, size_bytes as "sizeBytes",
            case when sum(size_bytes) over () <= $4
              then json_build_object('record', data, 'origins', origins) end as version
          from unnest($3::uuid[]) as requested_id,
            lateral (select data, origins, size_bytes from records
              where account_id = $1 and collection = $2 and id = requested_id limit 1) stored`,
        values: [accountId, collection, ids, MAX_PUSH_BYTES],
      });
      return rows.map(({ id, sizeBytes, version }) => {
        if (!version) throw new RequestError(413, createProblem('requestTooLarge'));
        loadedSizesById.set(id, sizeBytes);
        return version;
      });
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
      const texts = records.map(serializeRecord);
      // `rows from` pads the shorter arrays with nulls.
      const documents = collection === 'documents' ? (records as Document[]) : [];
      // JSON is sent as lines, because PostgreSQL would parse the elements of an array twice.
      await client.query({
        name: 'write-versions',
        text: `
          insert into records (account_id, collection, revision, id, data, origins,
            number_hash, number_prefix_hash, number_sequence, size_bytes)
          select $1, $2, $3 + position, id, data::json, origins::json,
            number_hash, prefix_hash, sequence, octet_length(data)
          from rows from (unnest($4::uuid[]),
            unnest(string_to_array($5, e'\\n')), unnest(string_to_array($6, e'\\n')),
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
          texts.join('\n'),
          versions.map(({ origins }) => JSON.stringify(origins)).join('\n'),
          documents.map((document) => hashText(getClaimedNumber(document))),
          documents.map(({ numberPrefix }) => hashText(numberPrefix)),
          documents.map(({ numberSequence }) => numberSequence),
        ],
      });
      const replacedBytes = records.reduce(
        (sum, { id }) => sum + (loadedSizesById.get(id) ?? 0),
        0,
      );
      return texts.reduce((sum, text) => sum + text.length, 0) - replacedBytes;
    },
  };
}
