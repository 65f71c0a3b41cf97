import type { Session } from '../../sessions/types';
import type { DatedWorkout } from '../date-workouts';
import type { ImportChoices } from '../types';
import { createMarker } from './marks';

export interface Seen {
  /** The file's workouts that are in the log already, by their keys. */
  knownSessions: ReadonlyMap<string, Session>;
  /** Every workout that the trainee has ever deleted, even if it is in the log again. */
  deletedKeys: ReadonlySet<string>;
}

/** A workout of the file that the trainee deleted from the log. */
export interface DeletedWorkout {
  workout: DatedWorkout;
  /** They have asked to import it again. */
  isBack: boolean;
}

export interface Sifted {
  /** The workouts that may add something to the log. */
  fresh: DatedWorkout[];
  deleted: DeletedWorkout[];
}

export function sift(
  workouts: readonly DatedWorkout[],
  { broughtBack = [] }: ImportChoices,
  { knownSessions, deletedKeys }: Seen,
): Sifted {
  const marker = createMarker();
  const fresh = workouts.filter((workout) => {
    const { importKey } = workout;
    const stored = knownSessions.get(importKey);
    if (!stored) return !deletedKeys.has(importKey) || broughtBack.includes(importKey);
    return stored.status === 'finished' && stored.importMarks?.digest !== marker.written(workout);
  });
  const deleted = workouts
    .filter(({ importKey }) => deletedKeys.has(importKey) && !knownSessions.has(importKey))
    .map((workout) => ({ workout, isBack: broughtBack.includes(workout.importKey) }));
  return { fresh, deleted };
}
