import { parseOrdinaryIban, parseQrIban } from '../company/iban';
import { compareDecimals, isPositive, roundAmount } from '../money/decimal';
import type { Currency } from '../records/field-types';
import type { Letterhead } from '../records/letterhead';
import { createFailure, createSuccess, type Result } from '../result';
import {
  findOrdinaryTarget,
  findQrIbanTarget,
  MAX_PAYMENT_AMOUNT,
  type PaymentRequest,
  type TransferTarget,
} from './bank-transfer';
import { removeForbiddenCharacters } from './characters';
import { parseCreditor, parseDebtor, type Party } from './party';
import type { BankAccount } from './reference';

const MAX_MESSAGE_LENGTH = 140;

/** Valid, normalised data. The slip prints and encodes exactly these values. */
export interface QrBill extends TransferTarget {
  creditor: Party;
  debtor: Party | null;
  /** `null` leaves the amount open. */
  amount: string | null;
  currency: Currency;
  message: string;
}

export function isSwissIban(iban: string): boolean {
  return /^(CH|LI)/.test(iban);
}

function selectTarget(account: BankAccount, payment: PaymentRequest): Result<TransferTarget> {
  const qrIbanTarget = findQrIbanTarget(account, payment);
  if (qrIbanTarget) {
    return parseQrIban(qrIbanTarget.iban).ok
      ? createSuccess(qrIbanTarget)
      : createFailure('invalidIban', { field: 'company.qrIban' });
  }

  const target = findOrdinaryTarget(account, payment);
  const field = 'company.iban';
  if (!target && account.qrIban !== '') return createFailure('slipEuroNeedsIban', { field });
  if (!target) return createFailure('slipFieldMissing', { field });
  if (!parseOrdinaryIban(target.iban).ok) return createFailure('invalidIban', { field });
  if (!isSwissIban(target.iban)) return createFailure('slipIbanNotSwiss', { field });
  return createSuccess(target);
}

/** Returns the amount to encode, or `null` if it is left open. */
export function parsePaymentAmount(payment: PaymentRequest): Result<string | null> {
  const amount = roundAmount(payment.amount);
  if (!isPositive(amount)) return createFailure('slipNothingToPay', { field: 'amount' });
  if (payment.isAmountOpen) return createSuccess(null);
  return compareDecimals(amount, MAX_PAYMENT_AMOUNT) > 0
    ? createFailure('slipAmountTooLarge', { field: 'amount' })
    : createSuccess(amount);
}

/** A failure lists every reason, each with the `field` that causes it. */
export function createQrBill(
  { company, customer }: Letterhead,
  payment: PaymentRequest,
): Result<QrBill> {
  const target = selectTarget(company, payment);
  const creditor = parseCreditor(company);
  const amount = parsePaymentAmount(payment);
  if (!target.ok || !creditor.ok || !amount.ok) {
    const results = [target, creditor, amount];
    return { ok: false, problems: results.flatMap((result) => (result.ok ? [] : result.problems)) };
  }

  const debtor = customer && parseDebtor(customer);
  return createSuccess({
    ...target.value,
    creditor: creditor.value,
    debtor: debtor?.ok ? debtor.value : null,
    amount: amount.value,
    currency: payment.currency,
    message: removeForbiddenCharacters(payment.message).slice(0, MAX_MESSAGE_LENGTH).trimEnd(),
  });
}
