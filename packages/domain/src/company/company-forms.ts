import { type } from '../arktype';
import {
  defineInput,
  emailInput,
  percentInput,
  requiredTextInput,
  textInput,
} from '../input/form-types';
import { parseInteger } from '../input/parse-number';
import { isZero } from '../money/decimal';
import { companyFields } from '../records/company';
import { currency } from '../records/field-types';
import { createProblem, type Problem } from '../result';
import { parseBic, parseOrdinaryIban, parseQrIban } from './iban';
import { parseVatNumber } from './vat';

export const companyDetailsForm = companyFields.pick('country', 'logoFileId').merge({
  name: requiredTextInput,
  street: textInput,
  houseNo: textInput,
  postcode: requiredTextInput,
  town: requiredTextInput,
  email: emailInput,
  phone: textInput,
  website: textInput,
});

export const bankAccountForm = type({
  currency,
  iban: defineInput(parseOrdinaryIban),
  qrIban: defineInput(parseQrIban),
  bic: defineInput(parseBic),
});

export const vatForm = companyFields.pick('vatMethod', 'vatRates', 'defaultVat').merge({
  vatNo: defineInput(parseVatNumber),
  netTaxRate: percentInput,
});

export function checkVatForm({ vatMethod, netTaxRate }: typeof vatForm.infer): Problem[] {
  const lacksNetTaxRate = vatMethod === 'netTaxRate' && isZero(netTaxRate);
  return lacksNetTaxRate ? [createProblem('required', { field: 'netTaxRate' })] : [];
}

const dayCountInput = defineInput((text) => parseInteger(text, 0, 365));

export const documentDefaultsForm = companyFields
  .pick(
    'language',
    'addressWindow',
    'quoteOpeningText',
    'quoteClosingText',
    'invoiceOpeningText',
    'invoiceClosingText',
  )
  .merge({ paymentTermDays: dayCountInput, quoteValidityDays: dayCountInput });
