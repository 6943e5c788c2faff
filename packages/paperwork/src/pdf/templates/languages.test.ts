import { buildReportFields } from '@craftsman/domain/test/site-builders';
import { LANGUAGES } from '@craftsman/i18n/languages';
import { describe, expect, it } from 'vitest';
import { countFontFaults } from '../../../test/read-pdf';
import { renderDocument } from '../../../test/render-document';
import { buildLetterhead, createSolidImage, renderTemplate } from '../../../test/render-pdf';
import { createPhotoReportLayout } from './photo-report';
import { createWorkReportLayout } from './work-report';

const IMAGES = { image: createSolidImage('teal', 40, 30, 'jpeg') };
const PHOTO = {
  fileId: 'image',
  width: 40,
  height: 30,
  markupJson: '[]',
  caption: '',
  tag: 'defect',
  fixedAt: '2027-01-07',
  takenAt: '2027-01-06T14:05:00+01:00',
};

/** Returns one grapheme per distinct character, which keeps a combining mark on a letter of its script. */
function createCharacterSample(text) {
  const graphemes = new Set(text.match(/\P{M}\p{M}*/gu));
  const entries = [...graphemes].flatMap((grapheme) =>
    Array.from(grapheme, (character) => [character, grapheme]),
  );
  return [...new Map(entries).values()].join(' ');
}

async function expectCompleteFonts(bytes) {
  expect(await countFontFaults(bytes)).toEqual({ missingFontCount: 0, missingGlyphCount: 0 });
}

describe.each(LANGUAGES)('PDFs in $code', ({ code, loadBundle }) => {
  const letterhead = buildLetterhead({}, { language: code });

  it('print an invoice with every character of the catalog', async () => {
    const { catalog } = await loadBundle();
    const closingText = createCharacterSample(JSON.stringify(catalog));
    await expectCompleteFonts(
      await renderDocument({ closingText }, { customer: { language: code } }),
    );
  });

  it('print a work report', async () => {
    const report = { report: buildReportFields(), letterhead, chargesVat: true, photos: [] };
    await expectCompleteFonts(await renderTemplate(createWorkReportLayout, report, letterhead));
  });

  it('print a photo report', async () => {
    const report = { date: '2027-01-08', photos: [PHOTO] };
    await expectCompleteFonts(
      await renderTemplate(createPhotoReportLayout, report, letterhead, IMAGES),
    );
  });
});
