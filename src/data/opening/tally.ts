import type { RxChangeEventBulk } from 'rxdb';
import { sumBy } from '../../domain/collections';
import type { SqlDriver } from '../../ports/sql';
import { tableOf, type Database } from '../database';
import { isBrokenPage } from './broken-pages';

// A missing row has no checksum to fail: without its summary, a variation would pass for one that
// was never trained. So the file keeps the number of rows that the rebuildable tables should have.

const TALLIED = ['exercises', 'variations', 'skills', 'cache'] as const;
const ROWS_ADDED = { INSERT: 1, UPDATE: 0, DELETE: -1 };

function rowCount(db: Database): string {
  return TALLIED.map((name) => `(SELECT count(*) FROM ${tableOf(db, name).name})`).join(' + ');
}

export async function resetTally(driver: SqlDriver, db: Database): Promise<void> {
  await driver.execute('DROP TABLE IF EXISTS tally');
  await driver.execute(`CREATE TABLE tally AS SELECT ${rowCount(db)} AS total`);
}

export async function tallyAgrees(driver: SqlDriver, db: Database): Promise<boolean> {
  try {
    const agreeing = await driver.execute(`SELECT total FROM tally WHERE total = ${rowCount(db)}`);
    return agreeing.length > 0;
  } catch (error) {
    // Outside the cache no repair mends a broken page, and the app must still open for a backup.
    if (isBrokenPage(error)) return true;
    throw error;
  }
}

export function talliedRowsIn({ collectionName, events }: RxChangeEventBulk<unknown>): number {
  const isTallied = TALLIED.some((name) => name === collectionName);
  return isTallied ? sumBy(events, ({ operation }) => ROWS_ADDED[operation]) : 0;
}

export async function addToTally(driver: SqlDriver, rows: number): Promise<void> {
  if (rows !== 0) await driver.execute('UPDATE tally SET total = total + ?', [rows]);
}
