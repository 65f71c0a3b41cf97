import Database from 'better-sqlite3';
import { rmSync } from 'node:fs';
import type { OpenSql, SqlDriver, SqlRow } from '../../src/ports/sql';
import { promised } from '../stand-ins/promised';

/** SQLite in this process. The path `:memory:` gives a new, empty database on each open. */
export function createNodeSql(path: string): OpenSql {
  // better-sqlite3 turns on SQLite's defensive mode, which op-sqlite and sqlite-wasm leave off.
  return () => promised(() => createDriver(new Database(path).unsafeMode()));
}

function createDriver(database: Database.Database): SqlDriver {
  return {
    execute: (sql, params = []) =>
      promised(() => {
        const statement = database.prepare<unknown[], SqlRow>(sql);
        if (statement.reader) return statement.all(params);
        statement.run(params);
        return [];
      }),

    close: () => promised(() => void database.close()),

    destroy: () =>
      promised(() => {
        database.close();
        if (database.memory) return;
        for (const suffix of ['', '-wal', '-shm', '-journal']) {
          rmSync(database.name + suffix, { force: true });
        }
      }),
  };
}
