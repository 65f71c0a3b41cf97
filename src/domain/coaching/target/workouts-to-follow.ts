import type { LogEntry, VariationHistory } from '../../history/types';
import { previousEntry } from '../../sessions/previous';
import type { SetValues } from '../../sessions/types';
import { daysBetween } from '../../time/day';
import { LONG_BREAK_DAYS } from './easier-day';
import { topAmounts, topLoadKg } from './work-sets';

/** As far apart as a jump in load or an easier day, but not a light day and a heavy one. */
const NEAR_SHARE = 0.15;
const NEAR_KG = 5;

/** Whether two routines carry on one progression, as the two days of a 5 × 5 do with the squat. */
function isSameScheme(a: SetValues[], b: SetValues[]): boolean {
  if (a.length !== b.length || a.length === 0) return false;
  const [lighter = 0, heavier = 0] = [a, b].map(topLoadKg).sort((x, y) => x - y);
  const [repsA, repsB] = [a, b].map((sets) => Math.max(...topAmounts(sets, 'reps')));
  return (
    lighter > 0 && repsA === repsB && heavier - lighter <= Math.max(NEAR_KG, heavier * NEAR_SHARE)
  );
}

function sinceLongBreak(entries: readonly LogEntry[]): LogEntry[] {
  const returns = entries.map(
    ({ day }, index) => daysBetween(entries[index - 1]?.day ?? day, day) >= LONG_BREAK_DAYS,
  );
  return entries.slice(Math.max(0, returns.lastIndexOf(true)));
}

/** A routine follows its own workouts, and those elsewhere that had the same scheme. */
export function workoutsToFollow(
  history: VariationHistory,
  routineId: string | null,
  workOf: (entry: LogEntry) => SetValues[],
): SetValues[][] {
  const previous = previousEntry(history, routineId);
  if (!previous) return [];
  const scheme = workOf(previous);
  const recent = sinceLongBreak(history.recent);
  const followed = recent.filter(
    (entry) => entry.routineId === previous.routineId || isSameScheme(workOf(entry), scheme),
  );
  // A routine last done before a break takes up from wherever the trainee has got back to.
  const fallback = recent.length < history.recent.length ? recent.slice(-1) : [previous];
  return (followed.length > 0 ? followed : fallback).map(workOf).filter((sets) => sets.length > 0);
}
