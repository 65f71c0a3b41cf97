import { open } from '@op-engineering/op-sqlite';
import type { OpenSql, SqlDriver, SqlRow, SqlValue } from '../ports/sql';

function connect(): SqlDriver {
  // The default folders, databases/ on Android and Library/ on iOS, are in the system's backup.
  const database = open({ name: 'rung.db' });
  // op-sqlite runs statements in order on one thread, but closing interrupts that thread.
  let idle: Promise<unknown> = Promise.resolve();

  return {
    async execute(sql, params) {
      const result = database.execute(sql, params as SqlValue[] | undefined);
      idle = result.catch(() => undefined);
      return (await result).rows as SqlRow[];
    },
    close: () => idle.then(() => database.close()),
    destroy: () => idle.then(() => database.delete()),
  };
}

export const openSql: OpenSql = () => Promise.resolve().then(connect);
