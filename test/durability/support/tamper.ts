import Sqlite from 'better-sqlite3';
import { tableName } from '../../../src/data/storage/table';
import { formatVersion } from '../../../src/domain/migrations';
import { databasePath } from '../../support/app';

/** Runs a statement on the file behind the app's back. Gives its rows, or how many it changed. */
export function onFile(sql, ...params) {
  const file = new Sqlite(databasePath());
  try {
    const statement = file.prepare(sql);
    return statement.reader ? statement.all(params) : statement.run(params).changes;
  } finally {
    file.close();
  }
}

export const tableFor = (collection) => tableName(collection, formatVersion() - 1);

/** Sets the matching rows' JSON to an SQL expression or, given none, deletes them. */
export function spoil(collection, where, json) {
  const table = tableFor(collection);
  const change = json ? `UPDATE ${table} SET _json = ${json}` : `DELETE FROM ${table}`;
  expect(onFile(`${change} WHERE ${where}`)).toBeGreaterThan(0);
}
