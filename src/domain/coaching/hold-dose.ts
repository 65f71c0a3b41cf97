import type { Catalogue } from '../catalogue/catalogue';

/** Best hold, sets and seconds. */
type Dose = readonly [number, number, number];

const SHORTEST: Dose = [2, 7, 2];
const LONGEST: Dose = [30, 3, 20];
const DOSES: readonly Dose[] = [
  SHORTEST,
  [4, 7, 3],
  [6, 6, 5],
  [8, 6, 6],
  [10, 5, 7],
  [12, 5, 8],
  [15, 5, 10],
  [20, 4, 14],
  [25, 4, 17],
  LONGEST,
];

export const [LONGEST_DOSED_SEC] = LONGEST;

/** The sets and seconds that build a strength hold without going to failure. */
export function doseFor(bestSec: number): { sets: number; holdSec: number } {
  const [from, sets, least] = DOSES.filter(([best]) => best <= bestSec).at(-1) ?? SHORTEST;
  const [to, , most] = DOSES.find(([best]) => best >= bestSec) ?? LONGEST;
  const between = to === from ? 0 : ((most - least) * (bestSec - from)) / (to - from);
  return { sets, holdSec: Math.min(bestSec, least + Math.floor(between)) };
}

/** A lever, planche or L-sit, as against a balance or a long hold such as a plank. */
export function isStrengthHold(variationId: string, catalogue: Catalogue): boolean {
  const { exercise } = catalogue.movement(variationId);
  if (exercise.type !== 'hold' || exercise.category === 'balance') return false;
  // A shape between the steps, such as a one-leg lever, goes by its exercise's hardest step.
  const [own] = catalogue.stepsUsing(variationId);
  const placed =
    own ??
    catalogue
      .variationsOf(exercise.id)
      .flatMap(({ id }) => catalogue.stepsUsing(id))
      .at(-1);
  return (
    !!placed && placed.skill.level !== 'beginner' && placed.step.criterionValue < LONGEST_DOSED_SEC
  );
}
