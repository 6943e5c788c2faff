import { buildLine } from '@craftsman/domain/test/record-builders';
import { beforeEach, describe, expect, test } from 'vitest';
import { shiftClock } from '../../../dev/sample/shift-clock';
import {
  describeLedger,
  issueCreditNote,
  issueInvoice,
  loadSummary,
} from '../../../test/bookkeeping-helpers';
import { openSeededStore } from '../../../test/open-test-store';
import { getDocument } from '../documents/drafts';
import { issueDocument } from '../documents/issue-document';
import { convertQuoteToInvoice } from '../documents/quotes';
import { deleteRecord } from '../store/record-commands';
import { cancelAndCopyInvoice, cancelDocument } from './cancellation';
import { createCreditNote } from './credit-notes';
import { listOpenInvoices, listOpenItemsOn } from './open-items';
import {
  markInvoicePaid,
  recordPayment,
  recordRefund,
  undoEntry,
  writeOffOpenAmount,
} from './payments';
import { createOnAccountInvoice } from './quote-billing';
import { reconcileQueuedInvoices } from './reconcile-invoice';

let store;
let invoice;

beforeEach(async () => {
  ({ store } = await openSeededStore());
  invoice = await issueInvoice(store);
});

const date = '2027-01-08';
const payAmount = (amount, { id } = invoice) => recordPayment(store, id, { date, amount });
const getStatus = async ({ id } = invoice) => (await getDocument(store, id)).status;
const getLastEntry = async () => (await store.list('ledgerEntries', 'byDate'))[0];

describe('payments', () => {
  test('marking paid books what is open, split by rate', async () => {
    const lines = [
      buildLine({ unitPrice: '1000' }),
      buildLine({ unitPrice: '500', vatRate: '2.6' }),
    ];
    await markInvoicePaid(store, (await issueInvoice(store, { lines })).id, '2027-01-20');
    expect(await getLastEntry()).toMatchObject({
      date: '2027-01-20',
      amount: '1594.00',
      vatSplit: [
        { vatRate: '8.1', vat: '81.00' },
        { vatRate: '2.6', vat: '13.00' },
      ],
    });
  });

  test('marking paid twice at once books once', async () => {
    await Promise.all([markInvoicePaid(store, invoice.id), markInvoicePaid(store, invoice.id)]);
    expect(await describeLedger(store)).toEqual(['markedPaid 1081.00']);
  });

  test('a part payment leaves the rest open', async () => {
    await payAmount('400.00');
    expect(await listOpenInvoices(store)).toMatchObject([
      { status: 'sent', settledAmount: '400.00' },
    ]);
  });

  test('an overpayment carries no VAT', async () => {
    await payAmount('1200.00');
    expect(await getLastEntry()).toMatchObject({ vatSplit: [{ net: '1000.00', vat: '81.00' }] });
  });

  test('an overpaid invoice is an open item until it is refunded', async () => {
    await payAmount('1200.00');
    expect(await listOpenInvoices(store)).toMatchObject([{ status: 'paid' }]);
    await recordRefund(store, invoice.id, { date, amount: '119.00' });
    expect(await listOpenInvoices(store)).toEqual([]);
  });

  test('a refund above the overpayment is refused', async () => {
    await expect(recordRefund(store, invoice.id, { date, amount: '1.00' })).rejects.toThrow(
      'refundTooHigh',
    );
  });

  test('a cash discount lowers the VAT', async () => {
    await payAmount('1059.38');
    await writeOffOpenAmount(store, invoice.id);
    expect((await loadSummary(store)).vat.owed).toBe('79.38');
  });

  test('a late payment of a written-off rest reverses the write-off', async () => {
    await writeOffOpenAmount(store, invoice.id);
    await payAmount('81.00');
    expect(await describeLedger(store)).toContain('reversal -81.00');
  });

  test('an invoice can be marked paid again after an undo', async () => {
    await markInvoicePaid(store, invoice.id);
    await undoEntry(store, invoice.id, (await getLastEntry()).id);
    await markInvoicePaid(store, invoice.id);
    expect(await describeLedger(store)).toEqual([
      'markedPaid 1081.00',
      'undo -1081.00',
      'markedPaid 1081.00',
    ]);
  });

  test('an automatic entry cannot be deleted', async () => {
    await markInvoicePaid(store, invoice.id);
    await expect(deleteRecord(store, 'ledgerEntries', (await getLastEntry()).id)).rejects.toThrow(
      'recordLocked',
    );
  });

  test('the open items of a past day ignore later payments', async () => {
    await markInvoicePaid(store, invoice.id, '2027-02-03');
    expect(await listOpenItemsOn(store, '2027-01-31')).toMatchObject([{ openAmount: '1081.00' }]);
  });
});

describe('cancelling', () => {
  test('a payment is reversed on the day of cancelling', async () => {
    await markInvoicePaid(store, invoice.id);
    await cancelDocument(shiftClock(store, 30), invoice.id);
    expect(await getLastEntry()).toMatchObject({
      date: '2027-02-07',
      kind: 'income',
      amount: '-1081.00',
    });
  });

  test('a cancelled invoice takes no payment', async () => {
    await cancelDocument(store, invoice.id);
    await expect(payAmount('1.00')).rejects.toThrow('invoiceNotEffective');
  });

  test('credit notes are cancelled with their invoice', async () => {
    const creditNote = await issueCreditNote(store, invoice.id, '100.00');
    await cancelDocument(store, invoice.id);
    expect(await getStatus(creditNote)).toBe('cancelled');
  });

  test('payments move along a chain of copies', async () => {
    await payAmount('400.00');
    const copy = await issueDocument(store, (await cancelAndCopyInvoice(store, invoice.id)).id);
    const lastCopy = await issueDocument(store, (await cancelAndCopyInvoice(store, copy.id)).id);
    expect(await listOpenInvoices(store)).toMatchObject([
      { id: lastCopy.id, settledAmount: '400.00' },
    ]);
  });
});

