import Sqlite from 'better-sqlite3';
import { readFileSync, writeFileSync } from 'node:fs';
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

/** The pages of a collection's table or of its indexes, each root before its leaves. */
export function pagesOf(collection, type) {
  const sql = 'SELECT pageno FROM dbstat JOIN sqlite_schema USING (name)';
  return onFile(
    `${sql} WHERE tbl_name = ? AND type = ? ORDER BY path`,
    tableFor(collection),
    type,
  ).map(({ pageno }) => pageno);
}

/** Overwrites pages of the closed file with rubbish, or with a copy of another page. */
export function breakPages(pages, copied?) {
  const [{ page_size: size }] = onFile('PRAGMA page_size');
  const bytes = readFileSync(databasePath());
  const at = (page) => bytes.subarray((page - 1) * size, page * size);
  for (const page of pages) at(page).fill(copied ? at(copied) : 255);
  writeFileSync(databasePath(), bytes);
}
