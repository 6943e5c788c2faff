import { formatIban } from '../company/iban';
import { isQrReference } from './reference';

/** Groups a QR reference as 2 + 5 x 5 digits, and a creditor reference in fours. */
export function formatReference(reference: string): string {
  return isQrReference(reference)
    ? reference.replace(/\B(?=(\d{5})+$)/g, ' ')
    : formatIban(reference);
}

/** The slip's format is the same in every language: `12 345.60`. */
export function formatSlipAmount(amount: string): string {
  return amount.replace(/\B(?=(\d{3})+\.)/g, ' ');
}
