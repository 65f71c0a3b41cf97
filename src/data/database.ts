import { createRxDatabase, hashStringToNumber, type RxCollection, type RxDatabase } from 'rxdb';
import type { SqlDriver } from '../ports/sql';
import { schemas, type CollectionName, type Documents } from './schemas';
import { createSqliteStorage, type SqliteStorageOptions } from './storage/sqlite-storage';
import type { Table } from './storage/table';

export type Database = RxDatabase<{ [Name in CollectionName]: RxCollection<Documents[Name]> }>;

export const COLLECTION_NAMES = Object.keys(schemas) as CollectionName[];

/** For work that treats all collections alike. */
export function collectionOf(db: Database, name: CollectionName): RxCollection<object> {
  return db[name] as unknown as RxCollection<object>;
}

export function tableOf(db: Database, name: CollectionName): Table {
  return db[name].storageInstance.internals as Table;
}

export async function openDatabase(
  driver: SqlDriver,
  formatVersion: number,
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
    const collections = COLLECTION_NAMES.map((name) => {
      // RxDB counts versions from 0.
      const schema = { ...schemas[name], version: formatVersion - 1 };
      return [name, { schema, autoMigrate: false }] as const;
    });
    await db.addCollections(Object.fromEntries(collections));
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
