import type { Effort } from './write-up';

type Range = [lowest: number, highest: number];

/** What the trainee does in one place of a routine at a level of strength from 0 up to 1. */
type Slot = (level: number) => Omit<Effort, 'results'> & { best: number };

/** Works up through the range, then starts it again one stage on. */
function climb(
  level: number,
  stages: number,
  [lowest, highest]: Range,
): { stage: number; best: number } {
  const stage = Math.floor(level * stages);
  return { stage, best: lowest + (level * stages - stage) * (highest - lowest) };
}

function ladder(
  measure: Effort['measure'],
  range: Range,
  exercise: string,
  variations: string[],
): Slot {
  return (level) => {
    const { stage, best } = climb(level, variations.length, range);
    return { variationId: `${exercise}.${variations[stage]}`, measure, best, restSec: 90 };
  };
}

function loaded(variationId: string, [lightest, heaviest]: Range): Slot {
  const plateKg = 2.5;
  return (level) => {
    const { stage, best } = climb(level, (heaviest - lightest) / plateKg + 1, [5, 9]);
    return {
      variationId,
      measure: 'reps',
      best,
      weightKg: lightest + stage * plateKg,
      restSec: 120,
    };
  };
}

export const IN_EVERY_WORKOUT = 'pull-up.standard';
export const SETS_PER_SLOT = 4;

const pullUps: Slot = (level) => ({
  ...loaded(IN_EVERY_WORKOUT, [0, 40])(level),
  warmUp: { result: 3 },
});

/** Six slots and one warm-up make 25 sets in each. */
export const LONG_HISTORY_PLAN: { name: string; slots: Slot[] }[] = [
  {
    name: 'Lever day',
    slots: [
      ladder('hold', [6, 25], 'front-lever', ['tuck', 'advanced-tuck', 'straddle']),
      pullUps,
      loaded('dip.standard', [0, 50]),
      ladder('reps', [6, 13], 'australian-pull-up', ['standard', 'wide', 'archer']),
      loaded('biceps-curl.barbell', [20, 40]),
      ladder('hold', [20, 50], 'hollow-hold', ['tuck', 'arms-by-sides', 'full']),
    ],
  },
  {
    name: 'Handstand day',
    slots: [
      ladder('hold', [8, 40], 'handstand', ['pike-feet-on-box', 'chest-to-wall', 'freestanding']),
      ladder('hold', [8, 34], 'planche', ['lean', 'tuck']),
      pullUps,
      ladder('reps', [5, 12], 'pike-push-up', ['standard', 'feet-elevated']),
      ladder('reps', [6, 16], 'push-up', ['standard', 'diamond', 'archer', 'pseudo-planche']),
      ladder('hold', [8, 26], 'l-sit', ['tuck', 'one-leg-extended', 'full']),
    ],
  },
  {
    name: 'Squat day',
    slots: [
      loaded('back-squat.barbell', [50, 125]),
      pullUps,
      loaded('romanian-deadlift.barbell', [40, 110]),
      ladder('reps', [4, 10], 'pistol-squat', ['to-box', 'negative', 'standard']),
      ladder('reps', [8, 16], 'hanging-leg-raise', ['knees', 'negative']),
      ladder('hold', [30, 90], 'plank', ['standard']),
    ],
  },
];
