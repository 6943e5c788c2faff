import type { PdfImage } from '@craftsman/paperwork/pdf/engine/pdf-engine';
import { listImageFileIds, type PdfLayout } from '@craftsman/paperwork/pdf/layout';
import type { OutgoingFile } from '../../platform/outgoing-file';
import { renderLayout } from '../../platform/pdf/pdf-host';
import { readFileContent } from '../files/file-content';
import type { Store } from '../store/store';

/**
 * Rejects with the problem `fileNotDownloaded` or `pdfAssetMissing` rather than leaving out an
 * image or a character. `onProgress` receives fractions from 0 to 1.
 */
export async function createPdf(
  store: Store,
  layout: PdfLayout,
  onProgress?: (fraction: number) => void,
): Promise<OutgoingFile> {
  const fileIds = listImageFileIds(layout);
  const images: PdfImage[] = [];
  for (const fileId of fileIds) {
    images.push({ fileId, bytes: await readFileContent(store, fileId) });
    onProgress?.(images.length / (fileIds.length + 1));
  }
  const bytes = await renderLayout(layout, images);
  return { name: `${layout.fileName}.pdf`, mime: 'application/pdf', bytes };
}
