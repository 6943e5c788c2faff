import { countrySpecs, isValidBIC, isValidIBAN } from 'ibantools';
import { createFailure, createSuccess, type Result } from '../result';
import { convertToLatinDigits } from '../text/convert-to-latin-digits';

const SWISS_IBAN_LENGTH = 21;

export function compactIban(text: string): string {
  return convertToLatinDigits(text).replace(/[\s-]/g, '').toUpperCase();
}

/** Groups an IBAN in fours. */
export function formatIban(iban: string): string {
  return iban.replace(/(.{4})(?=.)/g, '$1 ');
}

/** A QR-IBAN is a CH or LI IBAN whose institution id is in the range 30000 to 31999. */
export function isQrIban(iban: string): boolean {
  return /^(CH|LI)\d\d3[01]\d{3}/.test(iban);
}

/** Accepts an empty text or any valid IBAN other than a QR-IBAN. */
export function parseOrdinaryIban(text: string): Result<string> {
  const iban = compactIban(text);
  if (iban === '') return createSuccess('');
  if (!isValidIBAN(iban)) return createFailure('invalidIban');
  return isQrIban(iban) ? createFailure('unexpectedQrIban') : createSuccess(iban);
}

/** Accepts an empty text or a valid QR-IBAN. */
export function parseQrIban(text: string): Result<string> {
  const iban = compactIban(text);
  if (iban === '') return createSuccess('');
  if (!isValidIBAN(iban)) return createFailure('invalidIban');
  return isQrIban(iban) ? createSuccess(iban) : createFailure('unexpectedOrdinaryIban');
}

export function parseBic(text: string): Result<string> {
  const bic = compactIban(text);
  return bic === '' || isValidBIC(bic) ? createSuccess(bic) : createFailure('invalidBic');
}

/** Whether `text` is at least as long as an IBAN of the country that it starts with. */
export function hasFullIbanLength(text: string): boolean {
  const iban = compactIban(text);
  return iban.length >= (countrySpecs[iban.slice(0, 2)]?.chars ?? SWISS_IBAN_LENGTH);
}
