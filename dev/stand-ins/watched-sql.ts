import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OpenSql, SqlRow, SqlValue } from '../../src/ports/sql';

export interface LoggedStatement {
  sql: string;
  params: readonly SqlValue[];
}

export interface SqlFaults {
  /** Every write fails while it is on. */
  diskFull: boolean;
  /** Opening fails with this message while it is set. */
  openError: string | null;
  /** The document with this id is read back cut short while it is set. */
  damagedId: string | null;
}

export interface StatementFault {
  /** A regular expression's source, tried on the SQL. By default any write matches. */
  matching?: string;
  /** How many matching statements succeed first. */
  after?: number;
  /** How many then fail: one by default. */
  times?: number;
  message?: string;
  /** The failure also ends the open transaction, as SQLite may on a full or failing disk. */
  rollsBack?: boolean;
}

/** Stands between the app and a real SQLite, to list its statements and make some fail. */
export interface WatchedSql {
  open: OpenSql;
  faults: StoreApi<SqlFaults>;
  setFaults(faults: Partial<SqlFaults>): void;
  /** Replaces any earlier request. */
  failNext(fault?: StatementFault): void;
  /** Empties the log and starts keeping it. Until then it is null, which spares memory. */
  startLog(): void;
  readonly statements: LoggedStatement[] | null;
  readonly writes: LoggedStatement[] | null;
}

const WRITE = /^\s*(INSERT|UPDATE|DELETE|CREATE|DROP)\b/i;
const DISK_FULL = 'database or disk is full';

export function watchSql(openSql: OpenSql): WatchedSql {
  const faults = createStore<SqlFaults>(() => ({
    diskFull: false,
    openError: null,
    damagedId: null,
  }));
  let planned: Required<StatementFault> | null = null;
  let log: LoggedStatement[] | null = null;

  function failureOf(sql: string): string | null {
    if (faults.getState().diskFull && WRITE.test(sql)) return DISK_FULL;
    if (!planned || !new RegExp(planned.matching, 'i').test(sql)) return null;
    return planned.after-- <= 0 && planned.times-- > 0 ? planned.message : null;
  }

  function withDamage(answer: Promise<SqlRow[]>): Promise<SqlRow[]> {
    const { damagedId } = faults.getState();
    if (damagedId === null) return answer;
    return answer.then((rows) =>
      rows.map((row) => (row._key === damagedId ? { ...row, _json: '{' } : row)),
    );
  }

  return {
    async open() {
      const { openError } = faults.getState();
      if (openError !== null) throw new Error(openError);
      const driver = await openSql();
      return {
        close: () => driver.close(),
        destroy: () => driver.destroy(),
        execute(sql, params = []) {
          log?.push({ sql, params });
          const failure = failureOf(sql);
          if (failure === null) return withDamage(driver.execute(sql, params));
          if (planned?.rollsBack) void Promise.allSettled([driver.execute('ROLLBACK')]);
          return Promise.reject(new Error(failure));
        },
      };
    },

    faults,
    setFaults: (changes) => faults.setState(changes),
    failNext(fault) {
      planned = {
        matching: WRITE.source,
        after: 0,
        times: 1,
        message: DISK_FULL,
        rollsBack: false,
        ...fault,
      };
    },
    startLog: () => void (log = []),
    get statements() {
      return log && [...log];
    },
    get writes() {
      return log && log.filter(({ sql }) => WRITE.test(sql));
    },
  };
}
