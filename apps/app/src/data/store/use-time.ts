import { useEffect, useState } from 'react';
import { useStore } from './store-context';

/** Returns the device's time in epoch milliseconds, and renders again every `intervalMs`. */
export function useTime(intervalMs: number): number {
  const { getTime } = useStore();
  const [timeMs, setTimeMs] = useState(getTime);
  useEffect(() => {
    const intervalId = setInterval(() => setTimeMs(getTime()), intervalMs);
    return () => clearInterval(intervalId);
  }, [getTime, intervalMs]);
  return timeMs;
}
