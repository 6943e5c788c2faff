import { expect, it } from 'vitest';
import { isolateParameters } from './isolate-parameters';
import { loadTranslator } from './translator';

const arabic = await loadTranslator('ar');

it('isolates a document number in a right-to-left sentence', () => {
  const text = isolateParameters(arabic).t('pdf.titles.standard', { number: '2027-001' });
  expect(text).toContain('\u20682027-001\u2069');
});

it('marks a right-to-left sentence that starts with a Latin word', () => {
  const { t } = isolateParameters({ ...arabic, t: () => 'Peter محجوز' });
  expect(t('agenda.alreadyBooked')).toBe('\u200fPeter محجوز');
});

it('still selects the plural form', () => {
  const params = { count: 2 };
  expect(isolateParameters(arabic).t('backup.age', params)).toBe(arabic.t('backup.age', params));
});

it('adds nothing to a left-to-right sentence', async () => {
  const { t } = isolateParameters(await loadTranslator('en'));
  expect(t('common.deleted', { name: 'Peter' })).toBe('Deleted: Peter');
});
