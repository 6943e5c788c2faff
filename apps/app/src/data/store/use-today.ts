import { useSyncExternalStore } from 'react';
import { interval, share } from 'rxjs';
import { getToday } from './record-commands';
import { useStore } from './store-context';

const CHECK_INTERVAL_MS = 5_000;

/** Each row of a list may subscribe, so they share one timer. */
const clockTicks = interval(CHECK_INTERVAL_MS).pipe(share());

function subscribeToClock(onTick: () => void): () => void {
  const subscription = clockTicks.subscribe(onTick);
  return () => subscription.unsubscribe();
}

/** Returns the device's calendar day, and renders again when it changes. */
export function useToday(): string {
  const store = useStore();
  return useSyncExternalStore(subscribeToClock, () => getToday(store));
}
