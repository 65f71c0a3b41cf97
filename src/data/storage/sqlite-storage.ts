import { ensureRxStorageInstanceParamsAreCorrect, RXDB_VERSION, type RxStorage } from 'rxdb';
import type { SqlDriver, SqlValue } from '../../ports/sql';
import { createSqliteInstance } from './sqlite-instance';
import { createTableStatements, describeTable, type Table } from './table';

export interface SqliteStorageOptions {
  /**
   * Told of a row that holds no readable document. The row is left out of results, and stays in
   * the file until a document with its id is written.
   */
  onUnreadable?: (collection: string, id: string) => void;
}

/**
 * RxDB's storage on one SQLite file, which holds one database. The caller owns the connection:
 * its pragmas, its transactions and closing it.
 */
export function createSqliteStorage(
  driver: SqlDriver,
  { onUnreadable }: SqliteStorageOptions = {},
): RxStorage<Table, object> {
  let tablesAtStart: Set<SqlValue | undefined> | undefined;

  /** One look at the file spares an ordinary launch every CREATE statement. */
  async function ensureExists(table: Table): Promise<void> {
    if (!tablesAtStart) {
      const rows = await driver.execute("SELECT name FROM sqlite_schema WHERE type = 'table'");
      tablesAtStart ??= new Set(rows.map(({ name }) => name));
    }
    // That look is trusted once for each table, as a drop or a rollback may follow it.
    if (tablesAtStart.delete(table.plainName)) return;
    await Promise.all(createTableStatements(table).map((sql) => driver.execute(sql)));
  }

  return {
    name: 'sqlite-driver',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(params) {
      ensureRxStorageInstanceParamsAreCorrect(params);
      const table = describeTable(params.collectionName, params.schema);
      await ensureExists(table);
      return createSqliteInstance(driver, table, params, (id) =>
        onUnreadable?.(params.collectionName, id),
      );
    },
  };
}
