import { useEffect, type ComponentType, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { Page } from '../ui/page';
import { LoadingState } from '../ui/states';

export interface LazyScreen {
  Route: (props: { route: { params?: object } }) => ReactNode;
  preload: () => Promise<void>;
}

/** Unlike `React.lazy`, which holds a fallback up for 300 ms, it shows the screen once it is there. */
export function lazyScreen(load: () => Promise<ComponentType<object>>): LazyScreen {
  const loaded = createStore<{ Screen?: ComponentType<object>; error?: Error }>(() => ({}));
  const preload = (): Promise<void> =>
    load().then(
      (Screen) => loaded.setState({ Screen }, true),
      (cause: unknown) =>
        loaded.setState({ error: new Error('A screen did not load.', { cause }) }),
    );

  function Route({ route }: { route: { params?: object } }): ReactNode {
    const { Screen, error } = useStore(loaded);
    useEffect(() => {
      if (!Screen) void preload();
    }, [Screen]);
    if (error) throw error;
    if (Screen) return <Screen {...route.params} />;
    return (
      <Page>
        <LoadingState />
      </Page>
    );
  }
  return { Route, preload };
}
