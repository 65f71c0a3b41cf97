import type { Store } from '../data/store';
import type { Services } from '../ports/services';

/** The first argument of every action. */
export interface AppContext {
  store: Store;
  services: Services;
}
