import type { AppContext } from './context';

/** The photos go last: if the app is killed in between, nothing refers to a missing one. */
export async function deleteAllData({ store, services }: AppContext): Promise<void> {
  await services.restAlerts.cancel();
  await store.erase();
  await services.photos.removeAll();
}
