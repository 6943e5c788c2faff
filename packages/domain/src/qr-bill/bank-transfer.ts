import type { Currency } from '../records/field-types';
import {
  createCreditorReference,
  createQrReference,
  isCreditorReference,
  isQrReference,
  type BankAccount,
} from './reference';

export const MAX_PAYMENT_AMOUNT = '999999999.99';

/** What an invoice or a reminder asks the customer to pay. */
export interface PaymentRequest {
  documentId: string;
  /** The document's stored reference. A draft has none yet. */
  reference: string | null;
  amount: string;
  /** Leaves the amount for the payer to fill in. */
  isAmountOpen?: boolean;
  currency: Currency;
  message: string;
}

/** An account with the type of reference that it requires. */
export interface TransferTarget {
  iban: string;
  reference: string;
}

export function findQrIbanTarget(
  { qrIban }: BankAccount,
  { documentId, reference, currency }: PaymentRequest,
): TransferTarget | null {
  if (qrIban === '' || currency !== 'CHF') return null;
  return {
    iban: qrIban,
    reference: reference && isQrReference(reference) ? reference : createQrReference(documentId),
  };
}

export function findOrdinaryTarget(
  { iban }: BankAccount,
  { documentId, reference }: PaymentRequest,
): TransferTarget | null {
  if (iban === '') return null;
  return {
    iban,
    reference:
      reference && isCreditorReference(reference) ? reference : createCreditorReference(documentId),
  };
}

/** A PDF without a slip prefers the ordinary IBAN, which accepts a transfer without a reference. */
export function findPlainTarget(
  account: BankAccount,
  payment: PaymentRequest,
): TransferTarget | null {
  return findOrdinaryTarget(account, payment) ?? findQrIbanTarget(account, payment);
}
