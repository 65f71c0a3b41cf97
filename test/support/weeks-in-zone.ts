import { weeksWithin } from '../../src/domain/stats/ranges';
import { dayOf } from '../../src/domain/time/day';

/** A year's weeks, with a workout soon after and one just before each local midnight. */
function yearUpTo(dayOfJanuary, weekStartsOn) {
  const workouts = Array.from({ length: 400 }, (_, index) => dayOfJanuary - 399 + index)
    .flatMap((date) => [new Date(2027, 0, date, 0, 5), new Date(2027, 0, date, 23, 55)])
    .map((start) => ({ day: dayOf(start) }));
  const view = { range: '1 year', today: workouts.at(-1).day, weekStartsOn };
  return weeksWithin(workouts, workouts[0].day, view).map(({ day, items }) => ({
    day,
    days: items.map((workout) => workout.day),
  }));
}

const julyOffset = -new Date(2026, 6, 1).getTimezoneOffset();
console.log(JSON.stringify({ julyOffset, sunday: yearUpTo(9, 0), monday: yearUpTo(10, 1) }));
