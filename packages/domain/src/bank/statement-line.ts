import { negateAmount } from '../money/decimal';
import type { BankTransactionFields } from '../records/bank-transaction';

export const LINE_IDENTITY_FIELDS = [
  'date',
  'direction',
  'amount',
  'transactionReference',
  'entryAmount',
  'entryReference',
  'position',
] as const;

/** What recognises a payment that comes again, in the same or in another kind of statement. */
export type LineIdentity = Pick<BankTransactionFields, (typeof LINE_IDENTITY_FIELDS)[number]> & {
  id: string;
};

/** One booked payment of a bank statement. */
export interface StatementLine extends LineIdentity {
  /** The IBAN or another identifier of the statement's account. */
  account: string;
  /** Any ISO 4217 code. */
  currency: string;
  /** The QR or creditor reference, or empty. */
  reference: string;
  isReversal: boolean;
  /** True if the line is only the sum of several payments. */
  isBatchSum: boolean;
  counterparty: string;
  message: string;
}

export interface BankStatement {
  lines: StatementLine[];
  /** The number of entries that the bank has not booked yet. They are not in `lines`. */
  pendingCount: number;
}

export function getSignedAmount({ direction, amount }: LineIdentity): string {
  return direction === 'credit' ? amount : negateAmount(amount);
}

/** True for a credit, and for the debit that takes a credit back. */
export function isIncomeLine({ direction, isReversal }: StatementLine): boolean {
  return (direction === 'credit') !== isReversal;
}
