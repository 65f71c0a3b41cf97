import type { RxCollection, RxDocument } from 'rxdb';
import { combineLatest, map, type Observable } from 'rxjs';
import { createCatalogue, type Catalogue } from '../domain/catalogue/catalogue';
import type { CatalogueContent, Exercise, Skill, Variation } from '../domain/catalogue/types';
import type { Database } from './database';
import { getAll, plain, putAll } from './documents';

type Found = [RxDocument<Exercise>[], RxDocument<Variation>[], RxDocument<Skill>[]];

const indexed = new WeakMap<Database, { documents: object[]; catalogue: Catalogue }>();

/** Gives the same object until a document changes, so that what is derived from it can be kept. */
function index(db: Database, [exercises, variations, skills]: Found): Catalogue {
  const documents = [...exercises, ...variations, ...skills];
  const last = indexed.get(db);
  const unchanged =
    last?.documents.length === documents.length &&
    documents.every((document, at) => document === last.documents[at]);
  if (unchanged) return last.catalogue;

  const catalogue = createCatalogue({
    exercises: exercises.map(plain),
    variations: variations.map(plain),
    skills: skills.map(plain),
  });
  indexed.set(db, { documents, catalogue });
  return catalogue;
}

export async function getCatalogue(db: Database): Promise<Catalogue> {
  const { exercises, variations, skills } = db;
  return index(
    db,
    await Promise.all([exercises.find().exec(), variations.find().exec(), skills.find().exec()]),
  );
}

export function observeCatalogue(db: Database): Observable<Catalogue> {
  return combineLatest([db.exercises.find().$, db.variations.find().$, db.skills.find().$]).pipe(
    map((found) => index(db, found)),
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
