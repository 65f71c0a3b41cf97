import { getCatalogue } from '../data/catalogue';
import { getUnreadable } from '../data/damage';
import type { Store } from '../data/store';
import type { PhotoPick } from '../ports/photos';
import type { AppContext } from './context';

const openHolds = new WeakMap<Store, Set<object>>();

/**
 * Puts sweeping off for as long as there may be photos that are written but not yet referred to,
 * as in an open editor or a restore. The result ends the hold, and sweeps.
 */
export function holdPhotos(app: AppContext): () => Promise<void> {
  const holds = openHolds.get(app.store) ?? new Set();
  const release = (): Promise<void> => {
    holds.delete(release);
    return sweepPhotos(app);
  };
  openHolds.set(app.store, holds.add(release));
  return release;
}

/** Only a hold keeps the photo until it is saved. */
export function pickPhoto({ services }: AppContext): Promise<PhotoPick> {
  return services.photos.pick(services.newId());
}

async function unusedPhotos({ store, services }: AppContext): Promise<string[]> {
  // Listing comes first, so a hold that begins after the check has none of its photos in the list.
  const names = await services.photos.list();
  if (names.length === 0 || openHolds.get(store)?.size) return [];

  const { exercises, skills } = await store.read(getCatalogue);
  const damaged = await store.read(getUnreadable);
  if (damaged.some(({ collection }) => ['exercises', 'skills'].includes(collection))) return [];

  const used = new Set([...exercises, ...skills].map(({ imageUri }) => imageUri));
  return names.filter((name) => !used.has(name));
}

/**
 * Removes the photos that no exercise or skill refers to. It never rejects: the save that it
 * follows has succeeded, and the next sweep takes what this one leaves.
 */
export async function sweepPhotos(app: AppContext): Promise<void> {
  const unused = await unusedPhotos(app).catch(() => []);
  await Promise.allSettled(unused.map((name) => app.services.photos.remove(name)));
}
