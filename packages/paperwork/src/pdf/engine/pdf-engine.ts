import initializeWasm, { PdfRenderer } from 'takumi-pdf/no-init';
import { getImageSource } from '../html';
import type { PdfLayout } from '../layout';
import { selectFonts } from './fonts';
import { createMeasurer, type Measurer } from './measurer';
import { PAGE_CSS } from './page-style';
import { renderPages } from './render-pages';

export const ENGINE_FILE_NAME = 'takumi_pdf_wasm_bg.wasm';

/** Reads a font or the engine's WebAssembly module by its file name. */
export type LoadAsset = (fileName: string) => Promise<Uint8Array>;

export interface PdfImage {
  fileId: string;
  bytes: Uint8Array;
}

/** The interface of the engine in Node, in the web worker and in the phone's web view. */
export type RenderLayout = (layout: PdfLayout, images: PdfImage[]) => Promise<Uint8Array>;

/** Loads each asset on first use. If `loadAsset` rejects, so does that render, and the next retries. */
export async function createPdfEngine(loadAsset: LoadAsset): Promise<RenderLayout> {
  await initializeWasm({ module_or_path: (await loadAsset(ENGINE_FILE_NAME)) as BufferSource });
  const renderer = new PdfRenderer();
  let cached: { fontKey: string; measurer: Measurer } | undefined;

  async function registerFonts(layout: PdfLayout): Promise<string[]> {
    const fonts = selectFonts(JSON.stringify(layout), layout.language);
    await Promise.all(
      fonts.map(({ family, fileName, weight }) =>
        renderer.registerFont({
          key: fileName,
          name: family,
          weight,
          data: () => loadAsset(fileName),
        }),
      ),
    );
    return [...new Set(fonts.map((font) => font.family))];
  }

  return async (layout, images) => {
    const fontFamilies = await registerFonts(layout);
    const options = { size: 'a4', css: PAGE_CSS, fontFamilies, lang: layout.language } as const;
    // Measurements hold only for the fonts with which they were taken.
    const fontKey = [layout.language, ...fontFamilies].join();
    if (cached?.fontKey !== fontKey)
      cached = { fontKey, measurer: createMeasurer((markup) => renderer.measure(markup, options)) };

    return renderer.render(await renderPages(layout, cached.measurer), {
      ...options,
      margin: 0,
      tagged: false,
      // A character of a script without a font shows as a box rather than disappearing.
      uncoveredText: 'placeholder',
      metadata: { title: layout.title, authors: [layout.author] },
      images: {
        cache: 'none',
        sources: images.map(({ fileId, bytes }) => ({ src: getImageSource(fileId), data: bytes })),
      },
    });
  };
}
