import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a stable identity that calls the `callback` of the latest render. */
export function useLatestCallback<Args extends unknown[], Value>(
  callback: (...args: Args) => Value,
): (...args: Args) => Value {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
