import type { SqlRow, SqlValue } from '../../../src/ports/sql';

export type SqlCommand =
  | { verb: 'open' | 'close' | 'destroy' }
  | { verb: 'execute'; sql: string; params: readonly SqlValue[] };

export type SqlRequest = SqlCommand & { connection: number };

/** The worker answers requests in the order they came. */
export type SqlReply = { rows: SqlRow[] } | { error: string; isRefusal: boolean };
