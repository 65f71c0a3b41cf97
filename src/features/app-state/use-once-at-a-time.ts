import { useRef } from 'react';

/** Ignores a call while the last one is still under way, which is what a double tap is. */
export function useOnceAtATime<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
  const busy = useRef(false);
  return async (...args) => {
    if (busy.current) return;
    busy.current = true;
    await task(...args).finally(() => (busy.current = false));
  };
}
