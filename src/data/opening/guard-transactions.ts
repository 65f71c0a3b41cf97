import { createQueue } from '../../domain/queue';
import type { SqlDriver, SqlRow, SqlValue } from '../../ports/sql';

/**
 * On a full or failing disk, SQLite may roll the transaction back at any failed statement, even at
 * a screen's read that the action never hears of. The action's later writes would then be stored
 * one by one. So a write waits for the statements before it, and is not sent if one has failed.
 */
export function guardTransactions(
  driver: SqlDriver,
  onFailure: (sql: string, error: unknown) => void,
): SqlDriver {
  let failure: { error: unknown } | null = null;
  let lastAnswer: Promise<unknown> = Promise.resolve();

  function send(sql: string, params?: readonly SqlValue[]): Promise<SqlRow[]> {
    const answer = driver.execute(sql, params);
    lastAnswer = answer.catch((error: unknown) => {
      failure ??= { error };
      onFailure(sql, error);
    });
    return answer;
  }

  async function sendWhenQuiet(sql: string, params?: readonly SqlValue[]): Promise<SqlRow[]> {
    for (let awaited; awaited !== lastAnswer;) await (awaited = lastAnswer);
    if (sql.startsWith('BEGIN')) failure = null;
    if (failure) throw failure.error;
    return send(sql, params);
  }

  const inTurn = createQueue();
  const sendInTurn: typeof send = (sql, params) => inTurn(() => sendWhenQuiet(sql, params));

  return {
    execute: (sql, params) => (sql.startsWith('SELECT') ? send : sendInTurn)(sql, params),
    close: () => driver.close(),
    destroy: () => driver.destroy(),
  };
}
