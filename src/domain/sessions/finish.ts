import type { Catalogue } from '../catalogue/catalogue';
import { movementName } from '../catalogue/movement-name';
import type { Instant } from '../time/types';
import { listOf } from '../words';
import { setName } from './describe-set';
import { editBlocks, type SessionEdit } from './edit-blocks';
import { lastTicked } from './next-set';
import { canBeDone } from './sets';
import type { ActiveSession, FinishedSession, Session } from './types';

const IDLE_MS = 3 * 60 * 60 * 1000;

interface FinishChoices {
  endedAt: Instant;
  tickOpenSets: boolean;
}

/** Ticks the open sets that have a number in them. */
export const tickOpenSets: SessionEdit = editBlocks((blocks) =>
  blocks.map((block) => ({
    ...block,
    sets: block.sets.map((set) => (canBeDone(set) ? { ...set, done: true } : set)),
  })),
);

export function finish(active: ActiveSession, choices: FinishChoices): FinishedSession {
  const { timers, ...session } = choices.tickOpenSets ? tickOpenSets(active) : active;
  // The clock may have been set back during the workout.
  return { ...session, status: 'finished', endedAt: Math.max(choices.endedAt, session.startedAt) };
}

/** The last set's time, when the workout has plainly been left running since. */
export function forgottenEnd(session: ActiveSession, now: Instant): Instant | null {
  const doneAt = lastTicked(session)?.doneAt;
  return doneAt !== undefined && now - doneAt >= IDLE_MS ? doneAt : null;
}

/** A line for each block that has unticked sets: "Pull-up: set 2 and set 3". */
export function describeOpenSets(session: Session, catalogue: Catalogue): string[] {
  return session.blocks.flatMap(({ variationId, sets }) => {
    const open = sets.flatMap((set, index) =>
      set.done ? [] : `${setName(sets, index).toLowerCase()}${canBeDone(set) ? '' : ' (empty)'}`,
    );
    return open.length > 0
      ? `${movementName(catalogue.movement(variationId))}: ${listOf(open)}`
      : [];
  });
}
