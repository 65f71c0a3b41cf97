import { createElement, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { loadOnDemand } from '../ui/load-on-demand';
import { Page } from '../ui/page';
import { LoadingState } from '../ui/states';

interface LazyScreen {
  Route: (props: { route: { params?: object } }) => ReactNode;
  preload: () => Promise<unknown>;
}

export function lazyScreen(load: () => Promise<ComponentType<object>>): LazyScreen {
  const { useModule, preload } = loadOnDemand(load);

  function Route({ route }: { route: { params?: object } }): ReactNode {
    const screen = useModule();
    const [error, setError] = useState<Error>();
    useEffect(() => {
      if (!screen) void preload().then((failure) => failure && setError(failure));
    }, [screen]);
    if (error) throw error;
    if (screen) return createElement(screen, route.params);
    return (
      <Page>
        <LoadingState />
      </Page>
    );
  }
  return { Route, preload };
}
