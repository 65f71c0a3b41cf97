import { describeDifferences, itemsAsDone } from '../routines/differences';
import type { ItemSources } from '../routines/from-session';
import type { Routine, RoutineItem } from '../routines/types';
import type { FinishedSession } from '../sessions/types';
import { moveUpsAfter, type MoveUp } from './move-up';
import type { Trainee } from './starting-targets';

export interface RoutineUpdate {
  /** As it was when the update was offered. */
  routine: Routine;
  items: RoutineItem[];
  differences: string[];
}

export interface Offers {
  trainee: Trainee;
  routine: Routine | null;
  moveUps: MoveUp[];
  update: RoutineUpdate | null;
}

/** What Summary offers after the workout. Nothing changes until one of them is taken. */
export function offersAfter(
  session: FinishedSession,
  routine: Routine | null,
  trainee: Trainee & ItemSources,
): Offers {
  const offers = {
    trainee,
    routine,
    moveUps: moveUpsAfter(session, routine, trainee),
    update: null,
  };
  // A routine that was edited during the workout differs from it on purpose.
  if (!routine || routine.updatedAt > session.startedAt) return offers;
  const items = itemsAsDone(routine, session, trainee);
  const differences = describeDifferences(routine.items, items, trainee.catalogue);
  return differences.length > 0 ? { ...offers, update: { routine, items, differences } } : offers;
}
