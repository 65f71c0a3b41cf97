import { subDays } from 'date-fns/subDays';
import type { Instant } from '../../src/domain/time/types';
import { fadingSets } from './fading-sets';
import { createRandom } from './random';
import type { SampleData } from './sample-data';
import { TWELVE_WEEK_PLAN } from './twelve-week-plan';
import { writeUp, type Workout } from './write-up';

const WEEKLY_BODY_WEIGHTS_KG = [
  74.6, 74.4, 74.5, 74.1, 74.3, 74, 73.8, 73.9, 73.6, 73.7, 73.5, 73.3,
];

/** An intermediate trainee on three workouts a week, the last of them yesterday. */
export function twelveWeeks({ now }: { now: Instant }): SampleData {
  const random = createRandom(12);

  const workouts = WEEKLY_BODY_WEIGHTS_KG.flatMap((bodyWeightKg, week, weeks) =>
    TWELVE_WEEK_PLAN.filter(({ missedWeek }) => missedWeek !== week).map((routine): Workout => {
      const date = subDays(now, (weeks.length - 1 - week) * 7 + routine.daysBefore);
      return {
        routineName: routine.name,
        startedAt: date.setHours(17, random.between(30, 110), 0, 0),
        bodyWeightKg,
        notes: routine.notesByWeek[week] ?? '',
        efforts: routine.lines.flatMap(({ firstWeek = 0, best, weightsKg, ...effort }) => {
          const first = best[week - firstWeek];
          if (first === undefined) return [];
          const weightKg = weightsKg?.[week - firstWeek];
          return { ...effort, weightKg, results: fadingSets(first, 3, random) };
        }),
      };
    }),
  );
  return writeUp(workouts, ['front-lever', 'handstand'], random);
}
