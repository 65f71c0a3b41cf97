import type { SqlValue } from '../../ports/sql';
import type { Column, Table } from './table';

export interface Fragment {
  sql: string;
  params: SqlValue[];
}

interface Translation {
  conditions: Fragment[];
  /** False when the conditions let through rows that the selector does not match. */
  exact: boolean;
}

const COMPARISONS: Record<string, string> = {
  $eq: '=',
  $gt: '>',
  $gte: '>=',
  $lt: '<',
  $lte: '<=',
};

/** Turns as much of a Mango selector into SQL as is sure to mean the same there. */
export function translateSelector(table: Table, selector: object): Translation {
  const parts = Object.entries(selector).flatMap(([field, test]: [string, unknown]) => {
    const column = table.columns.get(field);
    if (!column || typeof test !== 'object' || test === null) return [null];
    return Object.entries(test).map(([operator, operand]) => compare(column, operator, operand));
  });
  const conditions = parts.filter((part) => part !== null);
  return { conditions, exact: conditions.length === parts.length };
}

export function allOf(fragments: Fragment[]): Fragment {
  return {
    sql: fragments.map(({ sql }) => sql).join(' AND ') || 'TRUE',
    params: fragments.flatMap(({ params }) => params),
  };
}

/** A list travels as one JSON variable, so no length meets SQLite's limit on variables. */
export function isAmong(column: string, values: readonly SqlValue[]): Fragment {
  return values.length === 1
    ? { sql: `${column} = ?`, params: [...values] }
    : { sql: `${column} IN (SELECT value FROM json_each(?))`, params: [JSON.stringify(values)] };
}

function compare({ name, type }: Column, operator: string, operand: unknown): Fragment | null {
  // SQLite orders values of different types, where Mango matches none of them.
  const fits = (value: unknown): value is string | number =>
    typeof value === type && (typeof value === 'string' || Number.isFinite(value));

  if (operator === '$in') {
    return Array.isArray(operand) && operand.every(fits) ? isAmong(name, operand) : null;
  }
  if (operand === null && operator === '$eq') return { sql: `${name} IS NULL`, params: [] };

  const symbol = COMPARISONS[operator];
  if (!symbol) return null;
  if (typeof operand === 'boolean' && type === 'boolean') {
    // Written out, so that SQLite sees that an index `WHERE _deleted = 0` applies.
    return { sql: `${name} ${symbol} ${Number(operand)}`, params: [] };
  }
  return fits(operand) ? { sql: `${name} ${symbol} ?`, params: [operand] } : null;
}
