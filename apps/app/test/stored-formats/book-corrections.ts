import { buildPayment } from '@craftsman/paperwork/test/build-statement';
import { issueDocument } from '../../src/data/documents/issue-document';
import { cancelAndCopyInvoice } from '../../src/data/payments/cancellation';
import { markInvoicePaid, undoEntry } from '../../src/data/payments/payments';
import { assignEntry, issueCreditNote, issueInvoice } from '../bookkeeping-helpers';

export const FIXTURE_CREDIT = buildPayment({ id: 'fixture', date: '2027-01-08', amount: '412.35' });

/** Adds the records that the sample firm lacks. Their derived ids are a part of the format. */
export async function bookCorrections(store) {
  const invoice = await issueInvoice(store);
  await markInvoicePaid(store, invoice.id);
  const [entry] = await store.list('ledgerEntries', 'byDocument', { prefix: [invoice.id] });
  await undoEntry(store, invoice.id, entry.id);
  await assignEntry(store, FIXTURE_CREDIT, invoice);
  const copy = await issueDocument(store, (await cancelAndCopyInvoice(store, invoice.id)).id);
  await issueCreditNote(store, copy.id, '50.00');
}
