import type { CustomerFields } from '../records/customer';
import type { Address } from '../records/field-types';
import { joinNonEmpty } from '../text/join-non-empty';

export function getCustomerName(customer: Pick<CustomerFields, 'name' | 'company'>): string {
  return customer.company || customer.name;
}

export function formatStreetLine(address: Address): string {
  return joinNonEmpty([address.street, address.houseNo], ' ');
}

export function formatTownLine(address: Address): string {
  return joinNonEmpty([address.postcode, address.town], ' ');
}

export function formatAddressLine(address: Address): string {
  return joinNonEmpty([formatStreetLine(address), formatTownLine(address)], ', ');
}
