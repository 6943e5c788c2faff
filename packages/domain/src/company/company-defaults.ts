import type { CompanyFields } from '../records/company';
import { getPresetVatRates } from './vat';

type CountryPresets = Pick<CompanyFields, 'currency' | 'vatRates' | 'defaultVat' | 'addressWindow'>;

export function getCountryPresets(country: string): CountryPresets {
  const vatRates = getPresetVatRates(country);
  return {
    currency: ['CH', 'LI'].includes(country) ? 'CHF' : 'EUR',
    vatRates,
    defaultVat: vatRates[0],
    addressWindow: ['DE', 'AT'].includes(country) ? 'left' : 'right',
  };
}

export function createCompanyDefaults(country: string, language: string): CompanyFields {
  return {
    ...getCountryPresets(country),
    name: '',
    street: '',
    houseNo: '',
    postcode: '',
    town: '',
    country,
    email: '',
    phone: '',
    website: '',
    logoFileId: null,
    iban: '',
    qrIban: '',
    bic: '',
    vatMethod: 'onInvoicing',
    vatNo: '',
    netTaxRate: '0',
    earlierVatMethods: [],
    language,
    formatLocale: null,
    quotePrefix: 'O-{year}-',
    invoicePrefix: 'R-{year}-',
    creditNotePrefix: 'G-{year}-',
    firstNumbers: {},
    paymentTermDays: 30,
    quoteValidityDays: 30,
    quoteOpeningText: '',
    quoteClosingText: '',
    invoiceOpeningText: '',
    invoiceClosingText: '',
  };
}
