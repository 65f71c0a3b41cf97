import { markDone, markNotDone } from '../sessions/edit-sets';
import { lastTicked } from '../sessions/next-set';
import { findSet } from '../sessions/sets';
import type { ActiveSession, Rest, SessionTimers } from '../sessions/types';
import type { Instant } from '../time/types';

export const REST_ADJUSTMENT_SEC = 15;

/** A phone corrects its clock by this much without anyone setting it. */
export const CLOCK_DRIFT_MS = 2000;

export function withTimers(session: ActiveSession, timers: Partial<SessionTimers>): ActiveSession {
  return { ...session, timers: { ...session.timers, ...timers } };
}

export const restStart = ({ endsAt, durationSec }: Rest): Instant => endsAt - durationSec * 1000;

/** A rest that has run out stays stored, which saves a write. A clock set back does not revive it. */
export function runningRest(session: ActiveSession | null, now: Instant): Rest | null {
  const rest = session?.timers.rest;
  return rest && rest.endsAt > now && restStart(rest) <= now + CLOCK_DRIFT_MS ? rest : null;
}

export function secondsLeft(rest: Rest, now: Instant): number {
  return Math.max(0, Math.ceil((rest.endsAt - now) / 1000));
}

/** Marks the set done and starts its block's rest. A set that is done already changes nothing. */
export function tick(
  session: ActiveSession,
  setId: string,
  now: Instant,
  defaultRestSec: number,
): ActiveSession {
  const placed = findSet(session, setId);
  if (!placed || placed.set.done) return session;
  const durationSec = placed.block.restSec ?? defaultRestSec;
  const rest = { endsAt: now + durationSec * 1000, durationSec, afterSetId: setId };
  // Ticks keep their order even if the clock is set back between them.
  const doneAt = Math.max(now, (lastTicked(session)?.doneAt ?? -Infinity) + 1);
  return withTimers(markDone(setId, doneAt)(session), { rest: durationSec > 0 ? rest : null });
}

/** Taking a tick back also ends the rest that it started. */
export function untick(session: ActiveSession, setId: string): ActiveSession {
  const unticked = markNotDone(setId)(session);
  return session.timers.rest?.afterSetId === setId
    ? withTimers(unticked, { rest: null })
    : unticked;
}

export function moveRest(session: ActiveSession, bySec: number, now: Instant): ActiveSession {
  const rest = runningRest(session, now);
  if (!rest) return session;
  const endsAt = rest.endsAt + bySec * 1000;
  const moved = { ...rest, endsAt, durationSec: rest.durationSec + bySec };
  return withTimers(session, { rest: endsAt > now ? moved : null });
}
