import { isEffective } from '@craftsman/domain/documents/document-status';
import {
  deriveReplacementId,
  type InvoiceAccount,
} from '@craftsman/domain/payments/invoice-account';
import type { Document } from '@craftsman/domain/records/document';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import { listDerivedDocuments } from '../documents/billing';
import { findRecord } from '../store/record-commands';
import type { StoreReader } from '../store/store';

/** Finds the invoice that "cancel and copy" created for `invoice`. It may be a draft. */
export async function findReplacement(
  store: StoreReader,
  invoice: Document,
): Promise<Document | null> {
  if (invoice.status !== 'cancelled') return null;
  return findRecord(store, 'documents', deriveReplacementId(invoice.id));
}

async function listReplacedInvoiceIds(store: StoreReader, invoice: Document): Promise<string[]> {
  const { id, replacedInvoiceId } = invoice;
  if (replacedInvoiceId === null || deriveReplacementId(replacedInvoiceId) !== id) return [];
  const replaced = await store.get('documents', replacedInvoiceId);
  if (replaced?.status !== 'cancelled') return [];
  return [replaced.id, ...(await listReplacedInvoiceIds(store, replaced))];
}

/** Returns `null` if no invoice has the id `invoiceId`. */
export async function loadInvoiceAccount(
  store: StoreReader,
  invoiceId: string | null,
): Promise<InvoiceAccount | null> {
  const invoice = await findRecord(store, 'documents', invoiceId);
  if (invoice?.kind !== 'invoice') return null;

  const invoiceIds = [invoice.id, ...(await listReplacedInvoiceIds(store, invoice))];
  const ranges = invoiceIds.map((id) => ({ prefix: [id] }));
  const [creditNotes, entries, bankTransactions] = await Promise.all([
    listDerivedDocuments(store, invoice.id),
    Promise.all(ranges.map((range) => store.list('ledgerEntries', 'byDocument', range))),
    Promise.all(ranges.map((range) => store.list('bankTransactions', 'byDocument', range))),
  ]);
  return {
    invoice,
    creditNotes,
    entries: entries.flat(),
    bankTransactions: bankTransactions.flat(),
  };
}

/** Rejects with the problem `invoiceNotEffective` unless the invoice can take payments. */
export async function getEffectiveAccount(
  store: StoreReader,
  invoiceId: string,
): Promise<InvoiceAccount> {
  const account = await loadInvoiceAccount(store, invoiceId);
  if (account && isEffective(account.invoice)) return account;
  throw new ProblemError(createProblem('invoiceNotEffective'));
}
