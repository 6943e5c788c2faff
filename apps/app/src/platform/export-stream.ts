import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sanitizeFileName, type OutgoingFile } from './outgoing-file';

/** The receiving app may read a shared file long after the share sheet has closed. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

/** Removes earlier exports, since each backup is as large as all of the app's data. */
function prepareExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  for (const entry of directory.list()) {
    const isExpired =
      entry instanceof File && (entry.lastModified ?? 0) < Date.now() - RETENTION_MS;
    if (isExpired) entry.delete();
  }
  return directory;
}

/** Hands a file to the user like `exportFile`, with only one of its `chunks` in memory at a time. */
export async function exportStream(
  { name, mime }: Omit<OutgoingFile, 'bytes'>,
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<void> {
  const file = new File(prepareExportDirectory(), sanitizeFileName(name));
  file.create({ overwrite: true });
  try {
    for await (const chunk of chunks) file.write(chunk, { append: true });
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType: mime });
}
