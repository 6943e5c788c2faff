import { convertQuoteContent } from '@craftsman/domain/documents/billing';
import {
  planOnAccountInvoice,
  type OnAccountRequest,
  type QuoteBilling,
} from '@craftsman/domain/payments/on-account';
import type { Document } from '@craftsman/domain/records/document';
import { unwrapResult } from '@craftsman/domain/result';
import { listDerivedDocuments } from '../documents/billing';
import { createDraft, getDocument } from '../documents/drafts';
import { convertQuoteToInvoice } from '../documents/quotes';
import type { Store, StoreReader } from '../store/store';
import { createShareContent } from './share-content';

/** Lists the invoices of a quote, each followed by its credit notes. */
export async function listBillingDocuments(
  store: StoreReader,
  quoteId: string,
): Promise<Document[]> {
  const invoices = await listDerivedDocuments(store, quoteId);
  const groups = await Promise.all(
    invoices.map(async (invoice) => [invoice, ...(await listDerivedDocuments(store, invoice.id))]),
  );
  return groups.flat();
}

/** Returns the invoice as a draft. The last of several shares is the quote's final invoice. */
export async function createOnAccountInvoice(
  store: Store,
  quoteId: string,
  request: OnAccountRequest,
): Promise<Document> {
  const quote = await getDocument(store, quoteId);
  const billing: QuoteBilling = { quote, documents: await listBillingDocuments(store, quoteId) };
  const plan = unwrapResult(planOnAccountInvoice(billing, request));
  if (plan.invoiceType === 'final') return convertQuoteToInvoice(store, quoteId);

  const { lines, percent } = plan;
  const number = quote.number ?? '';
  const share = await createShareContent(store, quote, lines, (t) =>
    percent === null
      ? t('payments.onAccountLine', { number })
      : t('payments.onAccountPercentLine', { number, percent }),
  );
  return createDraft(store, { ...convertQuoteContent(quote), ...share, invoiceType: 'onAccount' });
}
