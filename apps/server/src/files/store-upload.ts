import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createProblem } from '@craftsman/domain/result';
import { sql } from 'kysely';
import { RequestError } from '../http/request-error';
import type { ServerDependencies } from '../server-dependencies';
import { findFileStats, getFilePath, getTemporaryDirectory, type FileKey } from './file-paths';
import { checkUploadQuota, checkUploadSize } from './upload-limits';

interface FileDigest {
  sizeBytes: number;
  sha256: string;
}

async function writeTemporaryFile(
  path: string,
  chunks: AsyncIterable<Buffer>,
): Promise<FileDigest> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  async function* measureChunks(): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      sizeBytes += chunk.length;
      checkUploadSize(sizeBytes);
      hash.update(chunk);
      yield chunk;
    }
  }
  await writeFile(path, measureChunks(), { flush: true });
  if (sizeBytes === 0) throw new RequestError(400, createProblem('invalidRequest'));
  return { sizeBytes, sha256: hash.digest('hex') };
}

async function hasOtherContent(path: string, sha256: string): Promise<boolean> {
  if (!(await findFileStats(path))) return false;
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
  return hash.digest('hex') !== sha256;
}

/** A rename survives a power failure only after its directory has been synced. */
async function moveDurably(sourcePath: string, targetPath: string): Promise<void> {
  await mkdir(dirname(targetPath), { recursive: true });
  await rename(sourcePath, targetPath);
  // Windows cannot sync a directory.
  if (process.platform === 'win32') return;
  const directory = await open(dirname(targetPath));
  await directory.sync().finally(() => directory.close());
}

/** Stores `chunks` completely or not at all. Repeating an upload is allowed; changing a file is not. */
export async function storeUpload(
  { database, settings }: ServerDependencies,
  key: FileKey,
  chunks: AsyncIterable<Buffer>,
): Promise<FileDigest> {
  const path = getFilePath(settings, key);
  const temporaryPath = join(getTemporaryDirectory(settings), randomUUID());
  try {
    await mkdir(dirname(temporaryPath), { recursive: true });
    const digest = await writeTemporaryFile(temporaryPath, chunks);
    await database.transaction().execute(async (transaction) => {
      // Serialises the checks and the rename per account, across processes.
      await sql`select pg_advisory_xact_lock(hashtext('files'), hashtext(${key.accountId}))`.execute(
        transaction,
      );
      if (await hasOtherContent(path, digest.sha256))
        throw new RequestError(409, createProblem('recordLocked'));
      await checkUploadQuota(transaction, settings, key, digest.sizeBytes);
      await transaction
        .insertInto('file_sizes')
        .values({ account_id: key.accountId, file_id: key.fileId, size_bytes: digest.sizeBytes })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await moveDurably(temporaryPath, path);
    });
    return digest;
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
