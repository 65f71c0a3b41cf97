import type { ActiveSession, SessionTimers } from '../sessions/types';
import type { Instant } from '../time/types';
import { restStart, withTimers } from './rest';

const LONGEST_LEAD_IN_MS = 60_000;

/** A time that the clock had reached when these timers were started. */
export function timeReached({ rest, hold }: SessionTimers): Instant {
  return Math.max(
    rest ? restStart(rest) : -Infinity,
    hold ? hold.startsAt - LONGEST_LEAD_IN_MS : -Infinity,
  );
}

export function haveSameTimes(a: SessionTimers | undefined, b: SessionTimers | undefined): boolean {
  return a?.rest?.endsAt === b?.rest?.endsAt && a?.hold?.startsAt === b?.hold?.startsAt;
}

/** Moves the timers along with the clock, so that they carry on from where they were. */
export function setTimersBack(session: ActiveSession, byMs: number): ActiveSession {
  const { rest, hold } = session.timers;
  return withTimers(session, {
    rest: rest && { ...rest, endsAt: rest.endsAt - byMs },
    hold: hold && { ...hold, startsAt: hold.startsAt - byMs },
  });
}
