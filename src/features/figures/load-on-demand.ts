import { useSyncExternalStore } from 'react';

/**
 * Makes a hook that gives a module once it has loaded, which starts when the first caller mounts.
 * `React.lazy` would do, except that Suspense keeps its fallback up for at least 300 ms.
 */
export function loadOnDemand<Module>(load: () => Promise<Module>): () => Module | undefined {
  let loaded: Module | undefined;
  let loading: Promise<void> | undefined;
  const waiting = new Set<() => void>();

  function subscribe(notify: () => void) {
    waiting.add(notify);
    loading ??= load().then((module) => {
      loaded = module;
      waiting.forEach((waiter) => waiter());
    });
    return () => waiting.delete(notify);
  }

  return function useModule() {
    return useSyncExternalStore(subscribe, () => loaded);
  };
}
