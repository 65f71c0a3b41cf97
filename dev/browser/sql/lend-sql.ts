import type { OpenSql, SqlDriver } from '../../../src/ports/sql';

interface LentSql {
  open: OpenSql;
  /** Closes what was opened. Later calls never answer, so a stopped app cannot touch the next. */
  takeBack: () => Promise<void>;
}

export function lendSql(openSql: OpenSql): LentSql {
  const openings: Promise<SqlDriver>[] = [];
  let isLent = true;
  const whileLent = <Result>(call: () => Promise<Result>): Promise<Result> =>
    isLent ? call() : new Promise(() => {});

  async function open(): Promise<SqlDriver> {
    const opening = openSql();
    openings.push(opening);
    const driver = await opening;
    return {
      execute: (sql, params) => whileLent(() => driver.execute(sql, params)),
      close: () => whileLent(() => driver.close()),
      destroy: () => whileLent(() => driver.destroy()),
    };
  }

  return {
    open: () => whileLent(open),
    async takeBack() {
      isLent = false;
      for (const opening of openings.splice(0)) await (await opening).close();
    },
  };
}
