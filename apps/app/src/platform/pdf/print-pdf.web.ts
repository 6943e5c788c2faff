import type { OutgoingFile } from '../outgoing-file';
import { releaseCanvas } from '../viewer/release-canvas.dom';
import type { ViewerPage } from '../viewer/viewer-types';

/** A4 at 300 dpi. */
const PAGE_SIZE_PX = { width: 2480, height: 3508 };
const CONTAINER_ID = 'printed-pages';
const PRINT_CSS = `
  @page { size: A4; margin: 0 }
  @media screen { #${CONTAINER_ID} { display: none } }
  @media print {
    html, body { height: auto; overflow: visible; background: none; color-scheme: light }
    body > :not(#${CONTAINER_ID}) { display: none !important }
    #${CONTAINER_ID} img { display: block; width: 210mm; height: 296mm; object-fit: cover; object-position: top; break-inside: avoid }
  }
`;

async function createPageImage(page: ViewerPage): Promise<HTMLImageElement> {
  const canvas = await page.drawRegion({
    pageWidth: PAGE_SIZE_PX.width,
    left: 0,
    top: 0,
    ...PAGE_SIZE_PX,
  });
  const image = Object.assign(new Image(), { alt: '', src: canvas.toDataURL() });
  releaseCanvas(canvas);
  await new Promise((resolve, reject) =>
    Object.assign(image, { onload: resolve, onerror: reject }),
  );
  return image;
}

/**
 * Prints the pages as images. A browser's own PDF viewer may shrink them to the printable area,
 * which changes the slip's prescribed size, and mobile browsers cannot print a PDF from a frame.
 */
export async function printPdf({ bytes }: OutgoingFile): Promise<void> {
  const { openPdf, loadAsset } = await import('../viewer/viewer-entry.web');
  const container = Object.assign(document.createElement('div'), { id: CONTAINER_ID });
  container.append(Object.assign(document.createElement('style'), { textContent: PRINT_CSS }));
  const { pages, close } = await openPdf(bytes, loadAsset);
  try {
    for (const page of pages) container.append(await createPageImage(page));
  } finally {
    close();
  }

  document.getElementById(CONTAINER_ID)?.remove();
  document.body.append(container);
  window.print();
  // On a phone `print` returns before the browser has read the page.
  window.addEventListener('pointerdown', () => container.remove(), { once: true });
}
