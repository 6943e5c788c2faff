import type { Stats } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../settings';

export interface FileKey {
  accountId: string;
  /** Must be a validated UUID, because it becomes part of a path. */
  fileId: string;
}

export function getAccountDirectory({ FILES_DIR }: Settings, accountId: string): string {
  return join(FILES_DIR, accountId);
}

export function getFilePath(settings: Settings, { accountId, fileId }: FileKey): string {
  return join(getAccountDirectory(settings, accountId), fileId);
}

/** Inside `FILES_DIR`, because a rename is atomic only within one file system. */
export function getTemporaryDirectory({ FILES_DIR }: Settings): string {
  return join(FILES_DIR, 'tmp');
}

/** Returns `null` if `path` does not exist. */
export function findFileStats(path: string): Promise<Stats | null> {
  return stat(path).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return null;
  });
}
