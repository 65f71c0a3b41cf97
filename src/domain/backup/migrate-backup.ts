import type { Migration, StoredDocument } from '../migrations';

// These run before the schemas have checked anything, so they throw on a file of the wrong shape.

export function migrateList(
  list: unknown,
  collection: string,
  migrate: Migration,
): StoredDocument[] {
  return (list as StoredDocument[]).map((document) => migrate(document, collection));
}

/** Hands each part to the migration as the database would: preferences and imports by their key. */
export function migrateLibrary(library: unknown, migrate: Migration): object {
  const { preferences: old, imports: oldImports, ...lists } = library as Record<string, object>;
  const keyed = Object.entries({ ...old, imports: oldImports })
    .map(([key, value]) => migrate({ key, value }, 'keyed'))
    .map(({ key, value }) => [String(key), value] as const);
  const { imports, ...preferences } = Object.fromEntries(keyed);
  const migrated = Object.entries(lists)
    .filter(([, list]) => Array.isArray(list))
    .map(([name, list]) => [name, migrateList(list, name, migrate)] as const);
  return { ...Object.fromEntries(migrated), preferences, imports };
}
