import type { CompanyFields } from '../records/company';
import { createFailure, createSuccess, type Result } from '../result';
import { convertToLatinDigits } from '../text/convert-to-latin-digits';

type VatRates = [standardRate: string, ...otherRates: string[]];

const SWISS_VAT_RATES: VatRates = ['8.1', '2.6', '3.8', '0'];

const VAT_RATES_BY_COUNTRY: Partial<Record<string, VatRates>> = {
  DE: ['19', '7', '0'],
  AT: ['20', '10', '13', '0'],
  FR: ['20', '10', '5.5', '2.1', '0'],
  IT: ['22', '10', '5', '4', '0'],
};

const SWISS_VAT_NUMBER = /^CHE(\d{3})(\d{3})(\d{3})(MWST|TVA|IVA|TPV)?$/;
const CHECK_DIGIT_WEIGHTS = [5, 4, 3, 2, 7, 6, 5, 4];

/** Countries without a preset of their own start with the Swiss rates, which the user can edit. */
export function getPresetVatRates(country: string): VatRates {
  return VAT_RATES_BY_COUNTRY[country] ?? SWISS_VAT_RATES;
}

export function isVatRegistered(company: Pick<CompanyFields, 'vatMethod'>): boolean {
  return company.vatMethod !== 'notRegistered';
}

export function deductsInputVat({ vatMethod }: Pick<CompanyFields, 'vatMethod'>): boolean {
  return vatMethod === 'onInvoicing' || vatMethod === 'onPayment';
}

function hasValidCheckDigit(digits: string): boolean {
  const sum = CHECK_DIGIT_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(digits[index]),
    0,
  );
  return (11 - (sum % 11)) % 11 === Number(digits[8]);
}

/** Verifies and formats a Swiss VAT number. A number of another country is kept as typed. */
export function parseVatNumber(text: string): Result<string> {
  const compactText = convertToLatinDigits(text)
    .toUpperCase()
    .replace(/[\s.\-–]/g, '');
  if (!compactText.startsWith('CH')) return createSuccess(text.trim());

  const match = SWISS_VAT_NUMBER.exec(compactText);
  const digitGroups = match?.slice(1, 4) ?? [];
  if (!match || !hasValidCheckDigit(digitGroups.join(''))) return createFailure('invalidVatNumber');
  return createSuccess(`CHE-${digitGroups.join('.')} ${match[4] ?? 'MWST'}`);
}
