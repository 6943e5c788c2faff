import { isEffective } from '../documents/document-status';
import { compareDecimals, isPositive, isZero, subtractAmount, sumAmounts } from '../money/decimal';
import { calculateConfirmedAmount, isSamePayment } from './bank-confirmation';
import {
  calculateDueSplit,
  deriveUndoId,
  listOriginalEntries,
  type AccountEntry,
  type InvoiceAccount,
} from './invoice-account';
import { limitAmount } from './limit-amount';

/** Copies of the original entries. Each rule below lowers their `amount` in place. */
interface Calculation {
  account: InvoiceAccount;
  entries: AccountEntry[];
}

function areConcurrent(left: AccountEntry, right: AccountEntry): boolean {
  return (
    left.id !== right.id &&
    !left.knownEntryIds.includes(right.id) &&
    !right.knownEntryIds.includes(left.id)
  );
}

function calculateExcess({ account, entries }: Calculation): string {
  const bookedAmount = sumAmounts(entries.map((entry) => entry.amount));
  return subtractAmount(bookedAmount, calculateDueSplit(account).amount);
}

/** Whether `credit` overpays the invoice, or did so until the bank took it back. */
function isOverpayment({ account, entries }: Calculation, credit: AccountEntry): boolean {
  const reversal = entries.find(
    (entry) =>
      entry.source === 'bank' &&
      entry.date >= credit.date &&
      isZero(sumAmounts([entry.amount, credit.amount])),
  );
  return isPositive(
    calculateExcess({ account, entries: entries.filter((entry) => entry !== reversal) }),
  );
}

/** One device booked a payment by hand while another one imported it. */
function removeDuplicateImports(calculation: Calculation): void {
  const { account, entries } = calculation;
  for (const payment of entries.filter((entry) => entry.source === 'payment')) {
    if (!isZero(calculateConfirmedAmount(account, payment.id))) continue;
    const duplicate = entries.find(
      (entry) =>
        entry.source === 'bank' &&
        areConcurrent(entry, payment) &&
        isSamePayment(entry, payment, isOverpayment(calculation, entry)),
    );
    if (duplicate) duplicate.amount = '0.00';
  }
}

/**
 * One device recorded a refund again while a debit confirmed the first one on another, so that the
 * debit got an entry of its own. A bank reversal has confirmed nothing, and always counts.
 */
function removeDuplicateDebits({ account, entries }: Calculation): void {
  const confirmationIds = account.bankTransactions
    .filter((transaction) => transaction.confirmedEntryId !== null)
    .map((transaction) => transaction.ledgerEntryId);
  for (const refund of entries.filter((entry) => entry.source === 'refund')) {
    if (!isZero(calculateConfirmedAmount(account, refund.id))) continue;
    const duplicate = entries.find(
      (entry) =>
        confirmationIds.includes(entry.id) &&
        areConcurrent(entry, refund) &&
        compareDecimals(entry.amount, refund.amount) === 0,
    );
    if (duplicate) duplicate.amount = '0.00';
  }
}

/** "Mark paid" booked what seemed open, so it yields to the payments that its device had not seen. */
function removeMarkedPaidExcess({ account, entries }: Calculation): void {
  for (const markedPaid of entries.filter((entry) => entry.source === 'markedPaid')) {
    const unseenAmounts = entries
      .filter((entry) => isPositive(entry.amount) && areConcurrent(entry, markedPaid))
      .map((entry) => entry.amount);
    // Money that was paid back later reopens the invoice, and must not bring "mark paid" back.
    const countedEntries = entries.filter(
      (entry) => isPositive(entry.amount) || markedPaid.knownEntryIds.includes(entry.id),
    );
    const excess = limitAmount(
      calculateExcess({ account, entries: countedEntries }),
      sumAmounts(unseenAmounts),
    );
    const confirmedAmount = calculateConfirmedAmount(account, markedPaid.id);
    const reduction = limitAmount(excess, subtractAmount(markedPaid.amount, confirmedAmount));
    markedPaid.amount = subtractAmount(markedPaid.amount, reduction);
  }
}

/** A write-off covers only what payments and credit notes leave open. */
function limitWriteOffs(calculation: Calculation): void {
  for (const writeOff of calculation.entries.filter((entry) => entry.kind === 'writeOff')) {
    const openAmount = subtractAmount(writeOff.amount, calculateExcess(calculation));
    writeOff.amount = limitAmount(openAmount, writeOff.amount);
  }
}

function isUndone({ entries }: InvoiceAccount, original: AccountEntry): boolean {
  return entries.some((entry) => entry.source === 'undo' && entry.id === deriveUndoId(original));
}

/**
 * Returns, by the id of each original entry that counts for the invoice, how much of it counts.
 * Earlier reversals have no influence, so devices with the same records get the same result.
 */
export function calculateValidAmounts(account: InvoiceAccount): Map<string, string> {
  const { invoice } = account;
  if (!isEffective(invoice)) return new Map();

  const entries = listOriginalEntries(account)
    .filter((entry) => !isUndone(account, entry) && entry.currency === invoice.currency)
    .filter((entry) => entry.kind === 'income' || entry.documentId === invoice.id)
    .map((entry) => ({ ...entry }));

  removeDuplicateImports({ account, entries });
  removeDuplicateDebits({ account, entries });
  removeMarkedPaidExcess({ account, entries });
  limitWriteOffs({ account, entries });
  return new Map(entries.map((entry) => [entry.id, entry.amount]));
}
