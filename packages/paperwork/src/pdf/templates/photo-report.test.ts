import { MARKUP_COLORS, serializeMarkup } from '@craftsman/domain/photos/markup';
import { expect, it } from 'vitest';
import { findColorBounds } from '../../../test/find-color-bounds';
import { extractPdfText, rasterizePdfPage } from '../../../test/read-pdf';
import { buildLetterhead, createSolidImage, renderTemplate } from '../../../test/render-pdf';
import { createPhotoReportLayout } from './photo-report';

const PHOTO_COLOR = '#20C0C0';
const PHOTO = {
  fileId: 'image',
  width: 300,
  height: 400,
  markupJson: '[]',
  caption: '',
  tag: 'progress',
  fixedAt: null,
  takenAt: '2027-01-06T14:05:00+01:00',
};

function renderReport(photoFields, language = 'de') {
  return renderTemplate(
    createPhotoReportLayout,
    { date: '2027-01-08', photos: [{ ...PHOTO, ...photoFields }] },
    buildLetterhead({}, { language }),
    { image: createSolidImage(PHOTO_COLOR, PHOTO.width, PHOTO.height, 'jpeg') },
  );
}

it('prints the status, the time and the caption as text', async () => {
  const pdf = await renderReport({ tag: 'defect', fixedAt: '2027-01-07', caption: 'Riss <b>&' });
  expect(await extractPdfText(pdf)).toContain(
    '1. Mangel, behoben am 07.01.2027 06.01.2027, 14:05 Riss <b>&',
  );
});

it.each(['de', 'ar'])('places the markup on the photo in the language %s', async (language) => {
  const points = [
    { x: 0.1, y: 0.2 },
    { x: 0.5, y: 0.9 },
  ];
  const markupJson = serializeMarkup([{ type: 'circle', color: MARKUP_COLORS.red, points }]);
  const page = await rasterizePdfPage(await renderReport({ markupJson }, language));
  expect(findColorBounds(page, MARKUP_COLORS.red, PHOTO_COLOR)).toEqual({
    left: 0.1,
    top: 0.2,
    right: 0.5,
    bottom: 0.9,
  });
});
