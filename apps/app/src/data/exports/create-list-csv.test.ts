import { buildCustomerFields, buildLine } from '@craftsman/domain/test/record-builders';
import { LANGUAGES } from '@craftsman/i18n/languages';
import { loadTranslator } from '@craftsman/i18n/translator';
import { getFieldLabels } from '@craftsman/paperwork/exports/field-labels';
import { expect, it } from 'vitest';
import { importIntoStore } from '../../../test/import-into-store';
import { openSeededStore } from '../../../test/open-test-store';
import { createDraft } from '../documents/drafts';
import { issueDocument } from '../documents/issue-document';
import { createListCsv } from './create-list-csv';

const CUSTOMER = buildCustomerFields({
  company: 'Müller; "Söhne"',
  name: "'=شركة النور",
  street: 'Route 66',
  houseNo: '',
  country: 'US',
  email: 'a@example.ch',
  phone: '+41 79 123 45 67',
  notes: '=1+1\n- Hund',
  language: 'ar',
});
const ITEM = {
  name: '-10% Rohr 1/2"',
  articleNo: '007',
  unit: 'm3',
  unitPrice: '1.234',
  vatRate: '0',
};

const { t: translateEnglish } = await loadTranslator('en');

async function exportLines(store, list) {
  return new TextDecoder()
    .decode(await createListCsv(store, list, translateEnglish))
    .trim()
    .split('\r\n');
}

it.each([
  ['customers', 'customers', 'customers', CUSTOMER],
  ['catalog', 'catalogue', 'catalogItems', ITEM],
])(
  'imports the exported %s unchanged, in every language',
  async (list, kind, collection, fields) => {
    const { store } = await openSeededStore();
    await store.insert(collection, fields);
    for (const { code } of LANGUAGES) {
      const { t } = await loadTranslator(code);
      const plan = await importIntoStore(
        store,
        kind,
        await createListCsv(store, list, t),
        getFieldLabels(kind, t),
      );
      expect(
        plan.unchanged.map((row) => row.fields),
        code,
      ).toContainEqual(fields);
    }
  },
);

it('lists issued invoices and no drafts', async () => {
  const { store, project } = await openSeededStore();
  const content = { kind: 'invoice', projectId: project.id, lines: [buildLine()] };
  await createDraft(store, content);
  await issueDocument(store, (await createDraft(store, content)).id);
  expect((await exportLines(store, 'invoices')).slice(1)).toEqual([
    expect.stringMatching(
      /^2027-01-08;R-2027-0001;Invoice;Regula Müller;.*;CHF;100.00;8.10;108.10;108.10;\d\d( \d{5}){5}$/,
    ),
  ]);
});

it.each(['catalog', 'invoices'])(
  'omits VAT from the %s of a company that is not registered',
  async (list) => {
    const { store } = await openSeededStore({ vatMethod: 'notRegistered' });
    expect((await exportLines(store, list))[0]).not.toContain('VAT');
  },
);
