import type { RxCollection } from 'rxdb';
import { filter, startWith, switchMap, type Observable } from 'rxjs';
import { createCatalogue, type Catalogue } from '../domain/catalogue/catalogue';
import type { CatalogueContent, Exercise, Skill, Variation } from '../domain/catalogue/types';
import { rememberWhileKept } from '../domain/remember';
import type { Database } from './database';
import { getAll, putAll } from './documents';

const COLLECTIONS = ['exercises', 'variations', 'skills'];

const changesIn = (db: Database): Observable<unknown> =>
  db.eventBulks$.pipe(filter(({ collectionName = '' }) => COLLECTIONS.includes(collectionName)));

const keptFor = rememberWhileKept((db: Database) => {
  const kept: { catalogue?: Promise<Catalogue> } = {};
  changesIn(db).subscribe(() => delete kept.catalogue);
  return kept;
});

async function readCatalogue(db: Database): Promise<Catalogue> {
  const [exercises, variations, skills] = await Promise.all([
    getAll(db.exercises),
    getAll(db.variations),
    getAll(db.skills),
  ]);
  return createCatalogue({ exercises, variations, skills });
}

/** Gives the same object until an entry changes, so that what is derived from it can be kept. */
export function getCatalogue(db: Database): Promise<Catalogue> {
  return (keptFor(db).catalogue ??= readCatalogue(db));
}

export function observeCatalogue(db: Database): Observable<Catalogue> {
  return changesIn(db).pipe(
    startWith(null),
    switchMap(() => getCatalogue(db)),
  );
}

async function replaceBundled<Entry extends Exercise | Variation | Skill>(
  collection: RxCollection<Entry>,
  bundled: readonly Entry[],
  adoptedIds: readonly string[] = [],
): Promise<void> {
  const ids = new Set(bundled.map((entry) => entry.id));
  const dropped = (await getAll(collection))
    .filter((entry) => entry.builtIn && !ids.has(entry.id))
    .map((entry) =>
      adoptedIds.includes(entry.id) ? { ...entry, builtIn: false } : { ...entry, archived: true },
    );
  await putAll(collection, [...bundled, ...dropped]);
}

/**
 * An entry that the new catalogue no longer has is archived, since workouts may refer to it. One
 * that carries a variation or a goal of the trainee's becomes theirs, so that they keep that too.
 */
export async function installCatalogue(db: Database, bundled: CatalogueContent): Promise<void> {
  const extendedIds = (await getAll(db.variations))
    .filter(({ builtIn }) => !builtIn)
    .map(({ exerciseId }) => exerciseId);
  const goalIds = (await getAll(db.progress))
    .filter(({ goal }) => goal && !goal.archived)
    .map(({ skillId }) => skillId);
  await replaceBundled(db.exercises, bundled.exercises, extendedIds);
  await replaceBundled(db.variations, bundled.variations);
  await replaceBundled(db.skills, bundled.skills, goalIds);
}
