import type { CompanyFields } from '../records/company';
import type { DocumentFields } from '../records/document';
import {
  expandPrefix,
  formatDocumentNumber,
  getFirstSequence,
  PREFIX_FIELDS,
} from './document-number';

export type DocumentNumber = Pick<DocumentFields, 'number' | 'numberPrefix' | 'numberSequence'>;

/** `devicePrefix` follows the company's prefix, as in `R-2027-B-0001`, and starts its own series. */
export function getSeriesPrefix(
  company: CompanyFields,
  { kind, date }: Pick<DocumentFields, 'kind' | 'date'>,
  devicePrefix = '',
): string {
  return expandPrefix(company[PREFIX_FIELDS[kind]] + devicePrefix, date);
}

/** `lastSequence` is the highest sequence in use with `numberPrefix`, or 0. */
export function createNextNumber(
  company: CompanyFields,
  numberPrefix: string,
  lastSequence: number,
): DocumentNumber {
  const numberSequence = Math.max(lastSequence + 1, getFirstSequence(company, numberPrefix));
  return {
    number: formatDocumentNumber(numberPrefix, numberSequence),
    numberPrefix,
    numberSequence,
  };
}
