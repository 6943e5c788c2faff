import { useEffect, useState } from 'react';

/** Returns the first `value` at once, and a later one after `delayMs` without a change or `isPaused`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number, isPaused = false): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    if (isPaused) return;
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs, isPaused]);
  return debouncedValue;
}
