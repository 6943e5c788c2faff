import { randomUUID } from 'node:crypto';
import { buildMaterialEntry, buildReportFields } from '@craftsman/domain/test/site-builders';
import { expect, it } from 'vitest';
import { countPixels, extractPdfText, rasterizePdfPage } from '../../../test/read-pdf';
import { buildLetterhead, createSolidImage, renderTemplate } from '../../../test/render-pdf';
import { createWorkReportLayout } from './work-report';

function renderReport(reportOverrides = {}, printableOverrides = {}, images = {}) {
  const letterhead = buildLetterhead();
  const report = buildReportFields(reportOverrides);
  const printable = { report, letterhead, chargesVat: true, photos: [], ...printableOverrides };
  return renderTemplate(createWorkReportLayout, printable, letterhead, images);
}

it('prints hours, materials and the total', async () => {
  const text = await extractPdfText(await renderReport());
  expect(text).toContain('Luca Bianchi 4 Std. 95.00 380.00');
  expect(text).toContain('Dispersion weiss 5 l 12.40 62.00');
  expect(text).toContain('Total exkl. MWST 442.00');
});

it('prints no price if prices are hidden', async () => {
  const text = await extractPdfText(await renderReport({ showsPrices: false }));
  expect(text).toContain('Luca Bianchi 4 Std.');
  expect(text).not.toMatch(/CHF|\.00|12\.40/);
});

it('does not mention VAT for a company that is not registered', async () => {
  expect(await extractPdfText(await renderReport({}, { chargesVat: false }))).not.toContain('MWST');
});

it('marks extra work', async () => {
  expect(await extractPdfText(await renderReport({ isExtraWork: true }))).toContain('Zusatzarbeit');
});

it('prints every line of a report that fills several pages', async () => {
  const materials = Array.from({ length: 70 }, () => buildMaterialEntry());
  const text = await extractPdfText(await renderReport({ materials }));
  expect(text.match(/Dispersion weiss/g)).toHaveLength(70);
});

it('prints an attached photo', async () => {
  const photo = {
    fileId: randomUUID(),
    width: 400,
    height: 300,
    markupJson: '[]',
    caption: '',
    tag: 'progress',
    fixedAt: null,
    takenAt: '2027-01-08T10:00:00+01:00',
  };
  const images = { [photo.fileId]: createSolidImage('#00ff00') };
  const lastPage = await rasterizePdfPage(await renderReport({}, { photos: [photo] }, images), -1);
  expect(countPixels(lastPage, [0, 255, 0])).toBeGreaterThan(50_000);
});
