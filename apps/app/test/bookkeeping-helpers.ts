import type { LineAction } from '@craftsman/domain/bank/line-proposal';
import type { Document } from '@craftsman/domain/records/document';
import { unwrapResult } from '@craftsman/domain/result';
import { buildLine, ORDINARY_IBAN } from '@craftsman/domain/test/record-builders';
import { readBankStatement } from '@craftsman/paperwork/imports/bank-statement';
import { buildStatement } from '@craftsman/paperwork/test/build-statement';
import { bookImport } from '../src/data/bank/book-import';
import { previewImport } from '../src/data/bank/preview-import';
import { createDraft } from '../src/data/documents/drafts';
import { issueDocument } from '../src/data/documents/issue-document';
import { createManualEntry } from '../src/data/ledger/ledger-entries';
import { loadSummaries } from '../src/data/ledger/summary';
import { createCreditNote } from '../src/data/payments/credit-notes';
import { getToday } from '../src/data/store/record-commands';
import type { Store } from '../src/data/store/store';

export const ALL_TIME = { startDate: '2000-01-01', endDate: '2099-12-31' };

/** Issues an invoice to the first customer. The default total is CHF 1081.00, with 81.00 VAT. */
export async function issueInvoice(store: Store, overrides = {}) {
  const [customer] = await store.list('customers', 'byName', { limit: 1 });
  const lines = [buildLine({ unitPrice: '1000' })];
  const draft = await createDraft(store, {
    kind: 'invoice',
    customerId: customer?.id,
    lines,
    ...overrides,
  });
  return issueDocument(store, draft.id);
}

export async function issueCreditNote(store: Store, invoiceId: string, amount: string) {
  return issueDocument(store, (await createCreditNote(store, invoiceId, amount)).id);
}

/** The default is an expense of CHF 108.10, with 8.10 VAT. */
export function bookManualEntry(store: Store, overrides = {}) {
  return createManualEntry(store, {
    kind: 'expense',
    date: getToday(store),
    currency: 'CHF',
    amount: '108.10',
    vatRate: '8.1',
    category: 'materials',
    supplier: 'Farben AG',
    note: '',
    projectId: null,
    receiptFileId: null,
    ...overrides,
  });
}

/** Lists `<source> <amount>` for each ledger entry, oldest first. */
export async function describeLedger(store: Store) {
  const entries = await store.list('ledgerEntries', 'byDate');
  return entries.reverse().map(({ source, amount }) => `${source} ${amount}`);
}

export async function loadSummary(store: Store, period = ALL_TIME) {
  return (await loadSummaries(store, period))[0];
}

export function previewEntries(store: Store, entries: string[], account = ORDINARY_IBAN) {
  return previewImport(
    store,
    unwrapResult(readBankStatement(buildStatement(entries, { account }))).lines,
  );
}

export async function importEntries(store: Store, ...entries: string[]) {
  await bookImport(store, await previewEntries(store, entries));
}

async function importWithAction(store: Store, entry: string, action: LineAction) {
  const proposals = await previewEntries(store, [entry]);
  await bookImport(
    store,
    proposals.map((proposal) => ({ ...proposal, action })),
  );
}

/** Imports the statement entry `entry`, for which the user has picked `invoice`. */
export function assignEntry(store: Store, entry: string, invoice: Document) {
  return importWithAction(store, entry, { type: 'payInvoice', invoice });
}

/** Imports the statement entry `entry` as an expense, or as income without an invoice. */
export function importAsNewEntry(store: Store, entry: string) {
  return importWithAction(store, entry, {
    type: 'createEntry',
    category: 'materials',
    vatRate: '8.1',
  });
}
