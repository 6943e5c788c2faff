import isDeepEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';
import { observeQuery } from './observe-query';
import type { StoreReader } from './store';
import { useStore } from './store-context';

const FIRST_PAGE_SIZE = 40;

/** A module-level function. Its arguments must be JSON values. */
export type Query<Args extends unknown[], Value> = (
  store: StoreReader,
  ...args: Args
) => Promise<Value>;

interface QueryState<Value> {
  argsKey: string;
  value?: Value;
  error?: Error;
}

/** Returns the most recent result, which may belong to previous arguments. */
function useLatestResult<Args extends unknown[], Value>(
  query: Query<Args, Value>,
  args: Args,
): { value?: Value; isCurrent: boolean } {
  const store = useStore();
  const argsKey = JSON.stringify(args);
  const [state, setState] = useState<QueryState<Value>>({ argsKey: '' });
  const getArgs = useEffectEvent(() => args);

  useEffect(() => {
    const currentArgs = getArgs();
    return observeQuery(store, (reader) => query(reader, ...currentArgs), {
      onValue: (value) =>
        setState((previous) =>
          isDeepEqual(previous, { argsKey, value }) ? previous : { argsKey, value },
        ),
      onError: (cause) =>
        setState({ argsKey, error: new Error(`Query ${query.name} failed`, { cause }) }),
    });
  }, [store, query, argsKey]);

  if (state.error) throw state.error;
  return { value: state.value, isCurrent: state.argsKey === argsKey };
}

/** Returns the live result of `query`, or `undefined` while it loads. Queries use `null` for "none". */
export function useQuery<Args extends unknown[], Value>(
  query: Query<Args, Value>,
  ...args: Args
): Value | undefined {
  const { value, isCurrent } = useLatestResult(query, args);
  return isCurrent ? value : undefined;
}

/** Like `useQuery`, but keeps the previous result while that of changed arguments loads. */
export function useLatestQuery<Args extends unknown[], Value>(
  query: Query<Args, Value>,
  ...args: Args
): Value | undefined {
  return useLatestResult(query, args).value;
}

export interface PagedResult<Item> {
  /** Keeps the previous items while those of a changed filter load. */
  items: Item[] | undefined;
  hasMore: boolean;
  loadMore: () => void;
}

/** The limit doubles on `loadMore`, so scrolling through n items reads at most 2n. */
export function usePagedQuery<Filter, Item>(
  query: Query<[filter: Filter, limit: number], Item[]>,
  filter: Filter,
): PagedResult<Item> {
  const filterKey = JSON.stringify(filter);
  const [page, setPage] = useState({ filterKey, limit: FIRST_PAGE_SIZE });
  const limit = page.filterKey === filterKey ? page.limit : FIRST_PAGE_SIZE;
  const items = useLatestQuery(query, filter, limit);
  const hasMore = items?.length === limit;

  function loadMore(): void {
    if (hasMore) setPage({ filterKey, limit: limit * 2 });
  }
  return { items, hasMore, loadMore };
}
