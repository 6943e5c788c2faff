import type { IndexedEntry } from './indexed-entry';
import { createQueryMatcher, narrowsQuery } from './search-query';

interface ScanOptions {
  query: string;
  /** The entries of the collections to which `parentIds` refer. */
  parentLists: IndexedEntry[][];
  tags: string[];
  limit: number;
}

/** A scan that reached the last entry. A query that narrows `query` need only check `candidates`. */
interface CompleteScan extends Pick<ScanOptions, 'query' | 'parentLists'> {
  candidates: IndexedEntry[];
}

/** A change of an index replaces its array of entries, so an equal array has equal content. */
const scansByEntries = new WeakMap<IndexedEntry[], CompleteScan>();

function listCandidates(
  entries: IndexedEntry[],
  { query, parentLists }: ScanOptions,
): IndexedEntry[] {
  const scan = scansByEntries.get(entries);
  const hasSameParents = parentLists.every((list, index) => list === scan?.parentLists[index]);
  return scan && hasSameParents && narrowsQuery(query, scan.query) ? scan.candidates : entries;
}

/** Returns the ids of the first `limit` of `entries` that match. */
export function scanEntries(entries: IndexedEntry[], options: ScanOptions): string[] {
  const { query, parentLists, tags, limit } = options;
  const { matches, isCandidate } = createQueryMatcher(query, parentLists);
  const candidates: IndexedEntry[] = [];
  const ids: string[] = [];
  for (const entry of listCandidates(entries, options)) {
    if (ids.length >= limit) return ids;
    if (!isCandidate(entry)) continue;
    candidates.push(entry);
    if (matches(entry) && tags.every((tag) => entry.details.tags?.includes(tag)))
      ids.push(entry.id);
  }
  scansByEntries.set(entries, { query, parentLists, candidates });
  return ids;
}
