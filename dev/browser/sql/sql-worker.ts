import type { Database } from '@sqlite.org/sqlite-wasm';
import { Refusal } from '../../../src/domain/refusal';
import type { SqlRow } from '../../../src/ports/sql';
import { acquireFilePool } from './file-pool';
import type { SqlReply, SqlRequest } from './messages';

const FILE = '/rung.sqlite';
const connections = new Map<number, Database>();

async function perform(request: SqlRequest): Promise<SqlRow[]> {
  const database = connections.get(request.connection);
  if (request.verb === 'execute') {
    if (!database) throw new Error('The database connection is not open');
    const { sql, params } = request;
    return database.selectObjects(sql, params.length > 0 ? params : undefined) as SqlRow[];
  }

  const pool = await acquireFilePool();
  if (request.verb === 'open') {
    const opened = new pool.OpfsSAHPoolDb(FILE);
    // With no shared memory, this is the only mode that allows the write-ahead log that phones use.
    opened.exec('PRAGMA locking_mode = EXCLUSIVE');
    connections.set(request.connection, opened);
    return [];
  }

  database?.close();
  connections.delete(request.connection);
  if (request.verb === 'destroy') for (const name of pool.getFileNames()) pool.unlink(name);
  return [];
}

async function answer(request: SqlRequest): Promise<void> {
  const reply: SqlReply = await perform(request).then(
    (rows) => ({ rows }),
    (error: Error) => ({ error: error.message, isRefusal: error instanceof Refusal }),
  );
  postMessage(reply);
}

// A failure of this head start shows when the app opens the database, which tries again.
void Promise.allSettled([acquireFilePool()]);

let queue = Promise.resolve();
onmessage = ({ data }: MessageEvent<SqlRequest>) => {
  queue = queue.then(() => answer(data));
};
