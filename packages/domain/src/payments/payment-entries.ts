import { negateSplit } from '../ledger/vat-split';
import {
  compareDecimals,
  isPositive,
  isZero,
  negateAmount,
  roundAmount,
  subtractAmount,
} from '../money/decimal';
import { createFailure, createProblem, createSuccess, type Problem, type Result } from '../result';
import {
  findConfirmation,
  findImportedPayment,
  listConfirmationIds,
  type DatedAmount,
} from './bank-confirmation';
import { allocateAmount, createAccountEntry, deriveNextEntryId } from './create-account-entry';
import {
  calculateEntryBalance,
  calculateOpenAmount,
  deriveUndoId,
  isOvercredited,
  listOriginalEntries,
  type AccountEntry,
  type InvoiceAccount,
} from './invoice-account';

/** The entries to add. There are none if the step has already been done. */
export type EntryPlan = Result<AccountEntry[]>;

export interface Payment extends DatedAmount {
  /** Books the payment although a bank statement has booked the same amount. */
  isAdditional?: boolean;
}

function createOriginalEntry(
  account: InvoiceAccount,
  { id, source, date, amount }: Pick<AccountEntry, 'id' | 'source' | 'date' | 'amount'>,
): AccountEntry {
  return createAccountEntry(account, {
    ...allocateAmount(account, amount),
    id,
    source,
    date,
    kind: source === 'writeOff' ? 'writeOff' : 'income',
    knownEntryIds: listOriginalEntries(account).map((entry) => entry.id),
  });
}

export function planMarkPaid(account: InvoiceAccount, date: string): EntryPlan {
  const amount = calculateOpenAmount(account);
  if (!isPositive(amount)) return createSuccess([]);
  const id = deriveNextEntryId(account, 'markedPaid');
  return createSuccess([createOriginalEntry(account, { id, source: 'markedPaid', date, amount })]);
}

export function listPaymentProblems(account: InvoiceAccount, payment: Payment): Problem[] {
  if (!isPositive(payment.amount)) return [createProblem('amountNotPositive', { field: 'amount' })];
  const isImported = !payment.isAdditional && findImportedPayment(account, payment) !== undefined;
  return isImported ? [createProblem('paymentAlreadyImported', { field: 'amount' })] : [];
}

export function planPayment(account: InvoiceAccount, payment: Payment): EntryPlan {
  const problems = listPaymentProblems(account, payment);
  if (problems.length > 0) return { ok: false, problems };
  const { date } = payment;
  const amount = roundAmount(payment.amount);
  const id = deriveNextEntryId(account, 'payment', date, amount);
  return createSuccess([createOriginalEntry(account, { id, source: 'payment', date, amount })]);
}

/** `refund.amount` is positive. */
export function planRefund(account: InvoiceAccount, refund: DatedAmount): EntryPlan {
  if (!isPositive(refund.amount)) return createFailure('amountNotPositive', { field: 'amount' });
  const amount = negateAmount(refund.amount);
  if (isOvercredited(account) || compareDecimals(amount, calculateOpenAmount(account)) < 0) {
    return createFailure('refundTooHigh', { field: 'amount' });
  }
  const id = deriveNextEntryId(account, 'refund', amount);
  return createSuccess([
    createOriginalEntry(account, { id, source: 'refund', date: refund.date, amount }),
  ]);
}

/** Writes off what is open. That is a negative amount for an overpayment that the company keeps. */
export function planWriteOff(account: InvoiceAccount, date: string): EntryPlan {
  if (isOvercredited(account)) return createFailure('invoiceOvercredited');
  const amount = calculateOpenAmount(account);
  if (isZero(amount)) return createSuccess([]);
  const id = deriveNextEntryId(account, 'writeOff');
  return createSuccess([createOriginalEntry(account, { id, source: 'writeOff', date, amount })]);
}

export function createUndoEntry(
  account: InvoiceAccount,
  original: AccountEntry,
  date: string,
): AccountEntry {
  return createAccountEntry(account, {
    ...negateSplit(calculateEntryBalance(account, original.id)),
    id: deriveUndoId(original),
    date,
    kind: original.kind,
    source: 'undo',
    originalEntryId: original.id,
    knownEntryIds: listConfirmationIds(account.bankTransactions, original.id),
  });
}

export function planUndo(account: InvoiceAccount, entryId: string, date: string): EntryPlan {
  const original = listOriginalEntries(account).find((entry) => entry.id === entryId);
  if (!original) return createFailure('recordNotFound');
  if (isZero(calculateEntryBalance(account, entryId).amount)) return createSuccess([]);
  return createSuccess([createUndoEntry(account, original, date)]);
}

/** Books what no entry has booked by hand. `line.amount` is negative if a credit is taken back. */
export function planBankPayment(
  account: InvoiceAccount,
  line: DatedAmount & { id: string },
): { entries: AccountEntry[]; confirmedEntryId: string | null } {
  const confirmation = isPositive(line.amount) ? findConfirmation(account, line) : null;
  const amount = subtractAmount(line.amount, confirmation?.amount ?? '0');
  return {
    entries: isZero(amount)
      ? []
      : [createOriginalEntry(account, { ...line, source: 'bank', amount })],
    confirmedEntryId: confirmation?.entryId ?? null,
  };
}
