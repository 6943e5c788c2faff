import type { Generated, Kysely } from 'kysely';

interface Tables {
  accounts: {
    id: Generated<string>;
    email: string;
    password_hash: string | null;
    /** pg returns a `bigint` as a string. */
    record_bytes: Generated<string>;
  };
  sign_ins: {
    id: Generated<string>;
    account_id: string;
    device_name: string;
    last_seen_at: Generated<Date>;
  };
  mail_proofs: {
    email: string;
    code_hash: string;
    link_token_hash: string;
    attempt_count: number;
    expires_at: Date;
  };
  attempt_counters: { key_hash: string; attempt_count: number; expires_at: Date };
  /** For the storage quota. `FILES_DIR` alone determines whether a file exists. */
  file_sizes: { account_id: string; file_id: string; size_bytes: number };
}

export type Database = Kysely<Tables>;
