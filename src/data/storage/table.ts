import { getPrimaryFieldOfPrimaryKey, getSchemaByObjectPath, objectPathMonad } from 'rxdb';
import type { RxDocumentData, RxJsonSchema } from 'rxdb';

export interface Column {
  /** Quoted for SQL. */
  name: string;
  /** What `typeof` gives for its values. */
  type: string;
  read: (document: object) => unknown;
}

/** How one version of a collection is laid out: its indexed fields as columns, then the JSON. */
export interface Table {
  plainName: string;
  /** Quoted for SQL, as is `key`. */
  name: string;
  key: string;
  /** By field path. */
  columns: Map<string, Column>;
  /** Field paths, each list ending in the primary key. */
  indexes: string[][];
}

const WRITTEN_AT = '_meta.lwt';
export const WRITTEN_AT_COLUMN = quote(WRITTEN_AT);

export const tableName = (collection: string, version: number): string =>
  `${collection}_v${version}`;

/**
 * RxDB's schema check wants each field in `indexes` to be required and of one type. An index on a
 * field that may be null or missing goes in `internalIndexes`, which RxDB hands on unchecked:
 * `internalIndexes: [['importKey', 'id']]`. Null and missing are both NULL, which sorts first.
 */
export function describeTable<Doc>(
  collection: string,
  schema: RxJsonSchema<RxDocumentData<Doc>>,
): Table {
  const key: string = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
  // RxDB puts `_deleted` first in its indexes, which would tempt SQLite away from better ones.
  // It also adds one on the time of writing, which only a migration reads and every write pays for.
  const indexes = (schema.indexes ?? [])
    .map((index) => [...new Set([index, key].flat())].filter((field) => field !== '_deleted'))
    .filter(([first]) => first !== key && first !== WRITTEN_AT);

  const columns = new Map<string, Column>();
  for (const field of [key, '_deleted', '_rev', WRITTEN_AT, ...indexes.flat()]) {
    const type = [getSchemaByObjectPath(schema, field).type].flat().find((one) => one !== 'null');
    columns.set(field, {
      name: quote(field),
      type: type === 'integer' ? 'number' : String(type),
      read: objectPathMonad(field),
    });
  }

  const plainName = tableName(collection, schema.version);
  return { plainName, name: quote(plainName), key: quote(key), columns, indexes };
}

export function createTableStatements(table: Table): string[] {
  const columns = [...table.columns.values()].map(({ name }) =>
    name === table.key ? `${name} TEXT PRIMARY KEY NOT NULL` : name,
  );
  const index = (fields: string[], deleted: 0 | 1): string =>
    `CREATE INDEX IF NOT EXISTS ${quote(`${table.plainName}_by_${fields.join('_')}`)} ` +
    `ON ${table.name} (${fields.map(quote).join(', ')}) WHERE _deleted = ${deleted}`;

  return [
    // The JSON comes last, so that SQLite reaches the columns without reading overflow pages.
    `CREATE TABLE IF NOT EXISTS ${table.name} (${columns.join(', ')}, _checksum, _json TEXT NOT NULL)`,
    ...table.indexes.map((fields) => index(fields, 0)),
    index([WRITTEN_AT], 1),
  ];
}

function quote(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}
