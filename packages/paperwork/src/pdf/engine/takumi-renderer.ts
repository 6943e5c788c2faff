import initializeWasm, { PdfRenderer, type MeasuredSize } from 'takumi-pdf/no-init';
import { getImageSource } from '../html';
import type { PdfLayout } from '../layout';
import { selectFonts } from './fonts';
import type { LoadAsset, PdfImage } from './pdf-engine';
import { PAGE_CSS } from './render-markup';

export const TAKUMI_FILE_NAME = 'takumi_pdf_wasm_bg.wasm';

interface TakumiSession {
  measureMarkup: (markup: string) => Promise<MeasuredSize>;
  renderPdf: (markup: string, images: PdfImage[]) => Promise<Uint8Array>;
}

export async function loadTakumi(loadAsset: LoadAsset): Promise<PdfRenderer> {
  await initializeWasm({ module_or_path: (await loadAsset(TAKUMI_FILE_NAME)) as BufferSource });
  return new PdfRenderer();
}

/** Loads the fonts that the text of `layout` needs. */
export async function openTakumiSession(
  renderer: PdfRenderer,
  layout: PdfLayout,
  loadAsset: LoadAsset,
): Promise<TakumiSession> {
  const fonts = selectFonts(JSON.stringify(layout).normalize('NFC'), layout.language);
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
  const fontFamilies = [...new Set(fonts.map((font) => font.family))];
  const options = { size: 'a4', css: PAGE_CSS, fontFamilies, lang: layout.language } as const;

  return {
    measureMarkup: (markup) => renderer.measure(markup, options),
    renderPdf: (markup, images) =>
      renderer.render(markup, {
        ...options,
        margin: 0,
        tagged: false,
        // A character of a script without a font shows as a box rather than disappearing.
        uncoveredText: 'placeholder',
        metadata: { title: layout.title, authors: [layout.author] },
        images: {
          cache: 'none',
          sources: images.map(({ fileId, bytes }) => ({
            src: getImageSource(fileId),
            data: bytes,
          })),
        },
      }),
  };
}
