import { formatAddressLine, getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { CustomerFields } from '@craftsman/domain/records/customer';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';

/** Returns the two lines of a customer's list row. */
export function describeCustomer(customer: CustomerFields): { title: string; subtitle: string } {
  const contactPerson = customer.company !== '' && customer.name;
  return {
    title: getCustomerName(customer),
    subtitle: joinNonEmpty([contactPerson, formatAddressLine(customer)]),
  };
}
