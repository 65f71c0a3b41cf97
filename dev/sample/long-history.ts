import { subDays } from 'date-fns/subDays';
import type { Instant } from '../../src/domain/time/types';
import { fadingSets } from './fading-sets';
import { LONG_HISTORY_PLAN, SETS_PER_SLOT } from './long-history-plan';
import { createRandom, type Random } from './random';
import type { SampleData } from './sample-data';
import { writeUp, type Workout } from './write-up';

interface LongHistoryOptions {
  now: Instant;
  workouts: number;
  seed: number;
}

const DAYS_PER_YEAR = 365.25;
const WORKOUTS_PER_YEAR = 200;
const MOST_YEARS = 10;
const PHASE_DAYS = 14;
const NOTES = [
  'Felt strong today.',
  'Short on sleep.',
  'Outdoors, and the bar was cold.',
  'Left elbow a little tight.',
];

/** Workouts of 25 sets up to yesterday: 200 a year, or however many it takes to fit in ten years. */
export function longHistory({ now, workouts: count, seed }: LongHistoryOptions): SampleData {
  const random = createRandom(seed);
  const days = Math.min(count / WORKOUTS_PER_YEAR, MOST_YEARS) * DAYS_PER_YEAR;
  const formOn = createForm(random);
  const workouts: Workout[] = [];

  while (workouts.length < count) {
    for (const { name, slots } of LONG_HISTORY_PLAN.slice(0, count - workouts.length)) {
      const daysBeforeLast = ((count - 1 - workouts.length) * days) / count;
      const wholeDays = Math.floor(daysBeforeLast);
      // The part of a day is spread from 20:00 back to 06:00, so several in one day keep their order.
      const minutesBeforeEight = Math.round((daysBeforeLast - wholeDays) * 14 * 60);
      const { level, bodyWeightKg } = formOn(days - wholeDays);
      const freshness = random.between(85, 104) / 100;

      workouts.push({
        routineName: name,
        startedAt: subDays(now, wholeDays + 1).setHours(
          20,
          random.between(0, 15) - minutesBeforeEight,
          0,
          0,
        ),
        bodyWeightKg,
        notes: NOTES[random.between(0, NOTES.length * 12)] ?? '',
        efforts: slots.map((slot) => {
          const { best, ...effort } = slot(level);
          return {
            ...effort,
            results: fadingSets(Math.round(best * freshness), SETS_PER_SLOT, random),
          };
        }),
      });
    }
  }
  return writeUp(workouts, ['front-lever', 'planche'], random);
}

/** Strength comes in spells, ever more slowly, with plateaus and setbacks. Ask for days in order. */
function createForm(random: Random): (day: number) => { level: number; bodyWeightKg: number } {
  let phase = 0;
  let level = 0;
  let bodyWeightKg = 70;
  let isGaining = true;

  return (day) => {
    for (; phase < Math.floor(day / PHASE_DAYS); phase++) {
      if (isGaining) level += (1 - level) * 0.022;
      else if (random.chance(0.05)) level *= 0.96;
      if (random.chance(0.2)) isGaining = !isGaining;
      bodyWeightKg = Math.round(700 + level * 60 + random.between(-5, 5)) / 10;
    }
    return { level, bodyWeightKg };
  };
}
