import { getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import type { Store, StoreReader } from '../store/store';

const PRELOADED_COLLECTIONS = ['customers', 'projects', 'documents', 'catalogItems'] as const;
/** Their indexes would nearly double the memory of the search, so they load only on request. */
const DEFERRED_COLLECTIONS = ['workReports', 'appointments'] as const;
const DEFAULT_LIMIT = 5;

type SearchedCollection = (typeof PRELOADED_COLLECTIONS | typeof DEFERRED_COLLECTIONS)[number];
export type SearchLimits = Partial<Record<SearchedCollection, number>>;

export type SearchHit = {
  [Name in SearchedCollection]: { collection: Name; record: RecordOf<Name>; customerName?: string };
}[SearchedCollection];

export interface SearchGroup {
  collection: SearchedCollection;
  hits: SearchHit[];
  hasMore: boolean;
}

async function searchCollection(
  store: StoreReader,
  collection: SearchedCollection,
  query: string,
  limit: number,
): Promise<SearchGroup> {
  const records = await store.search(collection, query, { limit: limit + 1 });
  const customerIds = records.map((record) => ('customerId' in record ? record.customerId : null));
  const customers = await store.getMany('customers', customerIds);
  const hits = records.slice(0, limit).map((record, index) => {
    const customer = customers.get(customerIds[index] ?? null);
    return { collection, record, customerName: customer && getCustomerName(customer) } as SearchHit;
  });
  return { collection, hits, hasMore: records.length > limit };
}

/**
 * Returns the groups that have or may have hits. A deferred collection is searched only if `limits`
 * names it. Until then its group has `hasMore` and no hits.
 */
export async function searchEverything(
  store: StoreReader,
  query: string,
  limits: SearchLimits = {},
): Promise<SearchGroup[]> {
  if (query.trim() === '') return [];
  const groups = await Promise.all([
    ...PRELOADED_COLLECTIONS.map((collection) =>
      searchCollection(store, collection, query, limits[collection] ?? DEFAULT_LIMIT),
    ),
    ...DEFERRED_COLLECTIONS.map(async (collection): Promise<SearchGroup> => {
      const limit = limits[collection];
      if (limit === undefined) return { collection, hits: [], hasMore: true };
      return searchCollection(store, collection, query, limit);
    }),
  ]);
  return groups.filter(({ hits, hasMore }) => hits.length > 0 || hasMore);
}

/** Loads the search indexes, so that the first keystroke does not wait for them. */
export async function preloadSearchIndexes(
  store: StoreReader,
  collections: readonly CollectionName[] = PRELOADED_COLLECTIONS,
): Promise<void> {
  await Promise.all(collections.map((collection) => store.search(collection, '', { limit: 0 })));
}

export async function prepareSearchIndexes(store: Store): Promise<void> {
  for (const collection of [
    ...PRELOADED_COLLECTIONS,
    'ledgerEntries',
    ...DEFERRED_COLLECTIONS,
  ] as const)
    await store.prepareSearch(collection);
}
