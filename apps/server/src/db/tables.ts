import type { Generated, Kysely } from 'kysely';

interface Tables {
  accounts: {
    id: Generated<string>;
    email: string;
    password_hash: string | null;
    /** The sum of `files.size_bytes`. pg returns a bigint as text. */
    file_bytes: Generated<string>;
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
  files: { account_id: string; id: string; size_bytes: number; sha256: string };
}

export type Database = Kysely<Tables>;
