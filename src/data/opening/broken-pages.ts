import type { SqlDriver } from '../../ports/sql';
import { emptyLog, REWRITE_DUE } from './file';

// SQLite can neither empty nor drop a table with a broken page, and such a page may lead into
// another table's. So the table is struck from the schema, and the file is rewritten without it.

export const isBrokenPage = (error: unknown): boolean => /image is malformed/.test(String(error));

/** Reads the whole table and its indexes. Ask outside a transaction, which a broken page spoils. */
export async function hasBrokenPages(driver: SqlDriver, table: string): Promise<boolean> {
  try {
    const [first] = await driver.execute('SELECT * FROM pragma_integrity_check(?)', [table]);
    return first?.integrity_check !== 'ok';
  } catch (error) {
    if (isBrokenPage(error)) return true;
    throw error;
  }
}

/** Leaves its pages, and their text, in the file. SQLite's defensive mode would refuse this. */
export async function abandonTable(driver: SqlDriver, table: string): Promise<void> {
  await driver.execute('PRAGMA writable_schema = ON');
  await driver.execute('DELETE FROM sqlite_schema WHERE tbl_name = ?', [table]);
  await driver.execute('PRAGMA writable_schema = RESET');
  await driver.execute(`CREATE VIEW IF NOT EXISTS ${REWRITE_DUE} AS SELECT 1`);
}

/** Call it outside a transaction. If it fails, as for lack of room, the file is as it was. */
export async function rewriteFile(driver: SqlDriver): Promise<void> {
  // After a failure too, which gives back the room that the attempt took.
  await driver.execute('VACUUM').finally(() => emptyLog(driver));
  await driver.execute(`DROP VIEW ${REWRITE_DUE}`);
}
