import { BROWSER_FONT_FAMILY } from '@craftsman/paperwork/pdf/engine/browser-html';
import { createPdfEngine, type RenderLayout } from '@craftsman/paperwork/pdf/engine/pdf-engine';
import { composePages } from '@craftsman/paperwork/pdf/engine/compose-pages';
import { renderMarkup } from '@craftsman/paperwork/pdf/engine/render-markup';
import type { MeasureText } from '@craftsman/paperwork/pdf/engine/wrap-text';
import type { PdfLayout } from '@craftsman/paperwork/pdf/layout';
import { toBase64 } from '@exodus/bytes/base64.js';
import { inspectPdf } from '../viewer/open-pdf.dom';

export type HostJob =
  | { type: 'render'; layout: PdfLayout; images: { fileId: string; key: string }[] }
  | { type: 'inspect'; key: string };

/**
 * The result is markup for expo-print in the Lockdown Mode of iOS. That mode removes WebAssembly,
 * by which it is detected, and the JIT compiler, without which decoding fonts is slow.
 */
export type RenderResult = { pdfBase64: string } | { pagesMarkup: string };

let engine: RenderLayout | undefined;

/** Measures with the system fonts, which expo-print uses too. */
function paginateInBrowser(layout: PdfLayout): string {
  const context = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
  const measureText: MeasureText = (text, { fontSize, isBold }) => {
    context.font = `${isBold ? 'bold' : 'normal'} ${fontSize}px ${BROWSER_FONT_FAMILY}`;
    return context.measureText(text).width;
  };
  return renderMarkup(composePages(layout, measureText, { hasSeparateSlipPage: true }));
}

export async function runJob(
  job: HostJob,
  readBytes: (key: string) => Promise<Uint8Array>,
): Promise<RenderResult | string> {
  if (job.type === 'inspect') return inspectPdf(await readBytes(job.key));
  if (typeof WebAssembly === 'undefined') return { pagesMarkup: paginateInBrowser(job.layout) };

  engine ??= createPdfEngine(readBytes);
  const images = await Promise.all(
    job.images.map(async ({ fileId, key }) => ({ fileId, bytes: await readBytes(key) })),
  );
  return { pdfBase64: toBase64(await engine(job.layout, images)) };
}
