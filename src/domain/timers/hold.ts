import type { Catalogue } from '../catalogue/catalogue';
import { LIMITS } from '../limits';
import { editSet, withSides } from '../sessions/edit-sets';
import { nextSet } from '../sessions/next-set';
import type { ActiveSession, HoldRun } from '../sessions/types';
import type { Settings } from '../settings/types';
import type { Instant } from '../time/types';
import { withTimers } from './rest';

/** Even with a short lead-in, changing sides takes this long. */
const SHORTEST_SWITCH_SEC = 5;
const COUNTED_IN_SEC = 3;

type HoldSettings = Pick<Settings, 'holdLeadInSec' | 'holdReachSec'>;

/** Times the block's next open set, and ends the rest before it. */
export function startHold(
  session: ActiveSession,
  blockId: string,
  catalogue: Catalogue,
  now: Instant,
  { holdLeadInSec }: HoldSettings,
): ActiveSession {
  const block = session.blocks.find(({ id }) => id === blockId);
  const set = block && nextSet({ ...session, blocks: [block] })?.set;
  if (!block || !set) return session;
  // A left side without a right is a hold that was interrupted between the two.
  const leftSec = set.sides?.right === null ? set.sides.left : null;
  const firstSide = leftSec === null ? 'left' : 'right';
  const hold: HoldRun = {
    setId: set.id,
    startsAt: now + holdLeadInSec * 1000,
    targetSec: set.holdSec || leftSec || block.targets?.targetHoldSec || null,
    side: catalogue.movement(block.variationId).variation.perSide ? firstSide : null,
    leftSec,
  };
  return withTimers(session, { hold, rest: null });
}

/** Whole seconds into the hold. During the lead-in it is negative. */
export function holdSecond(run: HoldRun, now: Instant): number {
  return Math.floor((now - run.startsAt) / 1000);
}

export interface HoldMarks {
  targetSec: number | null;
  bestSec: number | null;
  everySec: number;
}

type HoldCue = 'count' | 'start' | 'mark' | 'target' | 'best';

export function cueAt(second: number, { targetSec, bestSec, everySec }: HoldMarks): HoldCue | null {
  if (second < 0) return second >= -COUNTED_IN_SEC ? 'count' : null;
  if (second === 0) return 'start';
  if (second === bestSec) return 'best';
  if (second === targetSec) return 'target';
  return everySec > 0 && second % everySec === 0 ? 'mark' : null;
}

export type HoldOutcome =
  /** `heldSec` is what is left of `timedSec` without the time taken to reach the phone. */
  | { kind: 'held' | 'switch-sides'; timedSec: number; heldSec: number }
  | { kind: 'not-begun' | 'too-short' | 'too-long' };

export function judgeHold(run: HoldRun, now: Instant, { holdReachSec }: HoldSettings): HoldOutcome {
  const timedSec = holdSecond(run, now);
  const heldSec = timedSec - holdReachSec;
  if (timedSec < 0) return { kind: 'not-begun' };
  if (heldSec < 1) return { kind: 'too-short' };
  // A timer that was left running must not become a record.
  if (heldSec > LIMITS.holdSec.max) return { kind: 'too-long' };
  return { kind: run.side === 'left' ? 'switch-sides' : 'held', timedSec, heldSec };
}

export function cancelHold(session: ActiveSession): ActiveSession {
  return withTimers(session, { hold: null });
}

/** Enters the seconds in the set, and after the left side leads in to the right. */
export function enterHold(
  session: ActiveSession,
  heldSec: number,
  now: Instant,
  { holdLeadInSec }: HoldSettings,
): ActiveSession {
  const run = session.timers.hold;
  if (!run) return session;
  const isLeft = run.side === 'left';
  const sides = isLeft ? { left: heldSec, right: null } : { left: run.leftSec, right: heldSec };
  const entered = editSet(run.setId, (set) =>
    run.side ? withSides(set, 'holdSec', sides) : { ...set, holdSec: heldSec },
  )(session);
  if (!isLeft) return cancelHold(entered);
  const startsAt = now + Math.max(holdLeadInSec, SHORTEST_SWITCH_SEC) * 1000;
  return withTimers(entered, { hold: { ...run, side: 'right', leftSec: heldSec, startsAt } });
}
