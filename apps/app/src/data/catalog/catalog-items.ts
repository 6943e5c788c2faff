import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import type { StoreReader } from '../store/store';

export function listCatalogItems(
  store: StoreReader,
  search: string,
  limit: number,
): Promise<CatalogItem[]> {
  return search === ''
    ? store.list('catalogItems', 'byName', { limit })
    : store.search('catalogItems', search, { limit });
}
