import { ADDRESS_FIELDS, addressFields, languageTag, longText, shortText } from './field-types';
import type { RecordDefinition, StoredRecord } from './record-definition';

export const customerFields = addressFields.merge({
  /** The person. A customer has a `name`, a `company` or both. */
  name: shortText,
  company: shortText,
  email: shortText,
  phone: shortText,
  notes: longText,
  /** The language of this customer's documents. */
  language: languageTag,
});

export type CustomerFields = typeof customerFields.infer;
export type Customer = StoredRecord<CustomerFields>;

export const customerDefinition: RecordDefinition<CustomerFields> = {
  fields: customerFields,
  groups: { address: ADDRESS_FIELDS },
};
