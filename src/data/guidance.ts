import { combineLatest, filter, skipWhile, takeUntil, type Observable } from 'rxjs';
import { positionOf, type LogPosition } from '../domain/history/log-entries';
import type { Histories } from '../domain/history/types';
import type { Routine } from '../domain/routines/types';
import { variationsIn } from '../domain/sessions/sets';
import type { Session } from '../domain/sessions/types';
import type { Standings } from '../domain/skills/standing';
import type { Database } from './database';
import { observeHistoriesBefore } from './history/surroundings';
import { observeRoutine } from './routines';
import { observeActiveSession } from './sessions';
import { observeStandingsOn } from './skills';

export interface Guidance {
  before: Histories;
  standings: Standings;
  routine: Routine | null;
}

/** What a session's guidance depends on. */
interface Outline {
  position: LogPosition;
  variationIds: readonly string[];
  routineId: string | null;
}

export const outlineOf = (session: Session): Outline => ({
  position: positionOf(session),
  variationIds: variationsIn(session),
  routineId: session.sourceRoutineId,
});

/** All that a session's blocks show besides their sets. A tick changes none of it. */
export function observeGuidance(
  db: Database,
  { position, variationIds, routineId }: Outline,
): Observable<Guidance> {
  const ended$ = observeActiveSession(db).pipe(
    skipWhile((active) => active?.id !== position.sessionId),
    filter((active) => active === null),
  );
  // Finishing changes all of it, when the screen is about to go.
  return combineLatest({
    before: observeHistoriesBefore(db, position, variationIds),
    standings: observeStandingsOn(db, variationIds),
    routine: observeRoutine(db, routineId),
  }).pipe(takeUntil(ended$));
}
