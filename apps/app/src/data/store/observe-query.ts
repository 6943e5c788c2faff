import { debounceTime, startWith, Subject, take } from 'rxjs';
import type { Store, StoreChange, StoreReader } from './store';

interface QueryObserver<Value> {
  onValue: (value: Value) => void;
  onError: (error: unknown) => void;
}

interface TrackingReader {
  reader: StoreReader;
  isAffectedBy: (change: StoreChange) => boolean;
}

const queryStarts = new Subject<void>();

/** Calls `callback` once no query has started for `durationMs`. Returns the function that cancels it. */
export function scheduleWhenIdle(durationMs: number, callback: () => void): () => void {
  const subscription = queryStarts
    .pipe(startWith(undefined), debounceTime(durationMs), take(1))
    .subscribe(callback);
  return () => subscription.unsubscribe();
}

/** Wraps `store` and records what is read, as `<recordType>/<id>` keys and key prefixes. */
function createTrackingReader(store: StoreReader): TrackingReader {
  const keys = new Set<string>();
  const prefixes = new Set<string>();
  const reader: StoreReader = {
    get(collection, id) {
      keys.add(`${collection}/${id}`);
      return store.get(collection, id);
    },
    getMany(collection, ids) {
      for (const id of ids) keys.add(`${collection}/${id}`);
      return store.getMany(collection, ids);
    },
    list(collection, index, range) {
      prefixes.add(`${collection}/`);
      return store.list(collection, index, range);
    },
    count(collection, index, range) {
      prefixes.add(`${collection}/`);
      return store.count(collection, index, range);
    },
    aggregate(aggregate, ranges) {
      prefixes.add(`${aggregate.collection}/`);
      return store.aggregate(aggregate, ranges);
    },
    search(collection, query, options) {
      prefixes.add(`${collection}/`);
      return store.search(collection, query, options);
    },
    getLocal(key) {
      keys.add(`local/${key}`);
      return store.getLocal(key);
    },
    listLocal(keyPrefix, limit) {
      prefixes.add(`local/${keyPrefix}`);
      return store.listLocal(keyPrefix, limit);
    },
    countLocal(keyPrefix) {
      prefixes.add(`local/${keyPrefix}`);
      return store.countLocal(keyPrefix);
    },
  };

  function isAffectedBy({ recordType, id }: StoreChange): boolean {
    const key = `${recordType}/${id}`;
    return keys.has(key) || [...prefixes].some((prefix) => key.startsWith(prefix));
  }
  return { reader, isAffectedBy };
}

/**
 * Runs `query` now, and again whenever something that it read changes. Changes during a run cause
 * one further run. Returns the function that stops observing.
 */
export function observeQuery<Value>(
  store: Store,
  query: (reader: StoreReader) => Promise<Value>,
  observer: QueryObserver<Value>,
): () => void {
  let tracker = createTrackingReader(store);
  const state = { isActive: true, isRunning: false, isStale: true };

  async function runQuery(): Promise<void> {
    queryStarts.next();
    state.isStale = false;
    tracker = createTrackingReader(store);
    try {
      const value = await query(tracker.reader);
      if (state.isActive) observer.onValue(value);
    } catch (error) {
      if (state.isActive) observer.onError(error);
    }
  }

  async function runUntilCurrent(): Promise<void> {
    state.isRunning = true;
    while (state.isStale && state.isActive) await runQuery();
    state.isRunning = false;
  }

  const unsubscribe = store.subscribe((changes) => {
    if (!changes.some(tracker.isAffectedBy)) return;
    state.isStale = true;
    if (!state.isRunning) void runUntilCurrent();
  });
  void runUntilCurrent();

  return () => {
    state.isActive = false;
    unsubscribe();
  };
}
