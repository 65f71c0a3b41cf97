import loadSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { Refusal } from '../../../src/domain/refusal';

const LOCK_PATIENCE_MS = 5000;
const OPEN_ELSEWHERE = 'Rung is open in another tab of this browser. Close that tab and try again.';

const sqlite = loadSqlite();
let lock: Promise<void> | null = null;

/** SQLite's files in the browser's private file system, which only one tab can have at a time. */
export async function acquireFilePool(): Promise<SAHPoolUtil> {
  await (lock ??= holdLock());
  // Left to its default, a pool that fails to start deletes its files.
  return (await sqlite).installOpfsSAHPoolVfs({ preserveOnInitFailure: true });
}

/** Held until the worker ends. After a reload, this waits for the last page's worker to go. */
function holdLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('rung-database', { signal: AbortSignal.timeout(LOCK_PATIENCE_MS) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(() => {
        lock = null;
        reject(new Refusal(OPEN_ELSEWHERE));
      });
  });
}
