import { getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { RecordOf } from '@craftsman/domain/records/collections';
import type { StoreReader } from '../store/store';

const SEARCHED_COLLECTIONS = ['customers', 'projects', 'documents', 'catalogItems'] as const;
const DEFAULT_LIMIT = 5;

type SearchedCollection = (typeof SEARCHED_COLLECTIONS)[number];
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

/** Returns the groups that have hits. An empty `query` has none. */
export async function searchEverything(
  store: StoreReader,
  query: string,
  limits: SearchLimits = {},
): Promise<SearchGroup[]> {
  if (query.trim() === '') return [];
  const groups = await Promise.all(
    SEARCHED_COLLECTIONS.map((collection) =>
      searchCollection(store, collection, query, limits[collection] ?? DEFAULT_LIMIT),
    ),
  );
  return groups.filter((group) => group.hits.length > 0);
}

/** Loads the search indexes, so that the first keystroke does not wait for them. */
export async function preloadSearchIndexes(store: StoreReader): Promise<void> {
  for (const collection of SEARCHED_COLLECTIONS) await store.search(collection, '', { limit: 0 });
}
