import { buildDocumentFields } from '@craftsman/domain/test/document-builders';
import { buildLine } from '@craftsman/domain/test/record-builders';
import { describe, expect, it } from 'vitest';
import { openDocumentStore } from '../../../test/open-document-store';
import { updateCompany } from '../company/company';
import { cancelDocument } from '../payments/cancellation';
import { createOnAccountInvoice } from '../payments/quote-billing';
import { deleteRecord } from '../store/record-commands';
import { findDoubleBilling } from './billing';
import { updateDraft } from './drafts';
import { issueDocument } from './issue-document';
import { answerQuote, convertQuoteToInvoice } from './quotes';

async function openStoreWithQuote() {
  const context = await openDocumentStore();
  const lines = [buildLine({ unitPrice: '10000' }), buildLine({ optional: true })];
  const quote = await context.insertIssued({ kind: 'quote', lines });
  const convertQuote = () => convertQuoteToInvoice(context.store, quote.id);
  const billQuote = async () => issueDocument(context.store, (await convertQuote()).id);
  const billOnAccount = () =>
    context.insertIssued({
      invoiceType: 'onAccount',
      sourceQuoteId: quote.id,
      lines: [buildLine({ unitPrice: '4000' })],
    });
  return { ...context, quote, convertQuote, billQuote, billOnAccount };
}

describe('convertQuoteToInvoice', () => {
  it('creates a draft invoice without the optional lines', async () => {
    const { quote, convertQuote } = await openStoreWithQuote();
    expect(await convertQuote()).toMatchObject({
      kind: 'invoice',
      status: 'draft',
      lines: [quote.lines[0]],
      total: quote.total,
    });
  });

  it('marks a sent quote as accepted', async () => {
    const { store, quote, convertQuote } = await openStoreWithQuote();
    await convertQuote();
    expect((await store.get('documents', quote.id)).status).toBe('accepted');
  });

  it('creates one invoice if it runs twice concurrently', async () => {
    const { convertQuote } = await openStoreWithQuote();
    const [first, second] = await Promise.all([convertQuote(), convertQuote()]);
    expect(second.id).toBe(first.id);
  });

  it('creates a new draft after a deletion', async () => {
    const { store, convertQuote } = await openStoreWithQuote();
    await deleteRecord(store, 'documents', (await convertQuote()).id);
    expect(await convertQuote()).toMatchObject({ status: 'draft', deleted: false });
  });

  it('can bill the quote again after a cancellation', async () => {
    const { store, billQuote } = await openStoreWithQuote();
    await cancelDocument(store, (await billQuote()).id);
    expect((await billQuote()).number).toBe('R-2027-0002');
  });

  it('restores a deleted customer', async () => {
    const { store, customer, convertQuote } = await openStoreWithQuote();
    await deleteRecord(store, 'customers', customer.id);
    await convertQuote();
    expect((await store.get('customers', customer.id)).deleted).toBe(false);
  });

  it('fails for a rejected quote', async () => {
    const { store, quote, convertQuote } = await openStoreWithQuote();
    await answerQuote(store, quote.id, 'rejected');
    await expect(convertQuote()).rejects.toThrow('statusForbids');
  });

  it('stores the deductions in a new draft', async () => {
    const { convertQuote, billOnAccount } = await openStoreWithQuote();
    await billOnAccount();
    expect(await convertQuote()).toMatchObject({ invoiceType: 'final', total: '6486.00' });
  });

  it('deducts an on-account invoice that was issued after the draft was created', async () => {
    const { store, convertQuote, billOnAccount } = await openStoreWithQuote();
    const draft = await convertQuote();
    await billOnAccount();
    expect(await issueDocument(store, draft.id)).toMatchObject({
      invoiceType: 'final',
      total: '6486.00',
    });
  });
});

describe('double billing', () => {
  it('is rejected for a quote', async () => {
    const { quote, billQuote, insertIssued } = await openStoreWithQuote();
    await billQuote();
    await expect(insertIssued({ sourceQuoteId: quote.id })).rejects.toThrow('quoteAlreadyBilled');
  });

  it('is rejected for an on-account invoice after the final one', async () => {
    const { billQuote, billOnAccount } = await openStoreWithQuote();
    await billQuote();
    await expect(billOnAccount()).rejects.toThrow('quoteAlreadyBilled');
  });

  it('is rejected for a report', async () => {
    const { store, insertIssued } = await openDocumentStore();
    const workReportIds = [store.createId()];
    await insertIssued({ workReportIds });
    await expect(insertIssued({ workReportIds })).rejects.toThrow('reportAlreadyBilled');
  });

  it('is reported when the other invoice arrives by sync', async () => {
    const { store, quote, billQuote } = await openStoreWithQuote();
    const invoice = await billQuote();
    await store.insert(
      'documents',
      buildDocumentFields({ status: 'sent', number: 'R-7', sourceQuoteId: quote.id }),
    );
    expect(await findDoubleBilling(store, invoice.id)).toEqual([
      { code: 'quoteAlreadyBilled', params: { number: 'R-7' } },
    ]);
  });

  it('is not reported for a deducted on-account invoice', async () => {
    const { store, billQuote, billOnAccount } = await openStoreWithQuote();
    const onAccountInvoice = await billOnAccount();
    await billQuote();
    expect(await findDoubleBilling(store, onAccountInvoice.id)).toEqual([]);
  });
});

it('an issued quote keeps its currency, in which its on-account invoices are deducted', async () => {
  const { store, insertIssued } = await openDocumentStore();
  const quote = await insertIssued({ kind: 'quote' });
  await expect(updateDraft(store, quote.id, { currency: 'EUR' })).rejects.toThrow('statusForbids');
});

it('after VAT deregistration, the final invoice deducts gross amounts and has no VAT', async () => {
  const { store, insertIssued } = await openDocumentStore();
  const quote = await insertIssued({ kind: 'quote' });
  const onAccount = await createOnAccountInvoice(store, quote.id, { mode: 'percent', share: '50' });
  await issueDocument(store, onAccount.id);
  await updateCompany(store, { vatMethod: 'notRegistered' });

  expect(await convertQuoteToInvoice(store, quote.id)).toMatchObject({
    subtotal: '45.95',
    vatTotal: '0.00',
    total: '45.95',
  });
});
