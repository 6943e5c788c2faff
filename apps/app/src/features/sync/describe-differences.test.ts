import { buildLine } from '@craftsman/domain/test/record-builders';
import { loadLocalization } from '@craftsman/i18n/localization';
import { expect, it } from 'vitest';
import { describeDifferences } from './describe-differences';

const localization = await loadLocalization({ language: 'en', country: 'GB', formatLocale: null });

function describeTexts(collection, current, other, namesById = {}) {
  const differences = describeDifferences(current, other, { collection, localization, namesById });
  return differences.map(({ label, currentText, otherText }) => [label, currentText, otherText]);
}

it('shows only the lines that differ', () => {
  const line = buildLine();
  const extraLine = buildLine({ description: 'Decke', qty: '12.5', unitPrice: '38' });
  expect(describeTexts('documents', { lines: [line] }, { lines: [line, extraLine] })).toEqual([
    ['Lines', '–', 'Decke\n12.5 m² × 38.00'],
  ]);
});

it('shows a name instead of an id', () => {
  const namesById = { a: 'Regula Müller', b: 'Beat Keller' };
  expect(describeTexts('projects', { customerId: 'a' }, { customerId: 'b' }, namesById)).toEqual([
    ['Customer', 'Regula Müller', 'Beat Keller'],
  ]);
});

it("shows a status in the user's words", () => {
  expect(describeTexts('documents', { status: 'cancelled' }, { status: 'paid' })).toEqual([
    ['Status', 'Cancelled', 'Paid'],
  ]);
});
