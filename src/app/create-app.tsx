import type { ComponentType } from 'react';
import type { AppContext } from '../actions/context';
import { handleRestAlertAction } from '../actions/rest-alert';
import { getCatalogue } from '../data/catalogue';
import { createStore } from '../data/store';
import { createAppState } from '../features/app-state/app-state';
import type { RestAlertAction } from '../ports/rest-alerts';
import type { Services } from '../ports/services';
import { AppRoot } from './app-root';

export interface App {
  Root: ComponentType;
  /** For running actions from outside the screens. */
  context: AppContext;
  /** Works with no screen mounted, since Android can deliver it to a fresh process. */
  handleRestAlertAction: (action: RestAlertAction) => Promise<void>;
}

export function createApp(services: Services): App {
  const context = { services, store: createStore(services.openSql) };
  const runtime = { ...context, state: createAppState(context) };
  // The file opens while the first views mount. Start-up tries again and shows any failure.
  void Promise.allSettled([context.store.read(getCatalogue)]);
  return {
    context,
    Root: () => <AppRoot runtime={runtime} />,
    handleRestAlertAction: (action) => handleRestAlertAction(context, action),
  };
}
