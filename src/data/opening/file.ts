import { Refusal } from '../../domain/refusal';
import type { SqlDriver } from '../../ports/sql';
import type { Table } from '../storage/table';

/** A view that exists for as long as the file holds the pages of an abandoned table. */
export const REWRITE_DUE = 'rewrite_due';

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'secure_delete = ON',
  // Android 12 and older have no folder for the temporary file that a large statement would need.
  'temp_store = MEMORY',
  // Just above its usual size. It would otherwise stay as large as an import made it.
  'journal_size_limit = 4500000',
];

interface FileState {
  /** 0 for a new file. */
  format: number;
  isRewriteDue: boolean;
}

export function newerFile(): Refusal {
  return new Refusal('Your log was saved by a newer version of Rung. Update the app to open it.');
}

/** A file from a newer release is not touched. */
export async function prepareFile(driver: SqlDriver, newestFormat: number): Promise<FileState> {
  const [row] = await driver.execute(
    'SELECT user_version, ? IN (SELECT name FROM sqlite_schema) AS due FROM pragma_user_version',
    [REWRITE_DUE],
  );
  const format = Number(row?.user_version);
  if (format > newestFormat) throw newerFile();
  await Promise.all(PRAGMAS.map((pragma) => driver.execute(`PRAGMA ${pragma}`)));
  return { format, isRewriteDue: row?.due === 1 };
}

/** Until this is done, the earlier versions of changed pages stay in the file and its log. */
export async function emptyLog(driver: SqlDriver): Promise<void> {
  await driver.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}

export async function getTableNames(driver: SqlDriver): Promise<string[]> {
  const tables = await driver.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  return tables.map(({ name }) => String(name));
}

export async function dropTables(driver: SqlDriver): Promise<void> {
  for (const name of await getTableNames(driver)) await driver.execute(`DROP TABLE "${name}"`);
}

/** Call it first. Otherwise even a read has SQLite make a file, for the index of its log. */
export async function takeNoDiskSpace(driver: SqlDriver): Promise<void> {
  await driver.execute('PRAGMA locking_mode = EXCLUSIVE');
}

/** A temporary table hides the file's table of the same name, for this connection only. */
export async function copyToMemory(
  driver: SqlDriver,
  table: Table,
  withRows: boolean,
): Promise<void> {
  const { name, plainName, key } = table;
  const limit = withRows ? '' : ' LIMIT 0';
  await driver.execute(`CREATE TEMP TABLE ${name} AS SELECT * FROM main.${name}${limit}`);
  await driver.execute(`CREATE UNIQUE INDEX temp."${plainName}_key" ON ${name} (${key})`);
}
