export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One connection to the app's SQLite file. Statements run in the order they were given. */
export interface SqlDriver {
  execute(sql: string, params?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
  /** Closes the connection and deletes the file with its journals. */
  destroy(): Promise<void>;
}

export type OpenSql = () => Promise<SqlDriver>;
