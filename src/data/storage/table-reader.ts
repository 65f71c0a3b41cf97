import { getQueryMatcher, getSortComparator } from 'rxdb';
import type { FilledMangoQuery, RxDocumentData, RxJsonSchema, RxStorageCountResult } from 'rxdb';
import type { SqlDriver, SqlRow } from '../../ports/sql';
import { countStatement, selectStatement } from './query-sql';
import { documentIn } from './row-json';
import { isAmong } from './selector-sql';
import type { Table } from './table';

interface TableReader<Doc> {
  byIds(ids: string[], withDeleted: boolean): Promise<RxDocumentData<Doc>[]>;
  query(query: FilledMangoQuery<Doc>): Promise<RxDocumentData<Doc>[]>;
  count(query: FilledMangoQuery<Doc>): Promise<RxStorageCountResult>;
  /** A row that was found unreadable is left out of queries until this is called. */
  markRewritten(id: string): void;
}

export function createTableReader<Doc>(
  driver: SqlDriver,
  table: Table,
  schema: RxJsonSchema<RxDocumentData<Doc>>,
  onUnreadable: (id: string) => void,
): TableReader<Doc> {
  const unreadableIds = new Set<string>();

  function parse(row: SqlRow): RxDocumentData<Doc> | null {
    const document = documentIn<Doc>(row);
    if (!document) {
      unreadableIds.add(String(row._key));
      onUnreadable(String(row._key));
    }
    return document;
  }

  function parseAll(rows: SqlRow[]): RxDocumentData<Doc>[] {
    return rows.map(parse).filter((document) => document !== null);
  }

  async function runQuery(query: FilledMangoQuery<Doc>): Promise<RxDocumentData<Doc>[]> {
    const { sql, params, exact } = selectStatement(table, query, [...unreadableIds]);
    const rows = await driver.execute(sql, params);
    const documents = parseAll(rows);
    if (!exact) {
      return documents
        .filter(getQueryMatcher(schema, query))
        .sort(getSortComparator(schema, query))
        .slice(query.skip, query.skip + (query.limit ?? Infinity));
    }
    // A page left short by an unreadable row would pass for the last one.
    const isShort = rows.length === query.limit && documents.length < rows.length;
    return isShort ? runQuery(query) : documents;
  }

  return {
    query: runQuery,
    markRewritten: (id) => void unreadableIds.delete(id),

    async byIds(ids, withDeleted) {
      if (ids.length === 0) return [];
      const { sql, params } = isAmong(table.key, ids);
      const where = withDeleted ? sql : `${sql} AND NOT _deleted`;
      const select = `SELECT ${table.key} AS _key, _checksum, _json FROM ${table.name} WHERE ${where}`;
      return parseAll(await driver.execute(select, params));
    },

    async count(query) {
      const { sql, params, exact } = countStatement(table, query.selector, [...unreadableIds]);
      if (!exact) return { count: (await runQuery(query)).length, mode: 'slow' };
      const [row] = await driver.execute(sql, params);
      return { count: Number(row?.count), mode: 'fast' };
    },
  };
}
