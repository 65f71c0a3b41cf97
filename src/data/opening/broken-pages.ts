import type { SqlDriver } from '../../ports/sql';
import { createTableStatements, type Table } from '../storage/table';

// SQLite can neither empty nor drop a table with a broken page, and such a page may lead into
// another table's. Renaming touches only the schema, so that is how the table makes way.

const SET_ASIDE = 'broken_';

export const isSetAside = (table: string): boolean => table.startsWith(SET_ASIDE);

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

async function timesSetAside(driver: SqlDriver, table: string): Promise<number> {
  const sql = 'SELECT name FROM sqlite_schema WHERE name GLOB ?';
  return (await driver.execute(sql, [`${SET_ASIDE}${table}_*`])).length;
}

export async function setAside(driver: SqlDriver, table: string): Promise<void> {
  const number = (await timesSetAside(driver, table)) + 1;
  await driver.execute(`ALTER TABLE "${table}" RENAME TO "${SET_ASIDE}${table}_${number}"`);
}

/** A table that was set aside keeps its indexes' names, so the one in its place needs others. */
export async function indexSuccessor(driver: SqlDriver, table: Table): Promise<void> {
  const number = await timesSetAside(driver, table.plainName);
  if (number === 0) return;
  const numbered = { ...table, plainName: `${table.plainName}_${number}` };
  for (const sql of createTableStatements(numbered)) await driver.execute(sql);
}
