import { expect, it } from 'vitest';
import { LANGUAGES } from './languages';
import { loadLocalization } from './localization';

async function loadFormats(language, country = 'CH', formatLocale = null) {
  return (await loadLocalization({ language, country, formatLocale })).formats;
}

it.each([
  ['de', 'CH', 'CHF\u00a01’234’567.50'],
  ['de', 'DE', '1.234.567,50\u00a0CHF'],
  ['en', 'US', 'CHF\u00a01,234,567.50'],
])('formats money in %s-%s', async (language, country, expected) => {
  expect((await loadFormats(language, country)).formatMoney('1234567.5', 'CHF')).toBe(expected);
});

it('formats an amount beyond the precision of a float', async () => {
  expect((await loadFormats('de')).formatAmount('-90071992547409.93')).toBe(
    '-90’071’992’547’409.93',
  );
});

it('applies a preset to numbers and keeps the names of the language', async () => {
  const formats = await loadFormats('de', 'CH', 'en-US');
  expect([formats.formatDate('2027-03-01'), formats.formatLongDate('2027-03-01')]).toEqual([
    '03/01/2027',
    'Montag, 1. März 2027',
  ]);
});

it('prints the wall-clock time of an instant, whatever its offset', async () => {
  expect((await loadFormats('de')).formatDateTime('2027-01-08T23:30:00.000-08:00')).toBe(
    '08.01.2027, 23:30',
  );
});

it.each(LANGUAGES)('dates in $code with the Gregorian year and Latin digits', async ({ code }) => {
  const formats = await loadFormats(code);
  expect([formats.formatDate('2027-01-31'), formats.formatLongDate('2027-01-31')]).toEqual([
    expect.stringMatching(/31.*2027|2027.*31/),
    expect.stringMatching(/31.*2027|2027.*31/),
  ]);
});
