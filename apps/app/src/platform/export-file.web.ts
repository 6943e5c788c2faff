import { sanitizeFileName, type OutgoingFile } from './outgoing-file';

/** The browser reads the URL asynchronously, after the click. */
const REVOKE_DELAY_MS = 60_000;

export async function exportFile({ name, mime, bytes }: OutgoingFile): Promise<void> {
  const url = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mime }));
  Object.assign(document.createElement('a'), {
    href: url,
    download: sanitizeFileName(name),
  }).click();
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS);
}
