import type { Unreadable } from '../../domain/damage';
import type { Migration, StoredDocument } from '../../domain/migrations';
import type { SqlDriver } from '../../ports/sql';
import { COLLECTION_NAMES, collectionOf, tableOf, type Database } from '../database';
import { putAll } from '../documents';
import { documentIn } from '../storage/row-json';
import { isAmong } from '../storage/selector-sql';
import { tableName } from '../storage/table';
import { getTableNames } from './file';

const PAGE_SIZE = 500;

/**
 * Moves the documents from an older format's tables to the present ones, and resolves to the rows
 * that it could not read, which stay in their old table. The cache is dropped, to be derived again.
 */
export async function migrateTables(
  driver: SqlDriver,
  db: Database,
  oldFormat: number,
  migrate: Migration,
): Promise<Unreadable[]> {
  const tables = await getTableNames(driver);
  const unreadable: Unreadable[] = [];
  for (const collection of COLLECTION_NAMES) {
    const old = tableName(collection, oldFormat - 1);
    if (!tables.includes(old)) continue;
    const { key } = tableOf(db, collection);
    const select = `SELECT ${key} AS _key, _checksum, _json FROM ${old} ORDER BY 1 LIMIT ? OFFSET ?`;
    const left: Unreadable[] = [];

    for (let more = collection !== 'cache'; more;) {
      const rows = await driver.execute(select, [PAGE_SIZE, left.length]);
      const moved = new Map<string, StoredDocument>();
      for (const row of rows) {
        const { _rev, _meta, _deleted, _attachments, ...fields } = documentIn<object>(row) ?? {};
        if (_rev) moved.set(String(row._key), migrate(fields, collection));
        else left.push({ collection, id: String(row._key) });
      }
      await putAll(collectionOf(db, collection), [...moved.values()]);
      const { sql, params } = isAmong(key, [...moved.keys()]);
      await driver.execute(`DELETE FROM ${old} WHERE ${sql}`, params);
      more = rows.length === PAGE_SIZE;
    }
    if (left.length === 0) await driver.execute(`DROP TABLE ${old}`);
    unreadable.push(...left);
  }
  return unreadable;
}
