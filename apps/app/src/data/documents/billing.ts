import {
  billsWholeQuote,
  createDeduction,
  listDoubleBillingProblems,
  type QuoteLink,
} from '@craftsman/domain/documents/billing';
import { isEffective } from '@craftsman/domain/documents/document-status';
import type { Deduction, Document } from '@craftsman/domain/records/document';
import type { Problem } from '@craftsman/domain/result';
import type { StoreReader } from '../store/store';

/** Lists a quote's invoices or an invoice's credit notes, of every status, oldest first. */
export async function listDerivedDocuments(
  store: StoreReader,
  sourceId: string | null,
): Promise<Document[]> {
  return sourceId === null ? [] : store.list('documents', 'bySource', { prefix: [sourceId] });
}

/** Returns the on-account invoices that `invoice` has to deduct if it is issued now. */
export async function loadDeductions(store: StoreReader, invoice: QuoteLink): Promise<Deduction[]> {
  if (!billsWholeQuote(invoice)) return [];
  const quoteInvoices = await listDerivedDocuments(store, invoice.sourceQuoteId);
  return Promise.all(
    quoteInvoices
      .filter((other) => other.invoiceType === 'onAccount' && isEffective(other))
      .map(async (other) => createDeduction(other, await listDerivedDocuments(store, other.id))),
  );
}

export async function findDoubleBilling(store: StoreReader, invoiceId: string): Promise<Problem[]> {
  const invoice = await store.get('documents', invoiceId);
  if (invoice?.kind !== 'invoice') return [];
  if (invoice.status === 'cancelled' || invoice.conflictOfId !== null) return [];

  const quoteInvoices = await listDerivedDocuments(store, invoice.sourceQuoteId);
  const projectDocuments =
    invoice.projectId !== null && invoice.workReportIds.length > 0
      ? await store.list('documents', 'byProject', { prefix: [invoice.projectId] })
      : [];
  const candidatesById = new Map(
    [...quoteInvoices, ...projectDocuments].map((candidate) => [candidate.id, candidate]),
  );
  return listDoubleBillingProblems(invoice, [...candidatesById.values()]);
}
