import { isEffective } from '@craftsman/domain/documents/document-status';
import {
  deriveReplacementId,
  deriveUndoId,
  type InvoiceAccount,
} from '@craftsman/domain/payments/invoice-account';
import type { Document } from '@craftsman/domain/records/document';
import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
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

/** Lists the replacement of `invoice`, the replacement of that, and so on. The last may be a draft. */
export async function listReplacements(store: StoreReader, invoice: Document): Promise<Document[]> {
  const replacement = await findReplacement(store, invoice);
  return replacement ? [replacement, ...(await listReplacements(store, replacement))] : [];
}

async function listReplacedInvoiceIds(store: StoreReader, invoice: Document): Promise<string[]> {
  const { id, replacedInvoiceId } = invoice;
  if (replacedInvoiceId === null || deriveReplacementId(replacedInvoiceId) !== id) return [];
  const replaced = await store.get('documents', replacedInvoiceId);
  if (replaced?.status !== 'cancelled') return [];
  return [replaced.id, ...(await listReplacedInvoiceIds(store, replaced))];
}

/** An undo also counts if it was booked on a copy that a sync has detached from the invoice. */
async function listAccountEntries(
  store: StoreReader,
  invoiceIds: string[],
): Promise<LedgerEntry[]> {
  const entryLists = await Promise.all(
    invoiceIds.map((id) => store.list('ledgerEntries', 'byDocument', { prefix: [id] })),
  );
  const entries = entryLists.flat();
  const entryIds = entries.map((entry) => entry.id);
  const undoIds = entries.map(deriveUndoId).filter((id) => !entryIds.includes(id));
  return [...entries, ...(await store.getMany('ledgerEntries', undoIds)).values()];
}

/** Returns `null` if no invoice has the id `invoiceId`. */
export async function loadInvoiceAccount(
  store: StoreReader,
  invoiceId: string | null,
): Promise<InvoiceAccount | null> {
  const invoice = await findRecord(store, 'documents', invoiceId);
  if (invoice?.kind !== 'invoice') return null;

  const invoiceIds = [invoice.id, ...(await listReplacedInvoiceIds(store, invoice))];
  const [creditNotes, entries, bankTransactions] = await Promise.all([
    listDerivedDocuments(store, invoice.id),
    listAccountEntries(store, invoiceIds),
    Promise.all(
      invoiceIds.map((id) => store.list('bankTransactions', 'byDocument', { prefix: [id] })),
    ),
  ]);
  return { invoice, creditNotes, entries, bankTransactions: bankTransactions.flat() };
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
