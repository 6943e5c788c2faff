import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sanitizeFileName, type OutgoingFile } from './outgoing-file';

/** Hands a file to the user like `exportFile`, with only one of its `chunks` in memory at a time. */
export async function exportStream(
  { name, mime }: Omit<OutgoingFile, 'bytes'>,
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<void> {
  const file = new File(Paths.cache, sanitizeFileName(name));
  file.create({ overwrite: true });
  try {
    for await (const chunk of chunks) file.write(chunk, { append: true });
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType: mime });
}
