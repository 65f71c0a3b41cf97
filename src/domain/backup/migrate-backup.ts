import type { Migration, StoredDocument } from '../migrations';

// These run before the schemas have checked anything, so they throw on a file of the wrong shape.

export function migrateList(
  list: unknown,
  collection: string,
  migrate: Migration,
): StoredDocument[] {
  return (list as StoredDocument[]).map((document) => migrate(document, collection));
}

function migrateKeyed(values: object, migrate: Migration): Record<string, unknown> {
  const documents = Object.entries(values).map(([key, value]: [string, unknown]) =>
    migrate({ key, value }, 'keyed'),
  );
  return Object.fromEntries(documents.map(({ key, value }) => [String(key), value]));
}

/** Hands each part to the migration as the database would, which keeps the small ones by key. */
export function migrateLibrary(library: unknown, migrate: Migration): object {
  const { preferences, imports, deletedWorkouts, ...lists } = library as Record<string, object>;
  const migrated = Object.entries(lists)
    .filter(([, list]) => Array.isArray(list))
    .map(([name, list]) => [name, migrateList(list, name, migrate)] as const);
  return {
    ...Object.fromEntries(migrated),
    ...migrateKeyed({ imports, deletedWorkouts }, migrate),
    preferences: migrateKeyed({ ...preferences }, migrate),
  };
}
