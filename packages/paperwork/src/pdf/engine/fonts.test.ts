import { buildLine } from '@craftsman/domain/test/record-builders';
import { expect, test } from 'vitest';
import { loadNodeAsset } from '../../../cli/load-node-asset';
import { countFontFaults, extractPdfText, readPdfPages } from '../../../test/read-pdf';
import { renderDocument } from '../../../test/render-document';
import { buildLetterhead } from '../../../test/render-pdf';
import { applyTemplate } from '../layout';
import { createLetter } from '../letter';
import { selectFonts } from './fonts';
import { createPdfEngine } from './pdf-engine';

const SAMPLES = {
  'extended Latin': 'Fatură Çmimi Łódź Kurdî Řádek İş Sąskaita',
  Vietnamese: 'Hóa đơn sơn tường',
  Greek: 'Τιμολόγιο',
  Cyrillic: 'Рахунок Ѓорѓи ґ ї',
  Arabic: 'شركة النور، ١٢٣',
  'Persian and Urdu': 'گچ\u200cکاری ٹھیک ہے۔',
  Hebrew: 'חשבונית ₪',
  Ethiopic: 'ሕሳብ ክፍሊት።',
  Tamil: 'விலைப்பட்டியல்',
  Devanagari: 'दीवार की पुताई।',
  Bengali: 'দেয়াল রং করা।',
  Thai: 'ใบแจ้งหนี้',
  Chinese: '粉刷墙壁，发票。',
  Japanese: '壁の塗装・請求書',
  Korean: '벽 도장 청구서',
  symbols: '😀 👍🏽 ❤️ ✓ ⌀ ≤ → ①',
};

function renderDescription(description, options) {
  return renderDocument({ lines: [buildLine({ description })] }, options);
}

async function findItem(bytes, text) {
  const [page] = await readPdfPages(bytes);
  return page.items.find((item) => item.text.includes(text));
}

test.each(Object.entries(SAMPLES))('a German invoice has all glyphs for %s', async (_, sample) => {
  const bytes = await renderDocument({ title: sample, closingText: sample });
  expect(await countFontFaults(bytes)).toEqual({ missingFontCount: 0, missingGlyphCount: 0 });
});

test.each(['Ethiopic', 'Tamil', 'Devanagari', 'Bengali', 'Thai', 'Chinese', 'Japanese', 'Korean'])(
  'copied %s text equals the typed text',
  async (script) => {
    expect(await extractPdfText(await renderDescription(SAMPLES[script]))).toContain(
      SAMPLES[script],
    );
  },
);

test('a script without a font shows as boxes', async () => {
  expect(await countFontFaults(await renderDescription('Հայ'))).toMatchObject({
    missingGlyphCount: 3,
  });
});

test('Arabic letters are joined', async () => {
  const joined = await findItem(await renderDescription('سسسس'), 'سسسس');
  const isolated = await findItem(await renderDescription('س'), 'س');
  expect(joined.right - joined.left).toBeLessThan(3.5 * (isolated.right - isolated.left));
});

test('Hebrew runs from right to left', async () => {
  // pdf.js reads right-to-left glyphs from the right, so reversed glyphs would give תלד.
  expect(await extractPdfText(await renderDescription('דלת'))).toContain('דלת');
});

test('digits and a phone number keep their order in an Arabic document', async () => {
  const options = { company: { phone: '+41 31 555 01 10' }, customer: { language: 'ar' } };
  expect(await extractPdfText(await renderDescription('فاتورة 1984', options))).toMatch(
    /\+41 31 555 01 10.*1984/,
  );
});

test.each(['', ' 😀'])('markup in a text stays text%s', async (suffix) => {
  const markup = '<script>"&amp;"</script>';
  expect(await extractPdfText(await renderDescription(markup + suffix))).toContain(markup);
});

test('a Korean name needs only a few slices', () => {
  expect(selectFonts('김민준', 'de').length).toBeLessThan(6);
});

test('a font that cannot be loaded fails the render', async () => {
  const renderLayout = createPdfEngine((fileName) =>
    fileName.includes('-kr-') ? Promise.reject(new Error('offline')) : loadNodeAsset(fileName),
  );
  const layout = await applyTemplate(
    createLetter,
    { title: '청구서', details: [], blocks: [] },
    buildLetterhead(),
  );
  await expect(renderLayout(layout, [])).rejects.toThrow('offline');
});
