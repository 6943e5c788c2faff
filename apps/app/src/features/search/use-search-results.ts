import {
  searchEverything,
  type SearchGroup,
  type SearchLimits,
} from '../../data/search/search-everything';
import type { StoreReader } from '../../data/store/store';
import { useLatestQuery } from '../../data/store/use-query';

interface SearchResults {
  groups: SearchGroup[];
  /** The query that `groups` belong to, which lags behind while a search runs. */
  query: string;
}

async function loadResults(
  store: StoreReader,
  query: string,
  limits: SearchLimits,
): Promise<SearchResults> {
  return { groups: await searchEverything(store, query, limits), query };
}

/** Keeps the previous results until the next have loaded, so the list does not flicker. */
export function useSearchResults(query: string, limits: SearchLimits): SearchResults {
  return useLatestQuery(loadResults, query, limits) ?? { groups: [], query: '' };
}
