import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { SIGN_IN_IDLE_TIMEOUT_MINUTES } from './auth/sign-ins';
import { addMinutesToNow } from './db/add-minutes-to-now';
import { findFileStats, getTemporaryDirectory } from './files/file-paths';
import type { ServerDependencies } from './server-dependencies';

/** Longer than the request timeout, because a newer file may belong to another process's upload. */
const MAX_TEMPORARY_FILE_AGE_MS = 60 * 60 * 1000;

/** Removes expired rows, and the temporary files that a killed process left behind. */
export async function removeExpiredData({ database, settings }: ServerDependencies): Promise<void> {
  for (const table of ['mail_proofs', 'attempt_counters'] as const) {
    await database.deleteFrom(table).where('expires_at', '<', addMinutesToNow(0)).execute();
  }
  await database
    .deleteFrom('sign_ins')
    .where('last_seen_at', '<', addMinutesToNow(-SIGN_IN_IDLE_TIMEOUT_MINUTES))
    .execute();

  const directory = getTemporaryDirectory(settings);
  await mkdir(directory, { recursive: true });
  for (const name of await readdir(directory)) {
    const path = join(directory, name);
    const stats = await findFileStats(path);
    if (stats && Date.now() - stats.mtimeMs > MAX_TEMPORARY_FILE_AGE_MS)
      await rm(path, { force: true });
  }
}
