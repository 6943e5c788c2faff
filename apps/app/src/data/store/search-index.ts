import type { CollectionName } from '@craftsman/domain/records/collections';
import { createLockManager } from '../../platform/create-lock-manager';
import type { Database } from './database';
import type { IndexedEntry } from './indexed-entry';
import { getTableName } from './rows';
import {
  loadSearchEntries,
  refreshSnapshot,
  updateSearchEntries,
  type SearchEntries,
} from './search-entries';
import {
  applyChanges,
  createComparator,
  dependsOnCustomers,
  type CompareEntries,
} from './search-order';
import { scanEntries } from './search-scan';
import type { SearchOptions, SearchOrder } from './store';

const PARENT_COLLECTIONS = ['customers', 'projects'] as const;
const COLLECTIONS_WITHOUT_PARENTS: CollectionName[] = ['customers', 'catalogItems'];

export interface SearchIndex {
  findIds: (collection: CollectionName, query: string, options: SearchOptions) => Promise<string[]>;
  prepare: (collection: CollectionName) => Promise<void>;
}

/** The entries of a collection in an order that a list has requested. */
interface SortedView {
  collection: CollectionName;
  order: SearchOrder;
  compare: CompareEntries;
  entries: IndexedEntry[];
}

/** Substring search cannot use a storage index, so it scans folded texts that are kept in memory. */
export function createSearchIndex(database: Database): SearchIndex {
  const indexes = new Map<CollectionName, SearchEntries>();
  const currentCollections = new Set<CollectionName>();
  const views = new Map<string, SortedView>();
  const runExclusive = createLockManager();

  // The subscription ends when the database closes. It also reports the writes of other tabs.
  database.eventBulks$.subscribe(({ collectionName }) => {
    for (const collection of currentCollections) {
      if (getTableName(collection) === collectionName) currentCollections.delete(collection);
    }
  });

  async function updateIndex(collection: CollectionName, index: SearchEntries): Promise<void> {
    const changes = await updateSearchEntries(database, collection, index);
    for (const [key, view] of views) {
      if (view.collection === collection)
        view.entries = applyChanges(view.entries, changes, view.compare);
      else if (collection === 'customers' && dependsOnCustomers(view.order)) views.delete(key);
    }
  }

  function getCurrentIndex(collection: CollectionName): Promise<SearchEntries> {
    return runExclusive(collection, async () => {
      const index = indexes.get(collection) ?? (await loadSearchEntries(database, collection));
      indexes.set(collection, index);
      if (currentCollections.has(collection)) return index;

      currentCollections.add(collection);
      try {
        await updateIndex(collection, index);
      } catch (error) {
        currentCollections.delete(collection);
        throw error;
      }
      return index;
    });
  }

  async function listEntries(
    collection: CollectionName,
    order?: SearchOrder,
  ): Promise<IndexedEntry[]> {
    const customers =
      order && dependsOnCustomers(order) ? await getCurrentIndex('customers') : null;
    const { sorted } = await getCurrentIndex(collection);
    if (!order) return sorted;

    const key = JSON.stringify([collection, order]);
    const cachedView = views.get(key);
    if (cachedView) return cachedView.entries;
    const compare = createComparator(order, customers?.sorted ?? []);
    const entries = [...sorted].sort(compare);
    views.set(key, { collection, order, compare, entries });
    return entries;
  }

  function listParentEntries(collection: CollectionName, query: string): Promise<IndexedEntry[][]> {
    const needsParents = query !== '' && !COLLECTIONS_WITHOUT_PARENTS.includes(collection);
    const names = PARENT_COLLECTIONS.filter((name) => needsParents && name !== collection);
    return Promise.all(names.map((name) => listEntries(name)));
  }

  return {
    prepare: (collection) => runExclusive(collection, () => refreshSnapshot(database, collection)),
    async findIds(collection, query, { tags = [], order, limit }) {
      const [entries, parentLists] = await Promise.all([
        listEntries(collection, order),
        listParentEntries(collection, query),
      ]);
      return scanEntries(entries, { query, parentLists, tags, limit });
    },
  };
}
