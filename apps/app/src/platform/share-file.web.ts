import { exportFile } from './export-file';
import { sanitizeFileName, type OutgoingFile } from './outgoing-file';

export const CAN_DOWNLOAD: boolean = true;

export function canSharePdf(): boolean {
  const probe = new File([], 'probe.pdf', { type: 'application/pdf' });
  return 'canShare' in navigator && navigator.canShare({ files: [probe] });
}

/** Downloads the file instead if the browser refuses, as it does some seconds after the tap. */
export async function shareFile(file: OutgoingFile): Promise<void> {
  const files = [
    new File([file.bytes as BlobPart], sanitizeFileName(file.name), { type: file.mime }),
  ];
  await navigator.share({ files }).catch(async (error: Error) => {
    const isCancelled = error.name === 'AbortError';
    if (!isCancelled) await exportFile(file);
  });
}
