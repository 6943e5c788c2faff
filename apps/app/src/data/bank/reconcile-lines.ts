/** Makes each statement line count once, whatever several devices have booked for it. */
import {
  compareOverlappingLines,
  findLostConfirmedEntry,
  hasAllEntries,
  listSupersededEntries,
  type DuplicateEntry,
  type LineState,
} from '@craftsman/domain/bank/line-state';
import { deriveLineEntryId } from '@craftsman/domain/bank/line-identity';
import { getSignedAmount } from '@craftsman/domain/bank/statement-line';
import { getSignedEntryAmount } from '@craftsman/domain/ledger/signed-entry-amount';
import {
  allocateAmount,
  createAccountEntry,
} from '@craftsman/domain/payments/create-account-entry';
import type { AccountEntry, InvoiceAccount } from '@craftsman/domain/payments/invoice-account';
import { createUndoEntry } from '@craftsman/domain/payments/payment-entries';
import type { BankTransaction } from '@craftsman/domain/records/bank-transaction';
import type { CollectionName } from '@craftsman/domain/records/collections';
import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import { getNoticeKey, saveNotices } from '../notices/notices';
import { loadInvoiceAccount } from '../payments/load-invoice-account';
import { changeInvoiceAccounts, insertEntries } from '../payments/reconcile-invoice';
import { drainQueue, enqueueIds } from '../payments/reconciliation-queue';
import { deleteRecord, restoreRecord } from '../store/record-commands';
import type { Store, StoreReader } from '../store/store';
import { getSurroundingPeriod, listNearbyTransactions } from './booked-transactions';
import { loadLineStates } from './load-line-states';
import { listPossibleDuplicates } from './possible-duplicates';
import { BANK_IMPORT_LOCK } from './save-bookings';

/** Lists all transactions of each day on which one of `recordIds` can affect a line. */
async function listAffectedTransactions(
  store: StoreReader,
  recordIds: string[],
): Promise<BankTransaction[]> {
  const transactions = [...(await store.getMany('bankTransactions', recordIds)).values()];
  const entries = [...(await store.getMany('ledgerEntries', recordIds)).values()];
  const nearby = await listNearbyTransactions(store, [...transactions, ...entries]);
  const amounts = new Set(entries.map(getSignedEntryAmount));
  const matching = nearby.filter((transaction) => amounts.has(getSignedAmount(transaction)));
  const dates = new Set([...transactions, ...entries, ...matching].map(({ date }) => date));
  return nearby.filter(({ date }) => dates.has(date));
}

async function addAccountEntry(
  store: Store,
  invoiceId: string,
  createEntry: (account: InvoiceAccount) => AccountEntry,
): Promise<void> {
  await changeInvoiceAccounts(store, [invoiceId], async () => {
    const account = await loadInvoiceAccount(store, invoiceId);
    if (account) await insertEntries(store, [createEntry(account)]);
  });
}

/** Restores a deleted `lostEntry`. In place of an undone one, the line gets its own entry. */
async function restoreLineAmount(
  store: Store,
  { transaction, ownEntries }: LineState,
  lostEntry: LedgerEntry,
): Promise<void> {
  const { id, date, documentId } = transaction;
  if (documentId === null) {
    // A deletion records only the lines of this period.
    const { startDate, endDate } = getSurroundingPeriod([lostEntry]);
    if (date >= startDate && date <= endDate)
      await restoreRecord(store, 'ledgerEntries', lostEntry.id);
    return;
  }
  await addAccountEntry(store, documentId, (account) =>
    createAccountEntry(account, {
      ...allocateAmount(account, getSignedAmount(transaction)),
      id: deriveLineEntryId(id, ownEntries.length),
      date,
      source: 'bank',
      // What was booked by hand after `lostEntry` is concurrent, so it can be the same money.
      knownEntryIds: [...lostEntry.knownEntryIds, lostEntry.id],
    }),
  );
}

/** Deletes a manual `entry`, and undoes an automatic one on its own date. */
export async function removeDuplicateEntry(store: Store, entry: LedgerEntry): Promise<void> {
  if (entry.documentId === null) {
    await deleteRecord(store, 'ledgerEntries', entry.id);
  } else {
    await addAccountEntry(store, entry.documentId, (account) =>
      createUndoEntry(account, entry, entry.date),
    );
  }
}

/** An entry that a user has edited is never removed without a question. */
async function settleDuplicate(
  store: Store,
  { transaction, entry, keptEntry, isCertain, isOverlap }: DuplicateEntry,
): Promise<void> {
  const isEdited = entry.documentId === null && Object.keys(entry.stamps).length > 0;
  if (isCertain && !isEdited) {
    await removeDuplicateEntry(store, entry);
    await store.removeLocal(getNoticeKey({ id: 'possibleDuplicate', lost: entry }));
  } else if (!transaction.distinctEntryIds.includes(keptEntry.id)) {
    await saveNotices(store, [
      {
        id: 'possibleDuplicate',
        type: 'possibleDuplicate',
        collection: 'ledgerEntries',
        kept: keptEntry,
        lost: entry,
        lineId: transaction.id,
        isOverlap,
        timeMs: store.getTime(),
      },
    ]);
  }
}

/** A superseded line must not confirm the entry that its details confirm too. */
async function removeConfirmation(
  store: Store,
  { id, documentId, confirmedEntryId }: BankTransaction,
): Promise<void> {
  if (confirmedEntryId === null) return;
  await changeInvoiceAccounts(store, documentId === null ? [] : [documentId], async () => {
    await store.update('bankTransactions', id, { isSuperseded: true });
  });
}

/** Checks the lines that the ledger entries or bank transactions `recordIds` can affect. */
export function reconcileLines(store: Store, recordIds: string[]): Promise<void> {
  return store.runExclusive(BANK_IMPORT_LOCK, async () => {
    const transactions = await listAffectedTransactions(store, recordIds);
    const loadStates = async (): Promise<LineState[]> =>
      (await loadLineStates(store, transactions)).filter(hasAllEntries);

    for (const state of await loadStates()) {
      const lostEntry = findLostConfirmedEntry(state);
      if (lostEntry) await restoreLineAmount(store, state, lostEntry);
    }

    const states = await loadStates();
    const { supersededLines, duplicates } = compareOverlappingLines(states);
    for (const duplicate of [...states.flatMap(listSupersededEntries), ...duplicates]) {
      await settleDuplicate(store, duplicate);
    }
    for (const transaction of supersededLines) await removeConfirmation(store, transaction);

    for (const duplicate of await listPossibleDuplicates(store, await loadStates())) {
      await settleDuplicate(store, duplicate);
    }
  });
}

export function affectsLines(collection: CollectionName): boolean {
  return collection === 'ledgerEntries' || collection === 'bankTransactions';
}

/** Notes on the device that `reconcileLines` has to run for `records`. */
export async function queueLineReconciliation(
  store: Store,
  records: { id: string }[],
): Promise<void> {
  const recordIds = records.map(({ id }) => id);
  await enqueueIds(store, 'lines', recordIds);
}

export function reconcileQueuedLines(store: Store): Promise<void> {
  return drainQueue(store, 'lines', reconcileLines);
}
