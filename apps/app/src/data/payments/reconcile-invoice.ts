import { isEffective } from '@craftsman/domain/documents/document-status';
import {
  isPosted,
  type AccountEntry,
  type InvoiceAccount,
} from '@craftsman/domain/payments/invoice-account';
import {
  derivePaymentStatus,
  getLatestDate,
  planCorrections,
} from '@craftsman/domain/payments/reconciliation';
import { createRecord } from '@craftsman/domain/records/write-record';
import { unwrapResult } from '@craftsman/domain/result';
import { reconcileBilledReports } from '../reports/unbilled-reports';
import type { Store } from '../store/store';
import { findReplacement, loadInvoiceAccount } from './load-invoice-account';
import { drainQueue, enqueueIds } from './reconciliation-queue';

const LOCK_NAME = 'invoiceAccounts';

/** Writes in one transaction. An entry whose id exists stays unchanged. */
export function insertEntries(store: Store, entries: AccountEntry[]): Promise<void> {
  const fieldsById = new Map(entries.map(({ id, ...fields }) => [id, fields]));
  return store.modifyMany('ledgerEntries', [...fieldsById.keys()], (current, id) => {
    const fields = fieldsById.get(id);
    if (current || !fields) return current;
    return unwrapResult(createRecord('ledgerEntries', id, fields, store.getTime()));
  });
}

/** A cancellation is never dated before the document. Cancelling again changes nothing. */
export async function writeCancellation(
  store: Store,
  documentId: string,
  date: string | null,
): Promise<void> {
  await store.update('documents', documentId, (document) => ({
    status: 'cancelled' as const,
    paidAt: null,
    cancelledAt: document.cancelledAt ?? getLatestDate(document.date, date),
  }));
}

async function propagateCancellation(store: Store, account: InvoiceAccount): Promise<void> {
  for (const creditNote of account.creditNotes.filter(isEffective)) {
    await writeCancellation(store, creditNote.id, account.invoice.cancelledAt);
  }
  const replacement = await findReplacement(store, account.invoice);
  if (replacement) await reconcileAccount(store, replacement.id);
}

/** A version that became a conflict copy no longer bills its reports. It may be discarded by now. */
async function releaseCopyReports(store: Store, documentId: string): Promise<void> {
  const document = await store.get('documents', documentId);
  if (document?.conflictOfId) await reconcileBilledReports(store, document);
}

/** The caller holds the lock. */
async function reconcileAccount(store: Store, invoiceId: string): Promise<void> {
  const account = await loadInvoiceAccount(store, invoiceId);
  if (!account || !isPosted(account.invoice)) return releaseCopyReports(store, invoiceId);

  const corrections = planCorrections(account);
  await insertEntries(store, corrections);
  await reconcileBilledReports(store, account.invoice);
  if (account.invoice.status === 'cancelled') return propagateCancellation(store, account);

  const status = derivePaymentStatus({ ...account, entries: [...account.entries, ...corrections] });
  await store.update('documents', invoiceId, (invoice) => (isEffective(invoice) ? status : {}));
}

/** Makes each invoice's status and its ledger entries agree. It writes nothing if they already do. */
async function reconcileInvoices(store: Store, invoiceIds: string[]): Promise<void> {
  for (const invoiceId of invoiceIds) {
    await store.runExclusive(LOCK_NAME, () => reconcileAccount(store, invoiceId));
  }
}

/** Notes on the device that `invoiceIds` need reconciling. Returns the local key of the note. */
export function queueReconciliation(store: Store, invoiceIds: string[]): Promise<string> {
  return enqueueIds(store, 'invoices', invoiceIds);
}

export function reconcileQueuedInvoices(store: Store): Promise<void> {
  return drainQueue(store, 'invoices', reconcileInvoices);
}

/**
 * Runs `write`, then reconciles the invoices. No transaction spans two collections, so the invoices
 * stay queued in between, and the next start-up finishes what a crash interrupted.
 */
export function changeInvoiceAccounts(
  store: Store,
  invoiceIds: string[],
  write: () => Promise<void>,
): Promise<void> {
  return store.runExclusive(LOCK_NAME, async () => {
    const queueKey = await queueReconciliation(store, invoiceIds);
    await write();
    for (const invoiceId of new Set(invoiceIds)) await reconcileAccount(store, invoiceId);
    await store.removeLocal(queueKey);
  });
}
