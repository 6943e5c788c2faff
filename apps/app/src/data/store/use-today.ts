import { useSyncExternalStore } from 'react';
import { getToday } from './record-commands';
import { useStore } from './store-context';

const CHECK_INTERVAL_MS = 5_000;

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, CHECK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the device's calendar day, and renders again when it changes. */
export function useToday(): string {
  const store = useStore();
  return useSyncExternalStore(subscribeToClock, () => getToday(store));
}
