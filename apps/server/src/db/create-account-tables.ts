import { sql, type Migration } from 'kysely';

export const createAccountTables: Migration = {
  async up(database) {
    await sql`
      create table accounts (
        id uuid primary key default gen_random_uuid(),
        email text not null unique,
        password_hash text
      );

      create table sign_ins (
        id uuid primary key default gen_random_uuid(),
        account_id uuid not null references accounts on delete cascade,
        device_name text not null,
        last_seen_at timestamptz not null default now()
      );
      create index on sign_ins (account_id);

      create table mail_proofs (
        email text primary key,
        code_hash text not null,
        link_token_hash text not null unique,
        attempt_count integer not null,
        expires_at timestamptz not null
      );

      create table attempt_counters (
        key_hash text primary key,
        attempt_count integer not null,
        expires_at timestamptz not null
      );

      create table file_sizes (
        account_id uuid not null references accounts on delete cascade,
        file_id uuid not null,
        size_bytes integer not null,
        primary key (account_id, file_id)
      );
    `.execute(database);
  },
};
