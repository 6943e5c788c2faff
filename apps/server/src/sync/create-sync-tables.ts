import { sql, type Migration } from 'kysely';

/**
 * Records are `json`, because `jsonb` rejects NUL and unpaired surrogates. For the same reason, and
 * to bound the index entries, document numbers are stored as hashes.
 */
export const createSyncTables: Migration = {
  async up(database) {
    await sql`
      alter table accounts
        add column sync_revision bigint not null default 0,
        add column sync_mark text not null default '0';

      create table records (
        account_id uuid not null references accounts on delete cascade,
        collection text collate "C" not null,
        id uuid not null,
        revision bigint not null,
        size_bytes integer not null,
        number_hash text collate "C",
        number_prefix_hash text collate "C",
        number_sequence double precision,
        origins json not null,
        data json not null,
        primary key (account_id, collection, id)
      ) with (toast_tuple_target = 8160);
      -- The condition is always true. It keeps the planner from scanning this index to find an id.
      create index on records (account_id, collection, revision) where revision > 0;
      create index on records (account_id, number_hash) where number_hash is not null;

      create table commits (
        account_id uuid not null references accounts on delete cascade,
        mark text collate "C" not null,
        primary key (account_id, mark)
      );

      create table conflicts (
        account_id uuid not null references accounts on delete cascade,
        id uuid not null,
        time_ms bigint not null,
        data json not null,
        primary key (account_id, id)
      );
      create index on conflicts (account_id, time_ms);
    `.execute(database);
  },
};
