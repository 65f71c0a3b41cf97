import { CATALOGUE_VERSION } from '../catalogue/version';
import { installCatalogue } from './catalogue';
import type { Database } from './database';
import { CACHE_VERSION } from './history/cache-documents';
import { rebuildHistory } from './history/refresh';
import { getStoredValues, putStoredValues } from './preferences';

/** Seeds or updates the catalogue and the cache. An ordinary launch writes nothing. */
export async function bringUpToDate(db: Database): Promise<void> {
  const { installed } = await getStoredValues(db);
  if (installed?.catalogue === CATALOGUE_VERSION && installed.cache === CACHE_VERSION) return;

  if (installed?.catalogue !== CATALOGUE_VERSION) {
    const { bundledCatalogue } = await import('../catalogue/bundled-catalogue');
    await installCatalogue(db, bundledCatalogue);
  }
  await rebuildHistory(db);
  await putStoredValues(db, { installed: { catalogue: CATALOGUE_VERSION, cache: CACHE_VERSION } });
}
