import type { DatedAmount } from '@craftsman/domain/payments/bank-confirmation';
import type { InvoiceAccount } from '@craftsman/domain/payments/invoice-account';
import {
  planMarkPaid,
  planPayment,
  planRefund,
  planUndo,
  planWriteOff,
  type EntryPlan,
  type Payment,
} from '@craftsman/domain/payments/payment-entries';
import { unwrapResult } from '@craftsman/domain/result';
import { getToday } from '../store/record-commands';
import type { Store } from '../store/store';
import { getEffectiveAccount } from './load-invoice-account';
import { changeInvoiceAccounts, insertEntries } from './reconcile-invoice';

function bookEntries(
  store: Store,
  invoiceId: string,
  planEntries: (account: InvoiceAccount) => EntryPlan,
): Promise<void> {
  return changeInvoiceAccounts(store, [invoiceId], async () => {
    const account = await getEffectiveAccount(store, invoiceId);
    await insertEntries(store, unwrapResult(planEntries(account)));
  });
}

/** Books what is open. */
export function markInvoicePaid(
  store: Store,
  invoiceId: string,
  date = getToday(store),
): Promise<void> {
  return bookEntries(store, invoiceId, (account) => planMarkPaid(account, date));
}

export function recordPayment(store: Store, invoiceId: string, payment: Payment): Promise<void> {
  return bookEntries(store, invoiceId, (account) => planPayment(account, payment));
}

export function recordRefund(store: Store, invoiceId: string, refund: DatedAmount): Promise<void> {
  return bookEntries(store, invoiceId, (account) => planRefund(account, refund));
}

export function writeOffOpenAmount(
  store: Store,
  invoiceId: string,
  date = getToday(store),
): Promise<void> {
  return bookEntries(store, invoiceId, (account) => planWriteOff(account, date));
}

/** Reverses the payment, refund or write-off `entryId` with an entry dated today. */
export function undoEntry(store: Store, invoiceId: string, entryId: string): Promise<void> {
  return bookEntries(store, invoiceId, (account) => planUndo(account, entryId, getToday(store)));
}
