import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import { requiresSearchIndex, type ListFilter } from '../store/list-filter';
import type { StoreReader } from '../store/store';

export function listCatalogItems(
  store: StoreReader,
  filter: ListFilter,
  limit: number,
): Promise<CatalogItem[]> {
  return requiresSearchIndex(filter)
    ? store.search('catalogItems', filter.search, { order: filter.order, limit })
    : store.list('catalogItems', 'byName', { limit });
}
