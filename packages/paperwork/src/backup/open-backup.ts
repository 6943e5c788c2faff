import { validateManifest, type BackupManifest } from '@craftsman/domain/backup/manifest';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
} from '@craftsman/domain/records/collections';
import { validateRecord } from '@craftsman/domain/records/validate-record';
import { unwrapResult } from '@craftsman/domain/result';
import type { SourceFile } from '../imports/source-file';
import {
  assertIntact,
  parseIntact,
  readZipDirectory,
  readZipEntry,
  type ZipDirectoryEntry,
} from './read-zip';

// The patterns allow a parent directory, which an archive gains when it is unpacked and packed again.
const MANIFEST_PATH = /(?:^|\/)manifest\.json$/;
const PAGE_PATH = /(?:^|\/)records\/(\w+)\/\d+\.jsonl$/;
const FILE_PATH = /(?:^|\/)files\/([0-9a-f-]{36})\.\w+$/;

type BackupPart =
  | { fileId: string; bytes: Uint8Array }
  | { [Name in CollectionName]: { collection: Name; records: RecordOf<Name>[] } }[CollectionName];

export interface Backup {
  manifest: BackupManifest;
  /**
   * Yields the files' contents and then pages of valid records, parents first. It rejects with the
   * problem `backupDamaged`, at the latest after the last part.
   */
  readParts: (onProgress: (fraction: number) => void) => AsyncGenerator<BackupPart>;
}

function parsePage(collection: CollectionName, bytes: Uint8Array): RecordOf<CollectionName>[] {
  const lines = new TextDecoder().decode(bytes).trimEnd().split('\n');
  return parseIntact(() =>
    lines.map((line) => unwrapResult(validateRecord(collection, JSON.parse(line)))),
  );
}

/** Reads only the archive's directory and its manifest. */
export async function openBackup(file: SourceFile): Promise<Backup> {
  const entries = await readZipDirectory(file);
  const manifestEntry = entries.find(({ path }) => MANIFEST_PATH.test(path));
  assertIntact(manifestEntry);
  const manifestText = new TextDecoder().decode(await readZipEntry(file, manifestEntry));
  const manifest = unwrapResult(validateManifest(parseIntact(() => JSON.parse(manifestText))));

  async function* readParts(onProgress: (fraction: number) => void): AsyncGenerator<BackupPart> {
    let readCount = 0;
    function readEntry(entry: ZipDirectoryEntry): Promise<Uint8Array> {
      readCount += 1;
      onProgress(readCount / entries.length);
      return readZipEntry(file, entry);
    }

    const fileIdsWithoutRecord = new Set<string>();
    for (const entry of entries) {
      const fileId = FILE_PATH.exec(entry.path)?.[1];
      if (fileId === undefined) continue;
      fileIdsWithoutRecord.add(fileId);
      yield { fileId, bytes: await readEntry(entry) };
    }
    assertIntact(fileIdsWithoutRecord.size === manifest.fileCount);

    for (const collection of COLLECTION_NAMES) {
      let recordCount = 0;
      for (const entry of entries.filter(({ path }) => PAGE_PATH.exec(path)?.[1] === collection)) {
        const records = parsePage(collection, await readEntry(entry));
        if (collection === 'files') records.forEach(({ id }) => fileIdsWithoutRecord.delete(id));
        recordCount += records.length;
        yield { collection, records } as BackupPart;
      }
      assertIntact(recordCount === (manifest.recordCounts[collection] ?? 0));
    }
    assertIntact(fileIdsWithoutRecord.size === 0);
  }

  return { manifest, readParts };
}
