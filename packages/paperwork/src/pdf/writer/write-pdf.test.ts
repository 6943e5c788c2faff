import { buildDocumentFields } from '@craftsman/domain/test/document-builders';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { encode as encodePng } from 'fast-png';
import { expect, test } from 'vitest';
import { loadNodeAsset } from '../../../cli/load-node-asset';
import { countPixels, extractPdfText, rasterizePdfPage } from '../../../test/read-pdf';
import { renderDocument } from '../../../test/render-document';
import { buildLetterhead, renderTemplate } from '../../../test/render-pdf';
import { createParagraph } from '../blocks';
import { selectFonts } from '../engine/fonts';
import { PX_PER_MM } from '../engine/geometry';
import { createPdfEngine } from '../engine/pdf-engine';
import { applyTemplate } from '../layout';
import { createLetter } from '../letter';
import { COLORS, getRowMetrics } from '../row-styles';
import { createDocumentLayout } from '../templates/document';

test('a German invoice loads only the base fonts', async () => {
  const fileNames = [];
  const renderLayout = createPdfEngine((fileName) => {
    fileNames.push(fileName);
    return loadNodeAsset(fileName);
  });
  const data = { document: { ...buildDocumentFields(), id: '1' }, slipMode: 'withAmount' };
  await renderLayout(await applyTemplate(createDocumentLayout, data, buildLetterhead()), []);

  expect(fileNames).toEqual(['LiberationSans-Regular.ttf', 'LiberationSans-Bold.ttf']);
});

test('PDF syntax in a text stays text', async () => {
  const name = ') Tj ET \\ >> endobj (';
  expect(await extractPdfText(await renderDocument({}, { company: { name } }))).toContain(name);
});

test('every cross-reference points at its object', async () => {
  const source = Buffer.from(await renderDocument()).toString('latin1');
  const table = source.slice(Number(source.match(/startxref\n(\d+)/)[1]));
  const offsets = table.match(/\d{10}(?= 00000 n)/g).map(Number);

  expect(offsets.map((offset) => parseInt(source.slice(offset)))).toEqual(
    offsets.map((_, index) => index + 1),
  );
});

test('the same document gives the same bytes', async () => {
  expect(Buffer.compare(await renderDocument(), await renderDocument())).toBe(0);
});

test('an earlier document does not change the bytes of a later one', async () => {
  const expectedBytes = await renderDocument();
  await renderDocument({ closingText: 'Łódź Жук' });
  expect(Buffer.compare(await renderDocument(), expectedBytes)).toBe(0);
});

/** A square logo is 24 mm wide, and the page is rasterised at one pixel per millimetre. */
const MIN_LOGO_PIXEL_COUNT = 22 ** 2;

test.each([
  ['grey', { channels: 1, data: Uint8Array.of(90) }, [90, 90, 90]],
  ['translucent grey', { channels: 2, data: Uint8Array.of(0, 165) }, [90, 90, 90]],
  ['16-bit', { depth: 16, data: Uint16Array.of(0xc800, 0, 0, 0xffff) }, [200, 0, 0]],
  ['indexed', { channels: 1, palette: [[200, 0, 0]], data: Uint8Array.of(0) }, [200, 0, 0]],
])('a %s PNG keeps its colour', async (fileId, png, expectedColor) => {
  const images = { [fileId]: encodePng({ width: 1, height: 1, ...png }) };
  const pdf = await renderDocument({ kind: 'quote' }, { company: { logoFileId: fileId }, images });
  const page = await rasterizePdfPage(pdf, 1, 1);
  expect(countPixels(page, expectedColor, 2)).toBeGreaterThan(MIN_LOGO_PIXEL_COUNT);
});

/** A canvas thins small text, so the reference is drawn large. */
const CANVAS_SCALE = 13;

function sumInk({ data }) {
  let ink = 0;
  for (let offset = 0; offset < data.length; offset += 4) ink += 255 - data[offset];
  return ink;
}

async function measurePdfInk(text) {
  const pdf = await renderTemplate(
    (...args) => ({ ...createLetter(...args), blocks: [createParagraph(text, 'title')] }),
    { title: '', details: [], blocks: [] },
  );
  return sumInk(await rasterizePdfPage(pdf, 1, PX_PER_MM));
}

async function measureCanvasInk(text) {
  const { fileName, boldFileName = fileName } = selectFonts(text, 'de').at(-1);
  GlobalFonts.register(await loadNodeAsset(boldFileName), boldFileName);
  const context = createCanvas(4000, 500).getContext('2d');
  context.fillStyle = COLORS.white;
  context.fillRect(0, 0, 4000, 500);
  context.fillStyle = COLORS.ink;
  context.font = `${CANVAS_SCALE * getRowMetrics('title').fontSize}px "${boldFileName}"`;
  context.fillText(text, 50, 350);
  return sumInk(context.getImageData(0, 0, 4000, 500)) / CANVAS_SCALE ** 2;
}

test.each(['äéñőŞệЙώäéñőŞệЙώ', 'दीवार की पुताई क्षेत्रफल'])(
  'the subset draws %s with as much ink as the whole font',
  async (text) => {
    const textInk = (await measurePdfInk(text)) - (await measurePdfInk(''));
    expect(textInk / (await measureCanvasInk(text))).toBeCloseTo(1, 1);
  },
);
