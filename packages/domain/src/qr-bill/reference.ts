import type { CompanyFields } from '../records/company';
import type { Currency } from '../records/field-types';

export type BankAccount = Pick<CompanyFields, 'iban' | 'qrIban'>;

/** The longest payload of a creditor reference (ISO 11649). */
const KEY_LENGTH = 21;
const QR_REFERENCE_LENGTH = 27;
const MOD_10_TABLE = '0946827135';

/** The key is never 0, because a QR reference must not consist of zeros only. */
function deriveKey(documentId: string): string {
  const idValue = BigInt(`0x${documentId.replaceAll('-', '')}`);
  const keyValue = (idValue % BigInt('9'.repeat(KEY_LENGTH))) + BigInt(1);
  return keyValue.toString().padStart(KEY_LENGTH, '0');
}

function calculateMod10CheckDigit(digits: string): number {
  let carry = 0;
  for (const digit of digits) carry = Number(MOD_10_TABLE[(carry + Number(digit)) % 10]);
  return (10 - carry) % 10;
}

/** ISO 7064 MOD 97-10, in which the letters A to Z stand for 10 to 35. */
function calculateMod97(text: string): number {
  const digits = Array.from(text, (character) => parseInt(character, 36)).join('');
  return Number(BigInt(digits) % BigInt(97));
}

export function createQrReference(documentId: string): string {
  const digits = deriveKey(documentId).padStart(QR_REFERENCE_LENGTH - 1, '0');
  return `${digits}${calculateMod10CheckDigit(digits)}`;
}

export function createCreditorReference(documentId: string): string {
  const key = deriveKey(documentId);
  const checkDigits = String(98 - calculateMod97(`${key}RF00`)).padStart(2, '0');
  return `RF${checkDigits}${key}`;
}

/** A QR reference goes with a QR-IBAN and CHF only. Every other payment gets a creditor reference. */
export function createPaymentReference(
  documentId: string,
  account: BankAccount,
  currency: Currency,
): string {
  return account.qrIban !== '' && currency === 'CHF'
    ? createQrReference(documentId)
    : createCreditorReference(documentId);
}

export function isQrReference(reference: string): boolean {
  return (
    /^(?!0+$)\d{27}$/.test(reference) &&
    calculateMod10CheckDigit(reference.slice(0, -1)) === Number(reference.slice(-1))
  );
}

export function isCreditorReference(reference: string): boolean {
  return (
    /^RF\d\d[0-9A-Z]{1,21}$/.test(reference) &&
    calculateMod97(reference.slice(4) + reference.slice(0, 4)) === 1
  );
}

/**
 * Returns `reference` without spaces, check digits and leading zeros. The QR reference and the
 * creditor reference of one document have the same key, so a payment matches in either form.
 */
export function getReferenceKey(reference: string): string {
  const compactReference = reference.replace(/\s/g, '').toUpperCase();
  const payload = compactReference.startsWith('RF')
    ? compactReference.slice(4)
    : compactReference.slice(0, -1);
  return payload.replace(/^0+/, '');
}
