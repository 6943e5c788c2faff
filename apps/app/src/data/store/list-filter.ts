import type { SearchOrder } from './store';

export interface ListFilter {
  search: string;
  order?: SearchOrder;
}

/** Without a search or an explicit order, a list is read from a storage index. */
export function requiresSearchIndex({ search, order }: ListFilter): boolean {
  return search !== '' || order !== undefined;
}
