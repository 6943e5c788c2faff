import { UNITS } from '@craftsman/domain/records/field-types';
import { LANGUAGES } from '@craftsman/i18n/languages';
import { loadTranslator } from '@craftsman/i18n/translator';
import { expect, it } from 'vitest';
import { getUnitLabels } from '../exports/field-labels';
import { readPastedLines } from './pasted-lines';

it('leaves text without tabs to the text field', () => {
  expect(readPastedLines('Wände\nstreichen')).toBeNull();
});

it.each([
  "Wände\t12,5\tm²\t1'018.50\r\n",
  "1.1\tWände\t12.5\tqm\t1018.50\t12'731.25",
  '12.5\tm2\tWände\t1018.50',
  'Wände\tm2\t12.5\t1018.50',
  'Preis\tEinheit\tMenge\tBezeichnung\n1018.50\tm2\t12.5\tWände',
])('reads the columns of %j', (text) => {
  expect(readPastedLines(text).value).toEqual([
    { type: 'item', description: 'Wände', qty: '12.5', unit: 'm2', unitPrice: '1018.5' },
  ]);
});

it('makes a text line of a row without numbers', () => {
  expect(readPastedLines('Küche\t\t\nWände\t2\t18').value[0]).toEqual({
    type: 'text',
    description: 'Küche',
  });
});

it('makes a lump sum of a row with the unit "pauschal"', () => {
  expect(readPastedLines('Abdecken\t1\tpauschal\t250').value).toMatchObject([
    { type: 'lumpSum', unitPrice: '250' },
  ]);
});

it.each([
  ['"Wände\nweiss"', 'Wände\nweiss'],
  ['"Extra" matt', '"Extra" matt'],
])('reads the quoted cell %j', (cell, description) => {
  expect(readPastedLines(`${cell}\t2\t18`).value).toMatchObject([{ description }]);
});

it('refuses an ambiguous price and quotes it', () => {
  expect(readPastedLines('Wände\t2\t1.234').problems).toMatchObject([
    { params: { value: '1.234' } },
    { code: 'ambiguousPrice' },
  ]);
});

it('reads the units as the interface writes them, in every language', async () => {
  for (const { code } of LANGUAGES) {
    const labels = getUnitLabels((await loadTranslator(code)).t);
    const text = UNITS.map((unit) => `Wände streichen\t2\t${labels[unit]}\t18`).join('\n');
    expect(readPastedLines(text, labels).value, code).toMatchObject(
      UNITS.map((unit) => ({ unit })),
    );
  }
});

it('refuses more than 500 columns', () => {
  expect(readPastedLines(`Wände${'\t'.repeat(500)}18`).problems).toMatchObject([
    { code: 'tooManyColumns' },
  ]);
});
