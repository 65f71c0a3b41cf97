import { groupBy } from '../collections';
import { valuesOf } from '../sessions/sets';
import type { Session } from '../sessions/types';
import type { LogEntry } from './types';

/** The session's entry for each variation that it has a done set of. */
export function logEntriesOf(session: Session): Map<string, LogEntry> {
  const entries = new Map<string, LogEntry>();
  for (const [variationId, blocks] of groupBy(session.blocks, (block) => block.variationId)) {
    const sets = blocks
      .flatMap(({ sets }, block) => sets.map((set, row) => ({ set, block, row })))
      .filter(({ set }) => set.done)
      .sort((a, b) => (a.set.doneAt ?? Number.MAX_VALUE) - (b.set.doneAt ?? Number.MAX_VALUE))
      .map(({ set, block, row }) => ({ id: set.id, ...valuesOf(set), block, row }));
    if (sets.length === 0) continue;
    entries.set(variationId, {
      sessionId: session.id,
      startedAt: session.startedAt,
      endedAt: session.endedAt,
      day: session.day,
      routineId: session.sourceRoutineId,
      bodyWeightKg: session.bodyWeightKg,
      sets,
      records: [],
    });
  }
  return entries;
}

export type LogPosition = Pick<LogEntry, 'sessionId' | 'startedAt'>;

export function positionOf({ id, startedAt }: Session): LogPosition {
  return { sessionId: id, startedAt };
}

/** By start, and by id for workouts that share one, so that every replay takes the same order. */
export function compareEntries(a: LogPosition, b: LogPosition): number {
  if (a.startedAt !== b.startedAt) return a.startedAt - b.startedAt;
  return Number(a.sessionId > b.sessionId) - Number(a.sessionId < b.sessionId);
}
