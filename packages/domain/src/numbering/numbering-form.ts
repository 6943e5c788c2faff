import { type } from '../arktype';
import { defineInput } from '../input/form-types';
import { parseInteger } from '../input/parse-number';
import { MAX_PREFIX_LENGTH, type CompanyFields } from '../records/company';
import { createFailure, createSuccess, type Result } from '../result';
import { expandPrefix, getFirstSequence } from './document-number';

function parsePrefix(text: string): Result<string> {
  const prefix = text.trimStart();
  if (prefix.length > MAX_PREFIX_LENGTH)
    return createFailure('textTooLong', { params: { max: MAX_PREFIX_LENGTH } });
  return /[{}]/.test(prefix.replaceAll('{year}', ''))
    ? createFailure('invalidPrefix')
    : createSuccess(prefix);
}

export const numberSeriesForm = type({
  prefix: defineInput(parsePrefix),
  firstNumber: defineInput((text) => parseInteger(text, 1, 99_999_999)),
});

export const numberingForm = type({
  quote: numberSeriesForm,
  invoice: numberSeriesForm,
  creditNote: numberSeriesForm,
  devicePrefix: defineInput(parsePrefix),
});

export function createNumberingInput(
  company: CompanyFields,
  devicePrefix: string,
  today: string,
): typeof numberingForm.inferIn {
  const createSeriesInput = (prefix: string): typeof numberSeriesForm.inferIn => ({
    prefix,
    firstNumber: String(getFirstSequence(company, expandPrefix(prefix, today))),
  });
  return {
    quote: createSeriesInput(company.quotePrefix),
    invoice: createSeriesInput(company.invoicePrefix),
    creditNote: createSeriesInput(company.creditNotePrefix),
    devicePrefix,
  };
}

/** A first number applies to the prefix as expanded on `today`, so the next year starts at 1. */
export function convertNumberingToChanges(
  company: CompanyFields,
  numbering: typeof numberingForm.infer,
  today: string,
): Partial<CompanyFields> {
  const firstNumbers = [numbering.quote, numbering.invoice, numbering.creditNote].map(
    ({ prefix, firstNumber }) => [expandPrefix(prefix, today), firstNumber] as const,
  );
  return {
    quotePrefix: numbering.quote.prefix,
    invoicePrefix: numbering.invoice.prefix,
    creditNotePrefix: numbering.creditNote.prefix,
    // Kinds that share a prefix share its series. Sorting makes the highest first number prevail.
    firstNumbers: {
      ...company.firstNumbers,
      ...Object.fromEntries(firstNumbers.sort((left, right) => left[1] - right[1])),
    },
  };
}
