import { CATALOGUE_VERSION } from '../../catalogue/version';
import type { Unreadable } from '../../domain/damage';
import type { SqlDriver } from '../../ports/sql';
import { installCatalogue } from '../catalogue';
import { stillUnreadable } from '../damage';
import { collectionOf, tableOf, type Database } from '../database';
import { getAll } from '../documents';
import { CACHE_VERSION } from '../history/cache-documents';
import { refreshHistory } from '../history/refresh';
import { getStoredValues, putStoredValues } from '../preferences';
import { getActiveSession, scanFinishedSessions } from '../sessions';
import { newerFile } from './file';
import { tallyAgrees } from './tally';

/** Why the catalogue or the cache has to be written again. */
export type Upkeep = 'new-catalogue' | 'new-cache' | 'damage';

/** The collections that upkeep writes to. */
export const KEPT_UP = ['exercises', 'variations', 'skills', 'keyed', 'cache'] as const;

/** Null on an ordinary launch, which writes nothing. */
export async function findUpkeep(
  driver: SqlDriver,
  db: Database,
  isCacheBroken: boolean,
): Promise<Upkeep | null> {
  const [{ installed }, isWhole] = await Promise.all([
    getStoredValues(db),
    !isCacheBroken && tallyAgrees(driver, db),
  ]);
  if (installed && installed.catalogue > CATALOGUE_VERSION) throw newerFile();
  if (!isWhole) return 'damage';
  if (installed?.catalogue !== CATALOGUE_VERSION) return 'new-catalogue';
  return installed.cache === CACHE_VERSION ? null : 'new-cache';
}

/** Writes the bundled catalogue if need be, and derives the whole cache from the sessions. */
export async function bringUpToDate(driver: SqlDriver, db: Database, why: Upkeep): Promise<void> {
  if (why !== 'new-cache') {
    const { bundledCatalogue } = await import('../../catalogue/bundled-catalogue');
    await installCatalogue(db, bundledCatalogue);
  }
  // RxDB could not remove a row that it cannot read, and has not yet seen any of these.
  await driver.execute(`DELETE FROM ${tableOf(db, 'cache').name}`);
  await scanFinishedSessions(db, (added) => refreshHistory(db, { added }));
  await putStoredValues(db, { installed: { catalogue: CATALOGUE_VERSION, cache: CACHE_VERSION } });
}

/** Reads all that upkeep has not, so that `found` is complete and one repair deals with it all. */
export async function recordDamage(db: Database, found: () => Unreadable[]): Promise<void> {
  await getActiveSession(db);
  for (const name of ['routines', 'progress', 'weights'] as const) {
    await getAll(collectionOf(db, name));
  }
  const unreadable = await stillUnreadable(db, found());
  await putStoredValues(db, { damage: { unreadable, acknowledged: false } });
}
