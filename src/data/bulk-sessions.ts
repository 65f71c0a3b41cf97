import { chunk } from '../domain/collections';
import { eachAtPace, type Pace } from '../domain/pace';
import type { FinishedSession, Session } from '../domain/sessions/types';
import type { Database } from './database';
import { putFinishedSessions, removeFinishedSessions } from './history/finished-sessions';
import { getActiveSession, scanFinishedSessions } from './sessions';

const MOST_AT_ONCE = 200;

export function countFinishedSessions(db: Database): Promise<number> {
  return db.sessions.count({ selector: { status: 'finished' } }).exec();
}

/** Oldest first, and then the active one. */
export async function getEverySession(db: Database, pace: Pace): Promise<Session[]> {
  const total = await countFinishedSessions(db);
  const sessions: Session[] = [];
  await scanFinishedSessions(db, (page) => pace(sessions.push(...page) / total));
  const active = await getActiveSession(db);
  return active ? [...sessions, active] : sessions;
}

/** Oldest first, so that each piece only adds to the end of what the one before it left. */
function piecesOf(sessions: readonly FinishedSession[]): FinishedSession[][] {
  const oldestFirst = [...sessions].sort((a, b) => a.startedAt - b.startedAt);
  return chunk(oldestFirst, MOST_AT_ONCE);
}

export async function addManySessions(
  db: Database,
  sessions: readonly FinishedSession[],
  pace: Pace,
): Promise<void> {
  await eachAtPace(piecesOf(sessions), pace, (piece) => putFinishedSessions(db, piece));
}

/** From the newest back, so that no piece leaves later ones to be replayed. */
export async function removeManySessions(
  db: Database,
  sessions: readonly FinishedSession[],
  pace: Pace,
): Promise<void> {
  const pieces = piecesOf(sessions).map((piece) => piece.map(({ id }) => id));
  await eachAtPace(pieces.reverse(), pace, (ids) => removeFinishedSessions(db, ids));
}
