import { maxBy } from '../collections';
import type { Session } from '../sessions/types';
import type { Routine } from './types';

export interface ListedRoutine {
  routine: Routine;
  lastDone: Pick<Session, 'startedAt' | 'day'> | null;
}

/** Of the routines that have items, the one done longest ago. One never done comes first. */
export function dueRoutine(listed: readonly ListedRoutine[]): Routine | null {
  const startable = listed.filter(({ routine }) => routine.items.length > 0);
  return maxBy(startable, ({ lastDone }) => -(lastDone?.startedAt ?? -Infinity))?.routine ?? null;
}
