import type { CollectionName } from '@craftsman/domain/records/collections';
import { foldText } from '@craftsman/domain/text/fold-text';
import { createLockManager } from '../../platform/create-lock-manager';
import type { Database } from './database';
import {
  loadSearchEntries,
  updateSearchEntries,
  type IndexedEntry,
  type SearchEntries,
} from './search-entries';
import type { SearchOptions } from './store';

const PARENT_COLLECTIONS = ['customers', 'projects'] as const;

interface SearchIndex {
  findIds: (collection: CollectionName, query: string, options: SearchOptions) => Promise<string[]>;
}

/** Substring search cannot use a storage index, so it scans folded texts that are kept in memory. */
export function createSearchIndex(database: Database): SearchIndex {
  const cache = new Map<CollectionName, SearchEntries>();
  const runExclusive = createLockManager();

  function listEntries(collection: CollectionName): Promise<IndexedEntry[]> {
    return runExclusive(collection, async () => {
      const entries = cache.get(collection) ?? (await loadSearchEntries(database, collection));
      cache.set(collection, entries);
      await updateSearchEntries(database, collection, entries);
      return [...entries.entriesById.values()];
    });
  }

  return {
    async findIds(collection, query, { tags = [], limit }) {
      const entries = await listEntries(collection);
      const hasParents = entries.some((entry) => entry.parentIds.length > 0);
      const parents = hasParents
        ? (await Promise.all(PARENT_COLLECTIONS.map(listEntries))).flat()
        : [];

      let matches = entries.filter((entry) => tags.every((tag) => entry.tags.includes(tag)));
      for (const word of foldText(query).split(' ')) {
        const containsWord = (entry: IndexedEntry): boolean => entry.foldedText.includes(word);
        const matchingParentIds = new Set<string | null>(
          parents.filter(containsWord).map((parent) => parent.id),
        );
        matches = matches.filter(
          (entry) => containsWord(entry) || entry.parentIds.some((id) => matchingParentIds.has(id)),
        );
      }
      matches.sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
      return matches.slice(0, limit).map((entry) => entry.id);
    },
  };
}
