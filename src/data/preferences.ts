import { map, type Observable } from 'rxjs';
import type { Damage } from '../domain/damage';
import type { PastImport } from '../domain/import/types';
import { defaultPreferences } from '../domain/settings/defaults';
import type { Preferences, Region } from '../domain/settings/types';
import type { Database } from './database';
import { getAll, observeAll, putAll } from './documents';
import type { Documents } from './schemas';

interface Bookkeeping {
  installed: { catalogue: number; cache: number };
  imports: PastImport[];
  deletedWorkouts: string[];
  damage: Damage;
}

/** Only what was set is stored, so a fresh install holds nothing of the trainee's. */
export type StoredValues = Partial<Preferences & Bookkeeping>;

function valuesOf(documents: readonly Documents['keyed'][]): StoredValues {
  return Object.fromEntries(documents.map(({ key, value }) => [key, value]));
}

function withDefaults(
  { installed, imports, deletedWorkouts, damage, ...stored }: StoredValues,
  defaults: Preferences,
): Preferences {
  return { ...defaults, ...stored };
}

export async function getStoredValues(db: Database): Promise<StoredValues> {
  return valuesOf(await getAll(db.keyed));
}

export function observeStoredValues(db: Database): Observable<StoredValues> {
  return observeAll(db.keyed).pipe(map(valuesOf));
}

export function putStoredValues(db: Database, values: StoredValues): Promise<void> {
  const documents = Object.entries(values).map(([key, value]) => ({ key, value }));
  return putAll(db.keyed, documents);
}

export async function getPreferences(db: Database, region: Region): Promise<Preferences> {
  return withDefaults(await getStoredValues(db), defaultPreferences(region));
}

export function observePreferences(db: Database, region: Region): Observable<Preferences> {
  const defaults = defaultPreferences(region);
  return observeStoredValues(db).pipe(map((values) => withDefaults(values, defaults)));
}
