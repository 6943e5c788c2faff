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
  let readCount = 0;

  async function readImage(fileId: string): Promise<PdfImage> {
    const bytes = await readFileContent(store, fileId);
    readCount += 1;
    onProgress?.(readCount / (fileIds.length + 1));
    return { fileId, bytes };
  }

  const bytes = await renderLayout(layout, await Promise.all(fileIds.map(readImage)));
  return { name: `${layout.fileName}.pdf`, mime: 'application/pdf', bytes };
}