describe('a crash between two writes', () => {
  const failWrite = () => Promise.reject(new Error('Simulated crash'));

  test('the status follows the entry at the next start', async () => {
    await expect(markInvoicePaid({ ...store, update: failWrite }, invoice.id)).rejects.toThrow(
      'crash',
    );
    await reconcileQueuedInvoices(store);
    expect(await getStatus()).toBe('paid');
  });

  test('the reversal follows the cancellation at the next start', async () => {
    await markInvoicePaid(store, invoice.id);
    await expect(cancelDocument({ ...store, modifyMany: failWrite }, invoice.id)).rejects.toThrow(
      'crash',
    );
    await reconcileQueuedInvoices(store);
    expect(await describeLedger(store)).toEqual(['markedPaid 1081.00', 'reversal -1081.00']);
  });
});

describe('credit notes', () => {
  test('a whole credit note settles the invoice', async () => {
    await issueCreditNote(store, invoice.id, invoice.total);
    expect(await getStatus()).toBe('paid');
  });

  test('a part has the requested total and a number of its own series', async () => {
    expect(await issueCreditNote(store, invoice.id, '200.00')).toMatchObject({
      total: '200.00',
      number: 'G-2027-0001',
    });
  });

  test('a draft is refused at issue once it exceeds what is left of the invoice', async () => {
    const draft = await createCreditNote(store, invoice.id, invoice.total);
    await issueCreditNote(store, invoice.id, '0.05');
    await expect(issueDocument(store, draft.id)).rejects.toThrow('creditNoteTooHigh');
  });

  test('a draft in another currency is refused at issue', async () => {
    const draft = await createCreditNote(store, invoice.id, '10.00');
    await store.update('documents', draft.id, { currency: 'EUR' });
    await expect(issueDocument(store, draft.id)).rejects.toThrow('creditNoteTooHigh');
  });
});

describe('invoices on account', () => {
  let quote;

  beforeEach(async () => {
    quote = await issueInvoice(store, {
      kind: 'quote',
      lines: [buildLine({ unitPrice: '10000' })],
    });
  });

  async function issueOnAccount(mode, share) {
    return issueDocument(
      store,
      (await createOnAccountInvoice(store, quote.id, { mode, share })).id,
    );
  }

  async function issueFinalInvoice() {
    return issueDocument(store, (await convertQuoteToInvoice(store, quote.id)).id);
  }

  test.each([
    ['percent', '40', '4324.00'],
    ['amount', "3'000.–", '3000.00'],
  ])('the %s %s gives %s', async (mode, share, total) => {
    expect(await issueOnAccount(mode, share)).toMatchObject({ total, invoiceType: 'onAccount' });
  });

  test('more than the quote is refused', async () => {
    await issueOnAccount('percent', '60');
    await expect(issueOnAccount('percent', '41')).rejects.toThrow('onAccountTooHigh');
  });

  test('the share that completes the quote is the final invoice', async () => {
    const lines = [buildLine({ unitPrice: '100.01', vatRate: '19' })];
    quote = await issueInvoice(store, { kind: 'quote', currency: 'EUR', lines });
    expect([
      quote,
      await issueOnAccount('percent', '50'),
      await issueOnAccount('percent', '50'),
    ]).toMatchObject([
      { total: '119.01' },
      { total: '59.51', invoiceType: 'onAccount' },
      { total: '59.50', invoiceType: 'final' },
    ]);
  });

  test('two five-centime roundings do not add up', async () => {
    quote = await issueInvoice(store, { kind: 'quote', lines: [buildLine({ unitPrice: '123' })] });
    expect([quote, await issueOnAccount('percent', '50'), await issueFinalInvoice()]).toMatchObject(
      [{ total: '132.95' }, { total: '66.50', subtotal: '61.51' }, { total: '66.45' }],
    );
  });

  test('nothing can follow the whole quote on account', async () => {
    await issueOnAccount('percent', '100');
    await expect(issueOnAccount('amount', '0.05')).rejects.toThrow('onAccountTooHigh');
  });

  test('a deducted invoice cannot be cancelled', async () => {
    const onAccountInvoice = await issueOnAccount('percent', '40');
    await issueFinalInvoice();
    await expect(cancelDocument(store, onAccountInvoice.id)).rejects.toThrow('invoiceDeducted');
  });

  test('a deducted invoice gets no credit note', async () => {
    const { id } = await issueOnAccount('percent', '40');
    await issueFinalInvoice();
    await expect(createCreditNote(store, id, '100.00')).rejects.toThrow('invoiceDeducted');
  });

  test('a draft credit note cannot be issued once its invoice is deducted', async () => {
    const { id } = await issueOnAccount('percent', '40');
    const draft = await createCreditNote(store, id, '100.00');
    await issueFinalInvoice();
    await expect(issueDocument(store, draft.id)).rejects.toThrow('invoiceDeducted');
  });

  test('a whole credit note of the final invoice leaves the VAT on account', async () => {
    await cancelDocument(store, invoice.id);
    await issueOnAccount('percent', '40');
    const finalInvoice = await issueFinalInvoice();
    await issueCreditNote(store, finalInvoice.id, finalInvoice.total);
    expect((await loadSummary(store)).vat.owed).toBe('324.00');
  });
});
