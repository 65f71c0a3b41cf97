import { createRxDatabase, hashStringToNumber, type RxCollection, type RxDatabase } from 'rxdb';
import { Refusal } from '../domain/refusal';
import type { SqlDriver } from '../ports/sql';
import { schemas, type CollectionName, type Documents } from './schemas';
import { createSqliteStorage, type SqliteStorageOptions } from './storage/sqlite-storage';

export type Database = RxDatabase<{ [Name in CollectionName]: RxCollection<Documents[Name]> }>;

/** Kept in the file's `user_version`. */
export const FORMAT_VERSION = 1;

/** Looks before it touches: a file from a newer release is left exactly as it is. */
export async function prepareFile(driver: SqlDriver): Promise<void> {
  const [row] = await driver.execute('SELECT user_version FROM pragma_user_version');
  const version = Number(row?.user_version);
  if (version > FORMAT_VERSION) {
    throw new Refusal('Your log was saved by a newer version of Rung. Update the app to open it.');
  }
  const pragmas = ['journal_mode = WAL', 'synchronous = FULL', 'secure_delete = ON'];
  if (version === 0) pragmas.push(`user_version = ${FORMAT_VERSION}`);
  await Promise.all(pragmas.map((pragma) => driver.execute(`PRAGMA ${pragma}`)));
}

export async function dropTables(driver: SqlDriver): Promise<void> {
  const tables = await driver.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  for (const { name } of tables) await driver.execute(`DROP TABLE "${name}"`);
}

export async function openDatabase(
  driver: SqlDriver,
  options: SqliteStorageOptions,
): Promise<Database> {
  const db: Database = await createRxDatabase({
    name: 'rung',
    storage: createSqliteStorage(driver, options),
    multiInstance: false,
    eventReduce: true,
    closeDuplicates: true,
    // RxDB hashes only schemas here. Its default needs `crypto`, which Hermes lacks.
    hashFunction: (input) => Promise.resolve(String(hashStringToNumber(input as string))),
  });
  try {
    const collections = Object.entries(schemas).map(
      ([name, schema]) => [name, { schema }] as const,
    );
    await db.addCollections(Object.fromEntries(collections));
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
