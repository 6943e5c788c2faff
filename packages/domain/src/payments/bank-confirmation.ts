import { compareDecimals, isPositive, isZero, subtractAmount, sumAmounts } from '../money/decimal';
import type { BankTransactionFields } from '../records/bank-transaction';
import { countDaysBetween } from '../time/plain-date';
import {
  calculateEntryBalance,
  calculateOpenAmount,
  listOriginalEntries,
  type AccountEntry,
  type InvoiceAccount,
} from './invoice-account';
import { limitAmount } from './limit-amount';

/** By how many days the bank's date and the user's date of one payment may differ. */
export const MAX_BOOKING_DELAY_DAYS = 7;

export interface DatedAmount {
  date: string;
  amount: string;
}

/**
 * Whether `bankPayment` is the money of `manualPayment`. An equal amount that reaches the bank much
 * later is the next instalment, unless counting both would overpay the invoice.
 */
export function isSamePayment(
  bankPayment: DatedAmount,
  manualPayment: DatedAmount,
  wouldOverpay: boolean,
): boolean {
  if (compareDecimals(bankPayment.amount, manualPayment.amount) !== 0) return false;
  const delayDays = countDaysBetween(manualPayment.date, bankPayment.date);
  return wouldOverpay || delayDays <= MAX_BOOKING_DELAY_DAYS;
}

/** Lists the `ledgerEntryId` of each of `transactions` that confirms the entry `entryId`. */
export function listConfirmationIds(
  transactions: BankTransactionFields[],
  entryId: string,
): string[] {
  return transactions
    .filter((transaction) => transaction.confirmedEntryId === entryId)
    .map((transaction) => transaction.ledgerEntryId);
}

/** The part of the entry `entryId` for which statement lines booked nothing of their own. */
export function calculateConfirmedAmount(account: InvoiceAccount, entryId: string): string {
  return sumAmounts(
    account.bankTransactions
      .filter((transaction) => transaction.confirmedEntryId === entryId)
      .map(({ amount, ledgerEntryId }) => {
        const ownEntry = account.entries.find((entry) => entry.id === ledgerEntryId);
        return subtractAmount(amount, ownEntry?.amount ?? '0');
      }),
  );
}

/** Finds the entry that booked `credit` by hand. Several credits can confirm one "mark paid". */
export function findConfirmation(
  account: InvoiceAccount,
  credit: DatedAmount,
): { entryId: string; amount: string } | null {
  const wouldOverpay = compareDecimals(credit.amount, calculateOpenAmount(account)) > 0;
  const unconfirmedEntries = listOriginalEntries(account)
    .filter((entry) => entry.source === 'payment' || entry.source === 'markedPaid')
    .map((entry) => ({
      ...entry,
      amount: subtractAmount(
        calculateEntryBalance(account, entry.id).amount,
        calculateConfirmedAmount(account, entry.id),
      ),
    }))
    .filter((entry) => isPositive(entry.amount));
  const match =
    unconfirmedEntries.find((entry) => isSamePayment(credit, entry, wouldOverpay)) ??
    unconfirmedEntries.find((entry) => entry.source === 'markedPaid');
  return match ? { entryId: match.id, amount: limitAmount(credit.amount, match.amount) } : null;
}

/** Finds the statement entry that has already booked `payment`. */
export function findImportedPayment(
  account: InvoiceAccount,
  payment: DatedAmount,
): AccountEntry | undefined {
  const wouldOverpay = compareDecimals(payment.amount, calculateOpenAmount(account)) > 0;
  return listOriginalEntries(account).find(
    (entry) =>
      entry.source === 'bank' &&
      !isZero(calculateEntryBalance(account, entry.id).amount) &&
      isSamePayment(entry, payment, wouldOverpay),
  );
}
