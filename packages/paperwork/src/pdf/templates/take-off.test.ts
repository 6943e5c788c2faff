import { calculateTakeOff } from '@craftsman/domain/take-offs/calculate-take-off';
import { buildWallWithWindows, WALL_PAINT } from '@craftsman/domain/test/take-off-builders';
import { expect, it } from 'vitest';
import { extractPdfText, readPdfPages } from '../../../test/read-pdf';
import { renderTemplate } from '../../../test/render-pdf';
import { createTakeOffLayout } from './take-off';

function renderSheet(pricing) {
  const { content } = buildWallWithWindows({ catalogItemId: 'paint' });
  const calculation = calculateTakeOff(content, { paint: WALL_PAINT });
  return renderTemplate(createTakeOffLayout, {
    title: '',
    date: '2027-01-08',
    calculation,
    pricing,
  });
}

async function renderSheetText(pricing) {
  return extractPdfText(await renderSheet(pricing));
}

it('aligns the quantities of rows with and without a price', async () => {
  const [{ items }] = await readPdfPages(await renderSheet({ currency: 'CHF', excludesVat: true }));
  const getRightEdge = (text) => items.find((item) => item.text === text).right;
  expect(getRightEdge('15')).toBeCloseTo(getRightEdge('12.6'), 0);
});

it('shows each step from the measurements to the amount', async () => {
  expect(await renderSheetText({ currency: 'CHF', excludesVat: true })).toMatch(
    /5\.00 × 3\.00 15 m² Abzug: Fenster 1\.20 × 1\.00 × 2 -2\.4 m² Netto 12\.6 m² 18\.50 233\.10/,
  );
});

it('can omit the prices', async () => {
  expect(await renderSheetText(null)).not.toMatch(/CHF|18\.50|233\.10/);
});

it('does not mention VAT for a company that is not registered', async () => {
  expect(await renderSheetText({ currency: 'CHF', excludesVat: false })).not.toContain('MWST');
});
