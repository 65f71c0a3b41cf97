import { useSyncExternalStore } from 'react';

interface OnDemand<Module> {
  /** Gives the module once it has loaded, which starts when the first caller mounts. */
  useModule: () => Module | undefined;
  /** Resolves to the failure, if there was one. The next call then tries again. */
  preload: () => Promise<Error | undefined>;
}

/** `React.lazy` would do, except that Suspense keeps its fallback up for at least 300 ms. */
export function loadOnDemand<Module>(load: () => Promise<Module>): OnDemand<Module> {
  let loaded: Module | undefined;
  let loading: Promise<Error | undefined> | undefined;
  const waiting = new Set<() => void>();

  const preload = (): Promise<Error | undefined> =>
    (loading ??= load().then(
      (module) => {
        loaded = module;
        waiting.forEach((waiter) => waiter());
        return undefined;
      },
      (cause: unknown) => {
        loading = undefined;
        return new Error('A part of the app did not load.', { cause });
      },
    ));

  function subscribe(notify: () => void) {
    waiting.add(notify);
    void preload();
    return () => waiting.delete(notify);
  }

  return { preload, useModule: () => useSyncExternalStore(subscribe, () => loaded) };
}
