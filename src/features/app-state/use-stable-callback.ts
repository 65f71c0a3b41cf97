import { useCallback, useLayoutEffect, useRef } from 'react';

/** One unchanging function that calls the latest `callback`, so that memoised rows can hold it. */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
