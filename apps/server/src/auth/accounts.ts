import { rm } from 'node:fs/promises';
import { createProblem } from '@craftsman/domain/result';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { getAccountDirectory } from '../files/file-paths';
import { RequestError } from '../http/request-error';
import type { ServerDependencies } from '../server-dependencies';
import { countAttempt, resetAttempts } from './attempt-limits';

export interface Account {
  id: string;
  email: string;
  password_hash: string | null;
}

function findAccount(
  { database }: ServerDependencies,
  email: string,
): Promise<Account | undefined> {
  return database.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

export function getAccount({ database }: ServerDependencies, id: string): Promise<Account> {
  return database.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** The caller must have verified access to `email`. */
export async function findOrCreateAccount(
  dependencies: ServerDependencies,
  email: string,
): Promise<Account> {
  if (dependencies.settings.SIGN_UP === 'open') {
    await dependencies.database
      .insertInto('accounts')
      .values({ email })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const account = await findAccount(dependencies, email);
  if (!account) throw new RequestError(403, createProblem('signUpClosed'));
  return account;
}

/** Replacing a password revokes every sign-in except `currentSignInId`. */
export async function setPassword(
  dependencies: ServerDependencies,
  account: Account,
  password: string,
  currentSignInId: string,
): Promise<void> {
  // The library's defaults are argon2id with 19 MiB of memory and two iterations.
  const passwordHash = await hashPassword(password);
  await dependencies.database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('accounts')
      .set({ password_hash: passwordHash })
      .where('id', '=', account.id)
      .execute();
    if (account.password_hash === null) return;
    await transaction
      .deleteFrom('sign_ins')
      .where('account_id', '=', account.id)
      .where('id', '!=', currentSignInId)
      .execute();
  });
  await resetAttempts(dependencies, 'password', account.email);
}

export async function checkPassword(
  dependencies: ServerDependencies,
  email: string,
  password: string,
): Promise<Account> {
  await countAttempt(dependencies, 'password', email);
  const account = await findAccount(dependencies, email);
  if (!account?.password_hash) {
    // Hashing takes as long as verifying, so the response time does not reveal unknown addresses.
    await hashPassword(password);
  } else if (await verifyPassword(account.password_hash, password)) {
    await resetAttempts(dependencies, 'password', email);
    return account;
  }
  throw new RequestError(401, createProblem('wrongPassword'));
}

/** Every table cascades from `accounts`. The commit comes last, so a crash cannot orphan files. */
export async function deleteAccount(
  { database, settings }: ServerDependencies,
  accountId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('accounts').where('id', '=', accountId).execute();
    await rm(getAccountDirectory(settings, accountId), { recursive: true, force: true });
  });
}
