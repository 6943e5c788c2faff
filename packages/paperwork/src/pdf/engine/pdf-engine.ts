import type { PdfLayout } from '../layout';
import { createFontLoader } from '../text/font-stack';
import { createTextShaper } from '../text/text-shaper';
import { createImageConverter } from '../writer/raster-image';
import { writePdf } from '../writer/write-pdf';
import { composePages } from './compose-pages';

/** Reads a font by its file name. */
export type LoadAsset = (fileName: string) => Promise<Uint8Array>;

export interface PdfImage {
  fileId: string;
  /** A PNG or a JPEG. */
  bytes: Uint8Array;
}

/** The interface of the engine in Node, in the web worker and in the phone's web view. */
export type RenderLayout = (layout: PdfLayout, images: PdfImage[]) => Promise<Uint8Array>;

/** If `loadAsset` rejects, so does that render, and the next render tries again. */
export function createPdfEngine(loadAsset: LoadAsset): RenderLayout {
  const loadFonts = createFontLoader(loadAsset);
  const convertImage = createImageConverter();

  return async (layout, images) => {
    const shaper = createTextShaper(await loadFonts(layout));
    const pages = composePages(layout, shaper.measureText);
    const rasterImages = new Map(images.map((image) => [image.fileId, convertImage(image)]));
    return writePdf(pages, layout, shaper, rasterImages);
  };
}
