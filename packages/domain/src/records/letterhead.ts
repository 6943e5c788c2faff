import { type } from '../arktype';
import { companyFields } from './company';
import { customerFields } from './customer';
import { ADDRESS_FIELDS, languageTag, shortText } from './field-types';

export const SENDER_FIELDS = [
  ...ADDRESS_FIELDS,
  'name',
  'email',
  'phone',
  'website',
  'logoFileId',
  'iban',
  'qrIban',
  'bic',
  'vatNo',
  'addressWindow',
] as const;
export const RECIPIENT_FIELDS = [...ADDRESS_FIELDS, 'name', 'company'] as const;

/**
 * Everything that a PDF prints from other records. A frozen record stores it as `snapshot`, so
 * later changes to the company, the customer or the project do not alter its PDF.
 */
export const letterhead = type({
  company: companyFields.pick(...SENDER_FIELDS),
  customer: customerFields.pick(...RECIPIENT_FIELDS).or('null'),
  projectTitle: shortText,
  siteAddress: shortText,
  language: languageTag,
  formatLocale: languageTag.or('null'),
});

export type Letterhead = typeof letterhead.infer;
