import { getCalendarPeriod } from '@craftsman/domain/ledger/period';
import { buildLine } from '@craftsman/domain/test/record-builders';
import { loadTranslator } from '@craftsman/i18n/translator';
import { unzipFiles } from '@craftsman/paperwork/imports/unzip';
import { buffer } from 'node:stream/consumers';
import { beforeEach, describe, expect, test } from 'vitest';
import { shiftClock } from '../../../dev/sample/shift-clock';
import {
  ALL_TIME,
  bookManualEntry,
  issueCreditNote,
  issueInvoice,
  loadSummary,
} from '../../../test/bookkeeping-helpers';
import { openSeededStore } from '../../../test/open-test-store';
import { updateCompany } from '../company/company';
import { saveFile } from '../files/file-content';
import { loadProjectFigures } from '../money/project-figures';
import { cancelDocument } from '../payments/cancellation';
import { markInvoicePaid, recordPayment } from '../payments/payments';
import { exportArchive, exportJournal, exportSummary } from './bookkeeping-exports';
import { listLedgerEntries, updateManualEntry } from './ledger-entries';
import { loadSummaries } from './summary';

const JANUARY = getCalendarPeriod('month', '2027-01-08');
const FEBRUARY = getCalendarPeriod('month', '2027-01-08', 1);
const { t } = await loadTranslator('en');

let store;
let project;

beforeEach(async () => {
  ({ store, project } = await openSeededStore({ netTaxRate: '5.3' }));
});

describe('summary', () => {
  test.each([
    [
      'onInvoicing',
      { profit: '400.00', vat: { parts: [{ collected: '81.00', input: '8.10', owed: '72.90' }] } },
    ],
    [
      'onPayment',
      { profit: '400.00', vat: { parts: [{ collected: '40.50', input: '8.10', owed: '32.40' }] } },
    ],
    [
      'netTaxRate',
      { profit: '432.40', vat: { parts: [{ collected: '81.00', input: '0.00', owed: '57.29' }] } },
    ],
    ['notRegistered', { profit: '432.40', vat: null }],
  ])('a half-paid invoice and an expense under %s', async (vatMethod, expected) => {
    await recordPayment(store, (await issueInvoice(store)).id, {
      date: '2027-01-31',
      amount: '540.50',
    });
    await bookManualEntry(store, { date: '2027-01-01' });
    await updateCompany(store, { vatMethod });
    expect(await loadSummary(store, JANUARY)).toMatchObject(expected);
  });

  describe.each(['onInvoicing', 'onPayment'])('under %s', (vatMethod) => {
    test.each([
      ['a cancellation', (laterStore, { id }) => cancelDocument(laterStore, id)],
      ['a credit note', (laterStore, { id, total }) => issueCreditNote(laterStore, id, total)],
    ])('%s corrects the VAT on its own date', async (_, correctInvoice) => {
      await updateCompany(store, { vatMethod });
      const invoice = await issueInvoice(store);
      await markInvoicePaid(store, invoice.id);
      await correctInvoice(shiftClock(store, 30), invoice);
      expect((await loadSummary(store, JANUARY)).vat.owed).toBe('81.00');
      expect((await loadSummary(store, FEBRUARY)).vat.owed).toBe('-81.00');
    });
  });

  test('currencies are not added together', async () => {
    await bookManualEntry(store, { currency: 'EUR', amount: '119.00', vatRate: '19' });
    expect(await loadSummaries(store, JANUARY)).toMatchObject([
      { currency: 'CHF', expenses: '0.00' },
      { currency: 'EUR', expenses: '100.00' },
    ]);
  });
});

test('project figures exclude VAT and the rounding', async () => {
  const content = { projectId: project.id, lines: [buildLine({ unitPrice: '123' })] };
  await issueInvoice(store, { ...content, kind: 'quote' });
  await markInvoicePaid(store, (await issueInvoice(store, content)).id);
  await bookManualEntry(store, { projectId: project.id });
  expect(await loadProjectFigures(store, project.id)).toMatchObject([
    { quoted: '123.00', spent: '100.00', invoiced: '123.00', paid: '123.00' },
  ]);
});

test('editing the amount recalculates the VAT', async () => {
  const entry = await updateManualEntry(store, (await bookManualEntry(store)).id, {
    amount: '216.20',
  });
  expect(entry.vatSplit).toEqual([{ vatRate: '8.1', net: '200.00', vat: '16.20' }]);
});

test.each([
  [{}, ['Beat', 'Müller', 'Garage']],
  [{ datePrefix: '2027-01' }, ['Müller']],
  [{ datePrefix: '2027', type: 'expense' }, ['Müller']],
  [{ type: 'vehicle' }, ['Garage']],
  [{ search: 'muller' }, ['Müller']],
])('the filter %j finds %j', async (filter, suppliers) => {
  await bookManualEntry(store, { supplier: 'Garage', date: '2026-12-31', category: 'vehicle' });
  await bookManualEntry(store, { supplier: 'Müller', date: '2027-01-31' });
  await bookManualEntry(store, {
    supplier: 'Beat',
    date: '2027-02-01',
    kind: 'income',
    category: 'sales',
  });
  const entries = await listLedgerEntries(
    store,
    { search: '', type: '', datePrefix: '', projectId: '', ...filter },
    10,
  );
  expect(entries.map((entry) => entry.supplier)).toEqual(suppliers);
});

describe('exports', () => {
  const readText = async (exportCsv) => Buffer.from(await exportCsv(store, ALL_TIME, t)).toString();

  test('the rounding is a journal row without VAT', async () => {
    await markInvoicePaid(
      store,
      (await issueInvoice(store, { lines: [buildLine({ unitPrice: '123' })] })).id,
    );
    expect(await readText(exportJournal)).toMatch(
      /;132\.96;;;8\.1%;123\.00;9\.96;\r\n.*;-0\.01;;;;-0\.01;0\.00;/,
    );
  });

  test('a supplier does not become a formula', async () => {
    await bookManualEntry(store, { supplier: '=1+1' });
    expect(await readText(exportJournal)).toContain(`"'=1+1"`);
  });

  test('a company that is not registered exports no VAT', async () => {
    await bookManualEntry(store);
    await updateCompany(store, { vatMethod: 'notRegistered' });
    expect((await readText(exportJournal)) + (await readText(exportSummary))).not.toMatch(/VAT|%/);
  });

  test('the archive has safe, distinct paths', async () => {
    const file = {
      purpose: 'receipt',
      projectId: null,
      name: 'a',
      mime: 'application/pdf',
      bytes: Uint8Array.of(1),
    };
    const expense = { supplier: 'A/B', receiptFileId: (await saveFile(store, file)).id };
    await Promise.all([
      bookManualEntry(store, expense),
      bookManualEntry(store, expense),
      issueInvoice(store),
    ]);
    const options = {
      t,
      renderDocument: async () => Uint8Array.of(2),
      onProgress: () => undefined,
    };
    const archive = unzipFiles(await buffer(exportArchive(store, JANUARY, options)), () => true);
    expect(Object.keys(archive.value)).toEqual([
      'Summary.csv',
      'Journal.csv',
      'Invoices.csv',
      'Open invoices.csv',
      'Receipts/2027-01-08 108.10 A B.pdf',
      'Receipts/2027-01-08 108.10 A B (2).pdf',
      'Invoices/R-2027-0001 Regula Müller.pdf',
    ]);
  });
});
