import type { Instant } from '../time/types';
import { lastTicked } from './next-set';
import { canBeDone } from './sets';
import type { ActiveSession, FinishedSession } from './types';

const IDLE_MS = 3 * 60 * 60 * 1000;

export interface FinishChoices {
  endedAt: Instant;
  /** Ticks the open sets that have a number in them. */
  tickOpenSets: boolean;
}

export function finish(active: ActiveSession, choices: FinishChoices): FinishedSession {
  const { timers, ...session } = active;
  const blocks = session.blocks.map((block) => ({
    ...block,
    sets: block.sets.map((set) =>
      choices.tickOpenSets && canBeDone(set) ? { ...set, done: true } : set,
    ),
  }));
  // The clock may have been set back during the workout.
  const endedAt = Math.max(choices.endedAt, session.startedAt);
  return { ...session, blocks, status: 'finished', endedAt };
}

/** The last set's time, when the workout has plainly been left running since. */
export function forgottenEnd(session: ActiveSession, now: Instant): Instant | null {
  const doneAt = lastTicked(session)?.doneAt;
  return doneAt !== undefined && now - doneAt >= IDLE_MS ? doneAt : null;
}
