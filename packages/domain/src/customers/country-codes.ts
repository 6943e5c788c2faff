import { getCountrySpecifications } from 'ibantools';

/** The countries with VAT presets, which a country list shows first. */
export const HOME_COUNTRY_CODES = ['CH', 'LI', 'DE', 'AT', 'FR', 'IT'];

/** Returns every ISO 3166-1 alpha-2 code. ibantools also lists countries that have no IBAN. */
export function listCountryCodes(): string[] {
  return Object.keys(getCountrySpecifications());
}
