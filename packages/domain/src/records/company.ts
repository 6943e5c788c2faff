import { type } from '../arktype';
import {
  ADDRESS_FIELDS,
  addressFields,
  currency,
  decimal,
  languageTag,
  longText,
  optionalRecordId,
  plainDate,
  shortText,
} from './field-types';
import type { RecordDefinition, StoredRecord } from './record-definition';

/** Constant, so that devices that were set up separately write to the same record. */
export const COMPANY_ID = '00000000-0000-4000-8000-000000000001';

export const MAX_VAT_RATE_COUNT = 20;
export const MAX_PREFIX_LENGTH = 20;
const numberPrefix = type.string.atMostLength(MAX_PREFIX_LENGTH);

const vatMethod = type("'onInvoicing' | 'onPayment' | 'netTaxRate' | 'notRegistered'");
const earlierVatMethod = type({ vatMethod, netTaxRate: decimal, endDate: plainDate });

export const companyFields = addressFields.merge({
  name: shortText,
  email: shortText,
  phone: shortText,
  website: shortText,
  logoFileId: optionalRecordId,
  /** An ordinary IBAN without spaces, or empty. */
  iban: shortText,
  /** A QR-IBAN without spaces, or empty. */
  qrIban: shortText,
  bic: shortText,
  currency,
  vatMethod,
  vatNo: shortText,
  /** The rate granted by the tax office, used by the `netTaxRate` method only. */
  netTaxRate: decimal,
  /** The methods before the current one, oldest first. Each applies up to and including `endDate`. */
  earlierVatMethods: earlierVatMethod.array(),
  vatRates: decimal.array().atMostLength(MAX_VAT_RATE_COUNT),
  defaultVat: decimal,
  /** The default document language. The interface language belongs to the device. */
  language: languageTag,
  /** Overrides the locale for numbers and dates. `null` derives it from language and country. */
  formatLocale: languageTag.or('null'),
  quotePrefix: numberPrefix,
  invoicePrefix: numberPrefix,
  creditNotePrefix: numberPrefix,
  /** The lowest sequence number per expanded prefix, such as `{ "R-2027-": 42 }`. */
  firstNumbers: { '[string]': 'number.integer >= 1' },
  paymentTermDays: '0 <= number.integer <= 365',
  quoteValidityDays: '0 <= number.integer <= 365',
  /** Standard texts. An empty one stands for the catalog's text in the document language. */
  quoteOpeningText: longText,
  quoteClosingText: longText,
  invoiceOpeningText: longText,
  invoiceClosingText: longText,
  addressWindow: "'left' | 'right'",
});

export type EarlierVatMethod = typeof earlierVatMethod.infer;
export type CompanyFields = typeof companyFields.infer;
export type Company = StoredRecord<CompanyFields>;

export const companyDefinition: RecordDefinition<CompanyFields> = {
  fields: companyFields,
  groups: {
    address: ADDRESS_FIELDS,
    bankAccount: ['iban', 'qrIban', 'bic'],
    vatMethod: ['vatMethod', 'netTaxRate', 'earlierVatMethods'],
    vatRates: ['vatRates', 'defaultVat'],
  },
};
