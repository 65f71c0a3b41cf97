import type { Unreadable } from '../../domain/damage';
import { formatVersion, migrationFrom, type Migration } from '../../domain/migrations';
import type { OpenSql, SqlDriver } from '../../ports/sql';
import { getUnreadable } from '../damage';
import { openDatabase, tableOf, type Database } from '../database';
import { tableName } from '../storage/table';
import { abandonTable, hasBrokenPages, isBrokenPage, rewriteFile } from './broken-pages';
import { createDamageWatch, type DamageWatch } from './damage-watch';
import { copyToMemory, dropTables, prepareFile, takeNoDiskSpace } from './file';
import { guardTransactions } from './guard-transactions';
import { migrateTables } from './migrate';
import { resetTally } from './tally';
import { bringUpToDate, findUpkeep, KEPT_UP, recordDamage, type Upkeep } from './up-to-date';

export interface Connection {
  driver: SqlDriver;
  db: Database;
  damage: DamageWatch;
  /** It writes nothing to the file, so it opens on a full disk. Any upkeep is done in memory. */
  readOnly: boolean;
}

interface Opening {
  migrations: readonly Migration[];
  /** Damage that an earlier connection found. */
  suspects?: readonly Unreadable[];
  readOnly?: boolean;
  /** Fills a fresh install's data, which takes the place of all that the file held. */
  replacement?: (db: Database) => Promise<void>;
}

async function keepUp(connection: Connection, upkeep: Upkeep | null): Promise<void> {
  const { driver, db, damage, readOnly } = connection;
  damage.accept(await getUnreadable(db));
  const why = damage.hasNews() ? 'damage' : upkeep;
  if (!why) return;

  if (readOnly) {
    for (const name of KEPT_UP) await copyToMemory(driver, tableOf(db, name), name !== 'cache');
  }
  await bringUpToDate(driver, db, why);
  if (why === 'damage' || damage.hasNews()) await recordDamage(db, damage.all);
  if (!readOnly) await resetTally(driver, db);
  damage.clear();
  damage.accept(await getUnreadable(db));
}

const cacheOf = (format: number): string => tableName('cache', format - 1);

async function open(
  openSql: OpenSql,
  { migrations, suspects = [], readOnly = false, replacement }: Opening,
  checksCache: boolean,
): Promise<Connection> {
  const format = formatVersion(migrations);
  const damage = createDamageWatch();
  suspects.forEach(damage.report);
  const file = await openSql();
  let isOpen = false;
  const driver = guardTransactions(file, (sql, error) => {
    if (isOpen && isBrokenPage(error) && sql.includes(cacheOf(format))) {
      damage.report({ collection: 'cache', id: '' });
    }
  });
  let db: Database | undefined;
  try {
    if (readOnly) await takeNoDiskSpace(driver);
    const { format: stored, isRewriteDue } = await prepareFile(driver, format);
    if (readOnly && stored !== format) throw new Error('The file has to be written to first.');
    const isCacheBroken =
      checksCache && stored > 0 && (await hasBrokenPages(file, cacheOf(stored)));
    if (!readOnly) await driver.execute('BEGIN IMMEDIATE');
    const abandonsCache = isCacheBroken && !readOnly;
    if (abandonsCache) await abandonTable(driver, cacheOf(stored));
    if (stored !== format) await driver.execute(`PRAGMA user_version = ${format}`);
    if (replacement) await dropTables(driver);
    db = await openDatabase(driver, format, {
      onUnreadable: (collection, id) => damage.report({ collection, id }),
    });

    const held = replacement ? 0 : stored;
    if (held > 0 && held < format) {
      const left = await migrateTables(driver, db, held, migrationFrom(held, migrations));
      left.forEach(damage.report);
    }
    const connection = { driver, db, damage, readOnly };
    const upkeep = held === format ? await findUpkeep(driver, db, isCacheBroken) : 'new-catalogue';
    await keepUp(connection, upkeep);
    await replacement?.(db);
    if (replacement) await resetTally(driver, db);
    if (!readOnly) await driver.execute('COMMIT');
    // The app works without it, and the next opening tries again.
    if (abandonsCache || (isRewriteDue && !readOnly)) await Promise.allSettled([rewriteFile(file)]);
    isOpen = true;
    return connection;
  } catch (error) {
    await db?.close();
    await driver.close();
    throw error;
  }
}

/** Creates, migrates, updates and repairs the file as it needs, all in one transaction. */
export async function openConnection(openSql: OpenSql, opening: Opening): Promise<Connection> {
  const doubtsCache = opening.suspects?.some(({ collection }) => collection === 'cache') ?? false;
  try {
    return await open(openSql, opening, doubtsCache);
  } catch (error) {
    if (doubtsCache || !isBrokenPage(error)) throw error;
    return open(openSql, opening, true);
  }
}
