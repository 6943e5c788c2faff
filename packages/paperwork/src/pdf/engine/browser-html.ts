import { toBase64 } from '@exodus/bytes/base64.js';
import type { PdfImage } from './pdf-engine';
import { getImageSource, PAGE_CSS } from './render-markup';

const PNG_FIRST_BYTE = 0x89;

/** The standard allows each of these typefaces on the slip, and they have the same widths. */
export const BROWSER_FONT_FAMILY = "'Liberation Sans', Arial, Helvetica, sans-serif";

const BROWSER_CSS = `
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box }
  body { margin: 0; font-family: ${BROWSER_FONT_FAMILY}; -webkit-text-size-adjust: none }
  ${PAGE_CSS}
`;

/** Wraps the result of `renderMarkup` in a document that a browser can print instead of the engine. */
export function createBrowserHtml(pagesMarkup: string, images: PdfImage[]): string {
  const body = images.reduce((markup, { fileId, bytes }) => {
    const mime = bytes[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/jpeg';
    return markup.replaceAll(
      `"${getImageSource(fileId)}"`,
      `"data:${mime};base64,${toBase64(bytes)}"`,
    );
  }, pagesMarkup);
  return `<!doctype html><meta charset="utf-8"><style>${BROWSER_CSS}</style>${body}`;
}
