import type { CollectionName } from '@craftsman/domain/records/collections';
import { createLockManager } from '../../platform/create-lock-manager';
import type { Database } from './database';
import { getTableName } from './rows';
import {
  loadSearchEntries,
  refreshSnapshot,
  updateSearchEntries,
  type IndexedEntry,
  type SearchEntries,
} from './search-entries';
import { createSortedViews, type SortedViews } from './search-order';
import { createQueryMatcher, narrowsQuery } from './search-query';
import type { SearchOptions } from './store';

const PARENT_COLLECTIONS = ['customers', 'projects'] as const;

export interface SearchIndex {
  findIds: (collection: CollectionName, query: string, options: SearchOptions) => Promise<string[]>;
  prepare: (collection: CollectionName) => Promise<void>;
}

interface CollectionIndex {
  entries: SearchEntries;
  views: SortedViews;
}

/** A scan that reached the end of a view. A query that narrows `query` need only check `candidates`. */
interface CompleteScan {
  query: string;
  candidates: IndexedEntry[];
}

/** Substring search cannot use a storage index, so it scans folded texts that are kept in memory. */
export function createSearchIndex(database: Database): SearchIndex {
  const indexes = new Map<CollectionName, CollectionIndex>();
  const currentCollections = new Set<CollectionName>();
  const scansByView = new Map<IndexedEntry[], CompleteScan>();
  const runExclusive = createLockManager();

  // The subscription ends when the database closes. It also reports the writes of other tabs.
  database.eventBulks$.subscribe(({ collectionName }) => {
    for (const collection of currentCollections) {
      if (getTableName(collection) === collectionName) currentCollections.delete(collection);
    }
  });

  function findCustomer({ parentIds }: IndexedEntry): IndexedEntry | undefined {
    return indexes.get('customers')?.entries.entriesById.get(parentIds[0] ?? null);
  }

  async function loadIndex(collection: CollectionName): Promise<CollectionIndex> {
    const entries = await loadSearchEntries(database, collection);
    const index = { entries, views: createSortedViews(entries, findCustomer) };
    indexes.set(collection, index);
    return index;
  }

  function getCurrentIndex(collection: CollectionName): Promise<CollectionIndex> {
    return runExclusive(collection, async () => {
      const cachedIndex = indexes.get(collection);
      if (cachedIndex && currentCollections.has(collection)) return cachedIndex;

      const index = cachedIndex ?? (await loadIndex(collection));
      currentCollections.add(collection);
      try {
        index.views.applyChanges(await updateSearchEntries(database, collection, index.entries));
      } catch (error) {
        indexes.delete(collection);
        throw error;
      }
      scansByView.clear();
      if (collection === 'customers') indexes.forEach(({ views }) => views.applyCustomerChanges());
      return index;
    });
  }

  return {
    prepare: (collection) => runExclusive(collection, () => refreshSnapshot(database, collection)),
    async findIds(collection, query, { tags = [], order, limit }) {
      if (order) await getCurrentIndex('customers');
      const entries = (await getCurrentIndex(collection)).views.listEntries(order);
      const needsParents = query !== '' && entries.some((entry) => entry.parentIds.length > 0);
      const parentIndexes = needsParents
        ? await Promise.all(PARENT_COLLECTIONS.map(getCurrentIndex))
        : [];
      const parents = parentIndexes.flatMap(({ views }) => views.listEntries(undefined));

      const { matches, isCandidate } = createQueryMatcher(query, parents);
      const scan = scansByView.get(entries);
      const candidates: IndexedEntry[] = [];
      const ids: string[] = [];
      for (const entry of scan && narrowsQuery(query, scan.query) ? scan.candidates : entries) {
        if (ids.length >= limit) return ids;
        if (!isCandidate(entry)) continue;
        candidates.push(entry);
        if (tags.every((tag) => entry.tags.includes(tag)) && matches(entry)) ids.push(entry.id);
      }
      scansByView.set(entries, { query, candidates });
      return ids;
    },
  };
}
