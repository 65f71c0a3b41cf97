import { batchArray } from 'rxdb';
import type { SqlValue } from '../../ports/sql';
import { toRowJson } from './row-json';
import type { Fragment } from './selector-sql';
import type { Table } from './table';

/** SQLite allows 32,766. Fewer keeps each message to the database's thread near a megabyte. */
const VARIABLES_PER_STATEMENT = 3000;

export function upsertStatements(table: Table, documents: object[]): Fragment[] {
  const columns = [...table.columns.values()];
  const names = [...columns.map(({ name }) => name), '_checksum', '_json'];
  const row = `(${names.map(() => '?').join(', ')})`;
  const changes = names
    .filter((name) => name !== table.key)
    .map((name) => `${name} = excluded.${name}`);

  return batchArray(documents, Math.floor(VARIABLES_PER_STATEMENT / names.length)).map((batch) => ({
    sql:
      `INSERT INTO ${table.name} (${names.join(', ')}) VALUES ${batch.map(() => row).join(', ')} ` +
      `ON CONFLICT (${table.key}) DO UPDATE SET ${changes.join(', ')}`,
    params: batch.flatMap((document) => [
      ...columns.map(({ read }) => toSqlValue(read(document))),
      ...toRowJson(document),
    ]),
  }));
}

/**
 * Finds the stored rows that a write would replace. A row's JSON comes back only when its revision
 * is not the expected one, since the writer already holds the rest.
 */
export function replacedRowsStatement(
  table: Table,
  expected: [id: string, revision: string | null][],
): Fragment {
  return {
    sql:
      `SELECT stored.${table.key} AS _key, stored._checksum, ` +
      `iif(stored._rev = expected.value ->> 1, NULL, stored._json) AS _json ` +
      `FROM json_each(?) AS expected CROSS JOIN ${table.name} AS stored ` +
      `ON stored.${table.key} = expected.value ->> 0`,
    params: [JSON.stringify(expected)],
  };
}

function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'string' || typeof value === 'number' ? value : null;
}
