import { BROWSER_CSS } from '@craftsman/paperwork/pdf/engine/browser-html';
import { createMeasurer } from '@craftsman/paperwork/pdf/engine/measurer';
import {
  createPdfEngine,
  type LoadAsset,
  type RenderLayout,
} from '@craftsman/paperwork/pdf/engine/pdf-engine';
import { loadBaseFonts } from '@craftsman/paperwork/pdf/engine/base-fonts';
import { composePages } from '@craftsman/paperwork/pdf/engine/compose-pages';
import { renderMarkup } from '@craftsman/paperwork/pdf/engine/render-markup';
import type { PdfLayout } from '@craftsman/paperwork/pdf/layout';
import { toBase64 } from '@exodus/bytes/base64.js';
import { inspectPdf } from '../viewer/open-pdf.dom';

export type HostJob =
  | { type: 'render'; layout: PdfLayout; images: { fileId: string; key: string }[] }
  | { type: 'inspect'; key: string };

/** Without WebAssembly, as in the Lockdown Mode of iOS, the result is markup for expo-print. */
export type RenderResult = { pdfBase64: string } | { pagesMarkup: string };

let engine: RenderLayout | undefined;

async function paginateInBrowser(layout: PdfLayout, loadAsset: LoadAsset): Promise<string> {
  const baseFonts = await loadBaseFonts(loadAsset);
  const style = Object.assign(document.createElement('style'), { textContent: BROWSER_CSS });
  const container = document.createElement('div');
  container.style.width = 'max-content';
  document.body.append(style, container);
  const measurer = createMeasurer(baseFonts, async (markup) => {
    container.innerHTML = markup;
    return container.getBoundingClientRect();
  });
  try {
    return renderMarkup(await composePages(layout, measurer, { hasSeparateSlipPage: true }));
  } finally {
    style.remove();
    container.remove();
  }
}

export async function runJob(
  job: HostJob,
  readBytes: (key: string) => Promise<Uint8Array>,
): Promise<RenderResult | string> {
  if (job.type === 'inspect') return inspectPdf(await readBytes(job.key));
  if (typeof WebAssembly === 'undefined')
    return { pagesMarkup: await paginateInBrowser(job.layout, readBytes) };

  engine ??= createPdfEngine(readBytes);
  const images = await Promise.all(
    job.images.map(async ({ fileId, key }) => ({ fileId, bytes: await readBytes(key) })),
  );
  return { pdfBase64: toBase64(await engine(job.layout, images)) };
}
