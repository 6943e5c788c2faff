import type { SignedInDevice } from '@craftsman/domain/services/auth-session';
import { addMinutesToNow } from '../db/add-minutes-to-now';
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
export async function touchSignIn(database: Database, { id, accountId }: SignIn): Promise<boolean> {
  const row = await database
    .selectFrom('sign_ins')
    .select((compare) =>
      compare('last_seen_at', '<', addMinutesToNow(-LAST_SEEN_RESOLUTION_MINUTES)).as('isStale'),
    )
    .where('id', '=', id)
    .where('account_id', '=', accountId)
    .where('last_seen_at', '>', addMinutesToNow(-SIGN_IN_IDLE_TIMEOUT_MINUTES))
    .executeTakeFirst();
  if (row?.isStale) {
    await database
      .updateTable('sign_ins')
      .set({ last_seen_at: addMinutesToNow(0) })
      .where('id', '=', id)
      .execute();
  }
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
