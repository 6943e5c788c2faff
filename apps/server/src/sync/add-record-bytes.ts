import { sql, type Migration } from 'kysely';

/** `record_bytes` is the total size of an account's records and conflicts, for the storage quota. */
export const addRecordBytes: Migration = {
  async up(database) {
    await sql`
      alter table accounts add column record_bytes bigint not null default 0;

      update accounts set record_bytes =
        (select coalesce(sum(size_bytes), 0) from records where account_id = accounts.id) +
        (select coalesce(sum(octet_length(data::text)), 0) from conflicts where account_id = accounts.id);
    `.execute(database);
  },
};
