import { buildDocumentFields } from '@craftsman/domain/test/document-builders';
import { expect, test } from 'vitest';
import { loadNodeAsset } from '../../../cli/load-node-asset';
import { extractPdfText, rasterizePdfPage } from '../../../test/read-pdf';
import { renderDocument } from '../../../test/render-document';
import { buildLetterhead } from '../../../test/render-pdf';
import { createPdfEngine } from '../engine/pdf-engine';
import { applyTemplate } from '../layout';
import { createDocumentLayout } from '../templates/document';

/** Invisible, but it sends a document to takumi-pdf. */
const LEFT_TO_RIGHT_MARK = '\u200e';

async function measureInk(overrides) {
  const { data } = await rasterizePdfPage(await renderDocument({ kind: 'quote', ...overrides }));
  return data.reduce((sum, value) => sum + 255 - value, 0);
}

test('a German invoice is written without WebAssembly', async () => {
  const fileNames = [];
  const renderLayout = createPdfEngine((fileName) => {
    fileNames.push(fileName);
    return loadNodeAsset(fileName);
  });
  const data = { document: { ...buildDocumentFields(), id: '1' }, slipMode: 'withAmount' };
  await renderLayout(await applyTemplate(createDocumentLayout, data, buildLetterhead()), []);

  expect(fileNames).toEqual(['LiberationSans-Regular.ttf', 'LiberationSans-Bold.ttf']);
});

test('accented glyphs have as much ink as with takumi-pdf', async () => {
  const closingText = 'äéñőŞệЙώ '.repeat(200);
  const expectedInk = await measureInk({ closingText: closingText + LEFT_TO_RIGHT_MARK });
  expect((await measureInk({ closingText })) / expectedInk).toBeCloseTo(1, 1);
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
