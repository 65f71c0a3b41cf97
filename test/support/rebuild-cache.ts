import { getStoredValues, putStoredValues } from '../../src/data/preferences';

/** Has the cache derived again from the sessions, as a release with a new cache would. */
export async function rebuildCache(app) {
  const { installed } = await app.store.read(getStoredValues);
  await app.store.write((db) => putStoredValues(db, { installed: { ...installed, cache: 0 } }));
  await app.store.open();
}
