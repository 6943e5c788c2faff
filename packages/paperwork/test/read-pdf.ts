import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createCanvas } from '@napi-rs/canvas';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { loadPdfjs } from './load-pdfjs';

const { getDocument, OPS } = await loadPdfjs();

const MM_PER_PT = 25.4 / 72;

// Without the binary, zxing-wasm would download it.
const zxingPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(zxingPath)).buffer } });

async function readDocument<Value>(
  bytes: Uint8Array,
  read: (pdf: PDFDocumentProxy) => Promise<Value>,
) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  return read(pdf).finally(() => pdf.destroy());
}

async function readPageItems(pdf: PDFDocumentProxy, pageNumber: number) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  return items
    .filter((item) => 'str' in item)
    .map(({ str, transform, width, height }) => ({
      text: str.replace(/\p{Cf}/gu, ''),
      left: transform[4] * MM_PER_PT,
      right: (transform[4] + width) * MM_PER_PT,
      top: (page.view[3] - transform[5] - height) * MM_PER_PT,
      baseline: (page.view[3] - transform[5]) * MM_PER_PT,
    }))
    .filter((item) => item.text.trim() !== '');
}

/** pdf.js may split a word into several items, which then touch each other. */
function joinItems(items: { text: string; left: number; right: number }[]) {
  const texts = items.map(({ text, left }, index) =>
    Math.abs(left - items[index - 1]?.right) < 0.3 ? text : ` ${text}`,
  );
  return texts.join('').replace(/\s+/g, ' ').trim();
}

/** Per page, its text and the runs of that text, positioned in millimetres from the top left. */
export function readPdfPages(bytes: Uint8Array) {
  return readDocument(bytes, (pdf) =>
    Promise.all(
      Array.from({ length: pdf.numPages }, async (_, index) => {
        const items = await readPageItems(pdf, index + 1);
        return { items, text: joinItems(items) };
      }),
    ),
  );
}

/** The text of all pages, with each run of white space as one space. */
export async function extractPdfText(bytes: Uint8Array) {
  return (await readPdfPages(bytes)).map((page) => page.text).join(' ');
}

/** Returns RGBA pixels. A `pageNumber` of -1 selects the last page. */
export function rasterizePdfPage(bytes: Uint8Array, pageNumber = 1, pixelsPerMm = 4) {
  return readDocument(bytes, async (pdf) => {
    const page = await pdf.getPage(pageNumber === -1 ? pdf.numPages : pageNumber);
    const viewport = page.getViewport({ scale: pixelsPerMm * MM_PER_PT });
    const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
    await page.render({ canvas, viewport }).promise;
    return canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  });
}

export function countPixels({ data }: { data: Uint8ClampedArray }, rgb: number[], tolerance = 40) {
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (rgb.every((value, channel) => Math.abs(data[offset + channel] - value) <= tolerance))
      pixelCount++;
  }
  return pixelCount;
}

/** Returns the lines of the QR code in pixels or in an encoded image, or `null` if there is none. */
export async function decodeQrCode(image: Parameters<typeof readBarcodes>[0]) {
  const [code] = await readBarcodes(image, { formats: ['QRCode'] });
  return code ? new TextDecoder().decode(code.bytes).split('\n') : null;
}

/** Scans the last page. */
export async function decodePdfQrCode(bytes: Uint8Array) {
  return decodeQrCode(await rasterizePdfPage(bytes, -1, 8));
}

/** Counts the fonts that are not embedded, and the characters that print as a box, which is code 0. */
export function countFontFaults(bytes: Uint8Array) {
  return readDocument(bytes, async (pdf) => {
    const counts = { missingFontCount: 0, missingGlyphCount: 0 };
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const { fnArray, argsArray } = await page.getOperatorList();
      const listArguments = (operator: number) =>
        argsArray.filter((_, index) => fnArray[index] === operator);
      const fontIds = [...new Set(listArguments(OPS.setFont).map(([id]) => id))];
      const glyphs = listArguments(OPS.showText).flat(2);
      counts.missingFontCount += fontIds.filter((id) => page.commonObjs.get(id).missingFile).length;
      counts.missingGlyphCount += glyphs.filter((glyph) => glyph.originalCharCode === 0).length;
    }
    return counts;
  });
}
