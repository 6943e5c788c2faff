import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupManifest,
} from '@craftsman/domain/backup/manifest';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
} from '@craftsman/domain/records/collections';
import { FILE_EXTENSIONS, type FileAsset } from '@craftsman/domain/records/file-asset';
import { streamZip, type ZipEntry } from '../exports/zip';

/** A page of records is closed once it has this many characters. */
const PAGE_LENGTH = 500_000;

/** File records are read last, so that they include every file that another record refers to. */
const COLLECTION_ORDER: CollectionName[] = [
  ...COLLECTION_NAMES.filter((name) => name !== 'files'),
  'files',
];

interface BackupSource {
  scanRecords: (collection: CollectionName) => AsyncIterable<RecordOf<CollectionName>[]>;
  /** Returns `undefined` if the content is not on the device. */
  readFile: (file: FileAsset) => Promise<Uint8Array | undefined>;
}

interface BackupStream {
  chunks: AsyncIterable<Uint8Array>;
  /** Its counts are final once `chunks` has ended. */
  manifest: BackupManifest;
}

function createTextEntry(path: string, text: string): ZipEntry {
  return { path, bytes: new TextEncoder().encode(text), compress: true };
}

export function writeBackup(
  source: BackupSource,
  createdAt: string,
  onProgress: (fraction: number) => void,
): BackupStream {
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    recordCounts: {},
    fileCount: 0,
    missingFileCount: 0,
  };
  const files: FileAsset[] = [];

  async function* generateRecordEntries(collection: CollectionName): AsyncGenerator<ZipEntry> {
    let recordCount = 0;
    let pageCount = 0;
    let page = '';
    function closePage(): ZipEntry {
      pageCount += 1;
      const entry = createTextEntry(`records/${collection}/${pageCount}.jsonl`, page);
      page = '';
      return entry;
    }

    for await (const records of source.scanRecords(collection)) {
      if (collection === 'files') files.push(...(records as FileAsset[]));
      recordCount += records.length;
      for (const record of records) {
        page += `${JSON.stringify(record)}\n`;
        if (page.length >= PAGE_LENGTH) yield closePage();
      }
    }
    if (page !== '') yield closePage();
    manifest.recordCounts[collection] = recordCount;
  }

  async function* generateEntries(): AsyncGenerator<ZipEntry> {
    for (const [index, collection] of COLLECTION_ORDER.entries()) {
      onProgress(index / COLLECTION_ORDER.length / 2);
      yield* generateRecordEntries(collection);
    }
    for (const [index, file] of files.entries()) {
      onProgress((1 + index / files.length) / 2);
      const bytes = await source.readFile(file);
      if (bytes) {
        manifest.fileCount += 1;
        yield { path: `files/${file.id}.${FILE_EXTENSIONS[file.mime]}`, bytes };
      } else if (!file.deleted) manifest.missingFileCount += 1;
    }
    yield createTextEntry('manifest.json', JSON.stringify(manifest, null, 2));
  }

  return { chunks: streamZip(generateEntries()), manifest };
}
