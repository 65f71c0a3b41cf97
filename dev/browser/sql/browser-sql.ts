import { Refusal } from '../../../src/domain/refusal';
import type { OpenSql, SqlRow } from '../../../src/ports/sql';
import type { SqlCommand, SqlReply, SqlRequest } from './messages';

/** Starts loading SQLite at once, ahead of the first open. */
export function startBrowserSql(): OpenSql {
  const worker = new Worker(new URL('./sql-worker.ts', import.meta.url), { type: 'module' });
  const waiting: ((reply: SqlReply) => void)[] = [];
  let crash: SqlReply | null = null;
  let connections = 0;

  worker.onmessage = ({ data }: MessageEvent<SqlReply>) => waiting.shift()?.(data);
  worker.onerror = () => {
    crash = { error: 'SQLite did not load in this browser. Reload the page.', isRefusal: true };
    for (const answer of waiting.splice(0)) answer(crash);
  };

  async function ask(request: SqlRequest): Promise<SqlRow[]> {
    worker.postMessage(request);
    const reply = crash ?? (await new Promise<SqlReply>((answer) => waiting.push(answer)));
    if ('error' in reply) throw new (reply.isRefusal ? Refusal : Error)(reply.error);
    return reply.rows;
  }

  return async () => {
    const connection = ++connections;
    const send = (command: SqlCommand): Promise<SqlRow[]> => ask({ ...command, connection });
    await send({ verb: 'open' });
    return {
      execute: (sql, params = []) => send({ verb: 'execute', sql, params }),
      close: async () => void (await send({ verb: 'close' })),
      destroy: async () => void (await send({ verb: 'destroy' })),
    };
  };
}
