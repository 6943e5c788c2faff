import { formatAddressLine, getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { Customer } from '@craftsman/domain/records/customer';
import { foldText } from '@craftsman/domain/text/fold-text';
import type { IndexDefinition } from '../store/index-definition';

function getNameKey(customer: Customer): string[] {
  return [foldText(getCustomerName(customer))];
}

export const customerIndexes = {
  indexes: { byName: getNameKey, byLanguage: (customer) => [customer.language] },
  getSearchEntry: (customer) => ({
    texts: [
      customer.name,
      customer.company,
      formatAddressLine(customer),
      customer.email,
      customer.phone,
      customer.phone.replace(/\D/g, ''),
    ],
    sortKey: getNameKey(customer),
    sortValues: {
      name: getCustomerName(customer),
      postcode: customer.postcode,
      town: customer.town,
    },
  }),
} satisfies IndexDefinition<Customer>;
