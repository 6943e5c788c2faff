import { checkCustomerDeletion } from '@craftsman/domain/customers/customer-deletion';
import type { Customer } from '@craftsman/domain/records/customer';
import { unwrapResult } from '@craftsman/domain/result';
import { requiresSearchIndex, type ListFilter } from '../store/list-filter';
import { deleteRecord } from '../store/record-commands';
import type { Store, StoreReader } from '../store/store';

export function listCustomers(
  store: StoreReader,
  filter: ListFilter,
  limit: number,
): Promise<Customer[]> {
  return requiresSearchIndex(filter)
    ? store.search('customers', filter.search, { order: filter.order, limit })
    : store.list('customers', 'byName', { limit });
}

export function countCustomerInvoices(store: StoreReader, customerId: string): Promise<number> {
  return store.count('documents', 'byCustomer', { prefix: [customerId, 'invoice'] });
}

export async function deleteCustomer(store: Store, customerId: string): Promise<void> {
  unwrapResult(checkCustomerDeletion(await countCustomerInvoices(store, customerId)));
  await deleteRecord(store, 'customers', customerId);
}
