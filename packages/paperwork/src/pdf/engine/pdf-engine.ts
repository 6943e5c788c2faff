import type { PdfLayout } from '../layout';
import { createImageConverter } from '../writer/raster-image';
import { writePdf } from '../writer/write-pdf';
import { loadBaseFonts } from './base-fonts';
import { composePages } from './compose-pages';
import { createMeasurer } from './measurer';
import { renderMarkup } from './render-markup';
import { loadTakumi, openTakumiSession } from './takumi-renderer';

/** Reads a font or a WebAssembly module by its file name. */
export type LoadAsset = (fileName: string) => Promise<Uint8Array>;

export interface PdfImage {
  fileId: string;
  bytes: Uint8Array;
}

/** The interface of the engine in Node, in the web worker and in the phone's web view. */
export type RenderLayout = (layout: PdfLayout, images: PdfImage[]) => Promise<Uint8Array>;

/** Calls `load` on first use, and again only after a failure. */
function loadOnce<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let promise: Promise<Value> | undefined;
  return () =>
    (promise ??= load().catch((error: unknown) => {
      promise = undefined;
      throw error;
    }));
}

/**
 * Most documents need no text shaping, and `writePdf` writes those many times faster than
 * takumi-pdf, which is loaded only for the others. If `loadAsset` rejects, so does that render.
 */
export function createPdfEngine(loadAsset: LoadAsset): RenderLayout {
  const getBaseFonts = loadOnce(() => loadBaseFonts(loadAsset));
  const getTakumi = loadOnce(() => loadTakumi(loadAsset));
  const convertImage = createImageConverter();

  return async (layout, images) => {
    const baseFonts = await getBaseFonts();
    const getSession = loadOnce(async () =>
      openTakumiSession(await getTakumi(), layout, loadAsset),
    );
    const measurer = createMeasurer(baseFonts, async (markup) =>
      (await getSession()).measureMarkup(markup),
    );
    const pages = await composePages(layout, measurer);
    const rasterImages = new Map(images.map((image) => [image.fileId, convertImage(image)]));
    return (
      writePdf(pages, layout, baseFonts, rasterImages) ??
      (await getSession()).renderPdf(renderMarkup(pages), images)
    );
  };
}
