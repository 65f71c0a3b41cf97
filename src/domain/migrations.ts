/** A document in the shape that some release stored it in. */
export type StoredDocument = Record<string, unknown>;

/** Takes a document of any collection from one format to the next. */
export type Migration = (document: StoredDocument, collection: string) => StoredDocument;

/** The first leads from format 1 to format 2. Databases and backups both go through them. */
export const MIGRATIONS: readonly Migration[] = [];

/** Adding a migration is what raises the version, so neither can come without the other. */
export function formatVersion(migrations = MIGRATIONS): number {
  return migrations.length + 1;
}

/** All the steps from that format to the latest, as one. */
export function migrationFrom(version: number, migrations: readonly Migration[]): Migration {
  const steps = migrations.slice(version - 1);
  return (document, collection) => steps.reduce((old, step) => step(old, collection), document);
}
