import { dateOf, dayOf, shiftDay } from '../time/day';
import { readTimeOn } from '../time/time-of-day';
import type { Day, Instant } from '../time/types';
import { finish } from './finish';
import { allSets, canBeDone } from './sets';
import { openSession } from './start';
import type { FinishedSession } from './types';

const HOUR_MS = 60 * 60 * 1000;
const USUAL_START_HOUR = 18;

export type Schedule = Pick<FinishedSession, 'day' | 'startedAt' | 'endedAt'>;

/** An hour on that evening, or the hour just gone if the evening is still to come. */
export function draftPastSession(
  { id, day, bodyWeightKg }: Pick<FinishedSession, 'id' | 'day' | 'bodyWeightKg'>,
  now: Instant,
): FinishedSession {
  const evening = dateOf(day).setHours(USUAL_START_HOUR);
  const startedAt = Math.max(dateOf(day).getTime(), Math.min(evening, now - HOUR_MS));
  const session = openSession({ id, startedAt, bodyWeightKg }, { title: 'Workout' });
  return finish(session, { endedAt: Math.min(startedAt + HOUR_MS, now), tickOpenSets: false });
}

/** An end before the start is on the next day. Null when either time cannot be read. */
export function readSchedule(day: Day, start: string, end: string): Schedule | null {
  const startedAt = readTimeOn(day, start);
  const sameDayEnd = readTimeOn(day, end);
  if (startedAt === null || sameDayEnd === null) return null;
  const endedAt = sameDayEnd < startedAt ? readTimeOn(shiftDay(day, 1), end) : sameDayEnd;
  return { day, startedAt, endedAt: endedAt ?? startedAt };
}

/** Past this, an end on the next day is a slip, such as 7:15 for 7:15 pm. */
const LONGEST_NIGHT_MS = 8 * HOUR_MS;

/** Says what is wrong with a typed end, if anything. */
export function checkEnd({ day, startedAt, endedAt }: Schedule, now: Instant): string | undefined {
  if (dayOf(endedAt) !== day && endedAt - startedAt > LONGEST_NIGHT_MS)
    return 'The end is before the start.';
  return endedAt > now ? 'This time is still to come.' : undefined;
}

/** Only sets added in the draft count, since those left unticked at Finish were left on purpose. */
export function hasForgottenSets(draft: FinishedSession, original: FinishedSession): boolean {
  const known = new Set(allSets(original).map(({ id }) => id));
  return allSets(draft).some((set) => !set.done && canBeDone(set) && !known.has(set.id));
}
