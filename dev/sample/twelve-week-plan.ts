import type { Effort } from './write-up';

/** An exercise of a routine, from `firstWeek` for as many weeks as `best` has numbers. */
interface Line extends Omit<Effort, 'results' | 'weightKg'> {
  /** Counted from 0. */
  firstWeek?: number;
  /** Each week's first set. */
  best: number[];
  weightsKg?: number[];
}

interface PlannedRoutine {
  name: string;
  /** Days from its workout to the end of the week. */
  daysBefore: number;
  lines: Line[];
  notesByWeek: Record<number, string>;
  missedWeek?: number;
}

const reps = { measure: 'reps', restSec: 90 } as const;
const heavy = { measure: 'reps', restSec: 150 } as const;
const hold = { measure: 'hold', restSec: 120 } as const;

export const TWELVE_WEEK_PLAN: PlannedRoutine[] = [
  {
    name: 'Legs and core',
    daysBefore: 5,
    missedWeek: 4,
    notesByWeek: { 5: 'Back after a weekend away. Kept the squats where they were.' },
    lines: [
      {
        ...heavy,
        variationId: 'back-squat.barbell',
        warmUp: { result: 8, weightKg: 40 },
        best: [6, 6, 6, 6, 6, 6, 6, 5, 6, 5, 6, 6],
        weightsKg: [70, 72.5, 75, 77.5, 77.5, 77.5, 80, 82.5, 82.5, 85, 85, 85],
      },
      { ...reps, variationId: 'pistol-squat.to-box', best: [5, 5, 6, 6, 6, 6, 7, 7, 7, 8, 9, 9] },
      {
        ...reps,
        variationId: 'hanging-leg-raise.knees',
        best: [10, 10, 11, 11, 11, 11, 12, 13, 13, 14, 14, 14],
      },
      {
        ...hold,
        variationId: 'hollow-hold.full',
        restSec: 60,
        best: [25, 28, 30, 32, 32, 30, 35, 36, 38, 40, 40, 40],
      },
    ],
  },
  {
    name: 'Push and balance',
    daysBefore: 3,
    notesByWeek: {
      2: 'Wrists felt much better after a longer warm-up.',
      8: 'First proper seconds away from the wall. Press with the fingertips.',
    },
    lines: [
      { ...hold, variationId: 'handstand.chest-to-wall', best: [24, 27, 29, 33, 38, 40, 40, 42] },
      { ...reps, variationId: 'handstand-drill.cartwheel-exit', firstWeek: 2, best: [3, 4, 5] },
      {
        ...reps,
        variationId: 'handstand-drill.wall-float',
        firstWeek: 5,
        best: [3, 4, 7, 6, 7, 7, 7],
      },
      { ...hold, variationId: 'handstand.freestanding', firstWeek: 8, best: [3, 3, 3, 4] },
      { ...hold, variationId: 'handstand.pike-feet-on-box', best: [35, 40] },
      {
        ...heavy,
        variationId: 'dip.standard',
        warmUp: { result: 5 },
        best: [10, 11, 12, 8, 8, 9, 8, 8, 9, 7, 8, 8],
        weightsKg: [0, 0, 0, 5, 7.5, 7.5, 10, 12.5, 12.5, 15, 15, 15],
      },
      {
        ...reps,
        variationId: 'pike-push-up.standard',
        best: [6, 6, 7, 7, 7, 8, 8, 9, 10, 10, 10, 10],
      },
      {
        ...hold,
        variationId: 'l-sit.tuck',
        restSec: 60,
        best: [12, 13, 13, 15, 16, 16, 17, 18, 18, 19, 19, 18],
      },
    ],
  },
  {
    name: 'Pull day',
    daysBefore: 1,
    notesByWeek: {
      2: 'First time with the weight belt.',
      5: 'Tuck is solid on all three sets. Advanced tuck next week.',
      8: 'Slept badly and everything felt heavy. Took weight off and kept it tidy.',
      11: 'Hips stayed level on the lever. Best day so far.',
    },
    lines: [
      { ...hold, variationId: 'front-lever.tuck', best: [12, 14, 16, 18, 19, 24] },
      {
        ...hold,
        variationId: 'front-lever.advanced-tuck',
        firstWeek: 6,
        best: [6, 8, 5, 9, 11, 12],
      },
      {
        ...heavy,
        variationId: 'pull-up.standard',
        warmUp: { result: 5 },
        best: [9, 10, 6, 6, 5, 7, 5, 6, 4, 5, 6, 5],
        weightsKg: [0, 0, 5, 7.5, 10, 10, 12.5, 12.5, 7.5, 15, 15, 17.5],
      },
      { ...reps, variationId: 'australian-pull-up.standard', best: [9, 10, 11, 12] },
      {
        ...reps,
        variationId: 'australian-pull-up.wide',
        firstWeek: 4,
        best: [7, 7, 8, 9, 7, 10, 11, 11],
      },
      { ...reps, variationId: 'skin-the-cat.tuck', best: [2, 2, 3, 3, 4, 4, 4, 5, 3, 5, 5, 5] },
    ],
  },
];
