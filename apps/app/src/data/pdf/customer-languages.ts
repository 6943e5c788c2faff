import type { StoreReader } from '../store/store';

export async function hasCustomerWithLanguage(
  store: StoreReader,
  language: string,
): Promise<boolean> {
  const customers = await store.list('customers', 'byLanguage', { prefix: [language], limit: 1 });
  return customers.length > 0;
}
