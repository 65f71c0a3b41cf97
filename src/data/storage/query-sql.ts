import type { FilledMangoQuery } from 'rxdb';
import { allOf, isAmong, translateSelector, type Fragment } from './selector-sql';
import type { Table } from './table';

interface QueryStatement extends Fragment {
  /** False when SQL only narrows the rows down, and RxDB's matcher has to finish the job. */
  exact: boolean;
}

export function selectStatement<Doc>(
  table: Table,
  query: FilledMangoQuery<Doc>,
  exceptIds: string[],
): QueryStatement {
  const { sql, params, exact } = matchingRows(table, query.selector, exceptIds);
  const select = `SELECT ${table.key} AS _key, _checksum, _json ${sql}`;
  const order = query.sort
    .flatMap((part) => Object.entries(part))
    .map(([field, direction]) => {
      const column = table.columns.get(field);
      return column && `${column.name} ${direction === 'desc' ? 'DESC' : 'ASC'}`;
    });

  if (!exact || order.includes(undefined)) return { sql: select, params, exact: false };
  return {
    sql: `${select} ORDER BY ${order.join(', ')} LIMIT ? OFFSET ?`,
    params: [...params, query.limit ?? -1, query.skip],
    exact: true,
  };
}

export function countStatement(
  table: Table,
  selector: object,
  exceptIds: string[],
): QueryStatement {
  const rows = matchingRows(table, selector, exceptIds);
  return { ...rows, sql: `SELECT count(*) AS count ${rows.sql}` };
}

function matchingRows(table: Table, selector: object, exceptIds: string[]): QueryStatement {
  const { conditions, exact } = translateSelector(table, selector);
  if (exceptIds.length > 0) {
    const excepted = isAmong(table.key, exceptIds);
    conditions.push({ ...excepted, sql: `NOT (${excepted.sql})` });
  }
  const { sql, params } = allOf(conditions);
  return { sql: `FROM ${table.name} WHERE ${sql}`, params, exact };
}
