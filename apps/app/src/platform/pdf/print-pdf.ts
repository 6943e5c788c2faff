import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { sanitizeFileName, type OutgoingFile } from '../outgoing-file';

/** iOS rejects with this code when the user closes the dialog without printing. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export async function printPdf({ name, bytes }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, sanitizeFileName(name));
  file.create({ overwrite: true });
  file.write(bytes);
  await printAsync({ uri: file.uri }).catch((error: Error & { code?: string }) => {
    if (error.code !== CANCELLED_ERROR_CODE) throw error;
  });
}
