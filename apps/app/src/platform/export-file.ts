import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sanitizeFileName, type OutgoingFile } from './outgoing-file';

/** Hands a file to the user: through the share sheet on a phone, and as a download in a browser. */
export async function exportFile({ name, mime, bytes }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, sanitizeFileName(name));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mime });
}
