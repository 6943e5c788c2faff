import type { SignedInDevice } from '@craftsman/domain/services/auth-session';
import type pg from 'pg';
import type { Database } from '../db/tables';

export const SIGN_IN_IDLE_TIMEOUT_MINUTES = 90 * 24 * 60;
/** Limits the writes to `last_seen_at`, so that most requests only read. */
const LAST_SEEN_RESOLUTION_MINUTES = 5;

export interface SignIn {
  id: string;
  accountId: string;
}

export function insertSignIn(
  database: Database,
  accountId: string,
  deviceName: string,
): Promise<SignIn> {
  return database
    .insertInto('sign_ins')
    .values({ account_id: accountId, device_name: deviceName })
    .returning(['id', 'account_id as accountId'])
    .executeTakeFirstOrThrow();
}

/** Records the use of a sign-in. Returns `false` if it is revoked or has timed out. */
export async function touchSignIn(pool: pg.Pool, { id, accountId }: SignIn): Promise<boolean> {
  // Every request runs this, so it is a prepared statement, which Kysely cannot send.
  const {
    rows: [row],
  } = await pool.query<{ isStale: boolean }>({
    name: 'find-sign-in',
    text: `select last_seen_at < now() - make_interval(mins => $3) as "isStale" from sign_ins
      where id = $1 and account_id = $2 and last_seen_at > now() - make_interval(mins => $4)`,
    values: [id, accountId, LAST_SEEN_RESOLUTION_MINUTES, SIGN_IN_IDLE_TIMEOUT_MINUTES],
  });
  if (row?.isStale)
    await pool.query('update sign_ins set last_seen_at = now() where id = $1', [id]);
  return row !== undefined;
}

export async function listDevices(
  database: Database,
  accountId: string,
): Promise<SignedInDevice[]> {
  const rows = await database
    .selectFrom('sign_ins')
    .select(['id as signInId', 'device_name as deviceName', 'last_seen_at as lastSeenAt'])
    .where('account_id', '=', accountId)
    .orderBy('last_seen_at', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, lastSeenAt: row.lastSeenAt.toISOString() }));
}

export async function deleteSignIn(database: Database, { id, accountId }: SignIn): Promise<void> {
  await database
    .deleteFrom('sign_ins')
    .where('id', '=', id)
    .where('account_id', '=', accountId)
    .execute();
}
