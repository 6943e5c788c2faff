import {
  billsWholeQuote,
  createDeduction,
  listDoubleBillingProblems,
  type QuoteLink,
} from '@craftsman/domain/documents/billing';
import { isEffective } from '@craftsman/domain/documents/document-status';
import { deriveReplacementId } from '@craftsman/domain/payments/invoice-account';
import type { Deduction, Document } from '@craftsman/domain/records/document';
import { createProblem, type Problem } from '@craftsman/domain/result';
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

/** Lists the documents that are reached from `document` by applying `getLinkedId` repeatedly. */
async function followLinks(
  store: StoreReader,
  document: Document,
  getLinkedId: (document: Document) => string | null,
): Promise<Document[]> {
  const linked = await store.get('documents', getLinkedId(document));
  return linked ? [linked, ...(await followLinks(store, linked, getLinkedId))] : [];
}

/** An invoice stays effective beside its copy if the cancellation ended up in a conflict copy. */
async function listReplacementProblems(store: StoreReader, invoice: Document): Promise<Problem[]> {
  const originals = await followLinks(store, invoice, ({ replacedInvoiceId }) => replacedInvoiceId);
  const copies = await followLinks(store, invoice, ({ id }) => deriveReplacementId(id));
  return [...originals, ...copies]
    .filter(isEffective)
    .map(({ number }) => createProblem('workAlreadyBilled', { params: { number: number ?? '' } }));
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
  const problems = listDoubleBillingProblems(invoice, [...candidatesById.values()]);
  return problems.length > 0 ? problems : listReplacementProblems(store, invoice);
}
