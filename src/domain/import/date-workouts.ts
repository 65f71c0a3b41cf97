import { formatClock } from '../format/durations';
import { dayOf, daysBetween } from '../time/day';
import type { Day, Instant } from '../time/types';
import type { Question } from './questions';
import { keyword } from './read/text';
import { digestOf } from './repeat/marks';
import type { DateOrder, SourceLog, SourceWorkout, WrittenDate } from './types';

const NOON_SEC = 12 * 3600;
/** A longer workout was left running, and its length says nothing. */
const LONGEST_TRUSTED_MS = 8 * 3600 * 1000;
const USABLE_ID = /^[!-~]{1,120}$/;

export interface DatedWorkout extends SourceWorkout {
  importKey: string;
  day: Day;
  startedAt: Instant;
  endedAt: Instant;
}

/** The order that the file's own dates settle, or else the answer, or else the question. */
export function findDateOrder({ workouts }: SourceLog, answer?: DateOrder): DateOrder | Question {
  const dates = workouts.map(({ start }) => start);
  const dayFirst = dates.some(({ mdy }) => mdy === null);
  const monthFirst = dates.some(({ dmy }) => dmy === null);
  if (dayFirst !== monthFirst) return dayFirst ? 'dmy' : 'mdy';
  for (const { text, dmy, mdy } of dates) {
    if (dmy && mdy && dmy !== mdy) return answer ?? { about: 'dateOrder', text, dmy, mdy };
  }
  return 'dmy';
}

const writtenDay = (date: WrittenDate, order: DateOrder): Day =>
  date[order] ?? date.dmy ?? date.mdy ?? '';

function instantOf(date: WrittenDate, order: DateOrder): Instant {
  const [year = 0, month = 1, day = 1] = writtenDay(date, order).split('-').map(Number);
  const second = date.secondOfDay ?? NOON_SEC;
  return date.offsetMinutes === null
    ? new Date(year, month - 1, day, 0, 0, second).getTime()
    : Date.UTC(year, month - 1, day, 0, -date.offsetMinutes, second);
}

function dayFor({ start, date }: SourceWorkout, startedAt: Instant, order: DateOrder): Day {
  if (start.offsetMinutes === null) return writtenDay(start, order);
  const here = dayOf(startedAt);
  // The app's export also has the day where the workout took place, perhaps a time zone away.
  const isNear = (day?: Day | null) =>
    day === here || (day && Math.abs(daysBetween(day, here)) < 3);
  return [date?.dmy, date?.mdy].find(isNear) ?? here;
}

/**
 * From the start as written, so that the phone's time zone does not enter it, and without seconds,
 * which a spreadsheet drops when it saves the file again.
 */
function keyOf(workout: SourceWorkout, startedAt: Instant, day: Day, source: string): string {
  const { id, start, title } = workout;
  if (id && USABLE_ID.test(id)) return id;
  const digest = (text: string): string => digestOf(keyword(text));
  // A bare day does not tell one app's workout from another's.
  if (start.secondOfDay === null) return `${day}/${digest(source + title)}`;
  const minute =
    start.offsetMinutes === null
      ? `${day}T${formatClock(start.secondOfDay / 60)}`
      : `${new Date(startedAt).toISOString().slice(0, 16)}Z`;
  return `${minute}/${digest(title)}`;
}

/** Gives each workout its times and its lasting key. Oldest first. */
export function dateWorkouts(log: SourceLog, order: DateOrder): DatedWorkout[] {
  const uses = new Map<string, number>();
  return log.workouts
    .map((workout) => ({ workout, startedAt: instantOf(workout.start, order) }))
    .sort((a, b) => a.startedAt - b.startedAt)
    .map(({ workout, startedAt }) => {
      const { end, durationSec } = workout;
      const lengthMs = end ? instantOf(end, order) - startedAt : (durationSec ?? 0) * 1000;
      const trusted = lengthMs > 0 && (log.exact || lengthMs <= LONGEST_TRUSTED_MS);
      const day = dayFor(workout, startedAt, order);
      const key = keyOf(workout, startedAt, day, log.source);
      const use = (uses.get(key) ?? 0) + 1;
      uses.set(key, use);
      return {
        ...workout,
        day,
        startedAt,
        endedAt: startedAt + (trusted ? Math.round(lengthMs) : 0),
        importKey: use === 1 ? key : `${key}/${use}`,
      };
    });
}
