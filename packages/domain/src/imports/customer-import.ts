import { createCustomerDefaults } from '../customers/customer-form';
import type { CustomerFields } from '../records/customer';
import { createProblem } from '../result';
import { recognizeCustomerColumns } from './customer-columns';
import type { ImportDefinition } from './import-definition';
import { getLookupKey } from './lookup';
import { readCustomerRow } from './read-customer-row';

/** Enough digits to identify a phone number with or without its country code. */
const PHONE_KEY_LENGTH = 9;

/** Every key includes the name, since a property manager's e-mail address serves many customers. */
function listMatchKeys(customer: CustomerFields): string[] {
  const personKey = customer.name.split(/\s+/).map(getLookupKey).sort().join('');
  const nameKey = `${getLookupKey(customer.company)}/${personKey}`;
  const details = [
    getLookupKey(customer.street + customer.houseNo + customer.postcode),
    customer.email.toLowerCase(),
    customer.phone.replace(/\D/g, '').slice(-PHONE_KEY_LENGTH),
  ];
  return [...details.map((detail) => detail && `${nameKey}/${detail}`), nameKey];
}

function isDifferent(value: string | undefined, existingValue: string): boolean {
  return (
    value !== undefined &&
    existingValue !== '' &&
    getLookupKey(value) !== getLookupKey(existingValue)
  );
}

/** Keeps the existing notes, which the user may have typed. */
function mergeNotes(notes: string, existingNotes: string): string {
  if (existingNotes.includes(notes)) return existingNotes;
  return notes.includes(existingNotes) ? notes : `${existingNotes}\n${notes}`;
}

export const customerImport: ImportDefinition<'customers'> = {
  collection: 'customers',
  fields: [
    'company',
    'name',
    'firstName',
    'lastName',
    'street',
    'houseNo',
    'postcode',
    'town',
    'country',
    'email',
    'phone',
    'notes',
    'language',
  ],
  recognizeColumns: recognizeCustomerColumns,
  checkMapping: (mapping) =>
    mapping.some((field) => field === 'name' || field === 'lastName' || field === 'company')
      ? []
      : [createProblem('customerColumnsMissing')],
  readRow: readCustomerRow,
  createDefaults: createCustomerDefaults,
  listMatchKeys,
  contradicts: (values, existing) =>
    isDifferent(values.street, existing.street) || isDifferent(values.town, existing.town),
  applyValues: (values, existing) => ({
    ...existing,
    // The old house number does not belong to a new street.
    ...(isDifferent(values.street, existing.street) && { houseNo: '' }),
    ...values,
    notes: mergeNotes(values.notes ?? '', existing.notes),
  }),
};
