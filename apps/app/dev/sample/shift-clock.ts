import type { Store } from '../../src/data/store/store';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns a view of `store` whose clock is `dayCount` days ahead, for creating a history with commands. */
export function shiftClock(store: Store, dayCount: number): Store {
  return { ...store, getTime: () => store.getTime() + dayCount * DAY_MS };
}
