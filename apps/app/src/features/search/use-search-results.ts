import { useState } from 'react';
import {
  searchEverything,
  type SearchGroup,
  type SearchLimits,
} from '../../data/search/search-everything';
import { useQuery } from '../../data/store/use-query';

interface SearchResults {
  groups: SearchGroup[];
  /** The query that `groups` belong to, which lags behind while a search runs. */
  query: string;
}

/** Keeps the previous results until the next have loaded, so the list does not flicker. */
export function useSearchResults(query: string, limits: SearchLimits): SearchResults {
  const groups = useQuery(searchEverything, query, limits);
  const [results, setResults] = useState<SearchResults>({ groups: [], query: '' });
  if (groups && groups !== results.groups) setResults({ groups, query });
  return results;
}
