import type { Catalogue, Movement } from '../catalogue/catalogue';
import type { SkillStep } from '../catalogue/types';
import { sumBy } from '../collections';
import type { Format } from '../format/format';
import type { SetValues } from '../sessions/types';
import type { Instant } from '../time/types';
import { toShown, toStoredKg } from '../units/weight';
import { countOf, factLine } from '../words';
import { criterionAmount, isHeavyEnough, judgeSet, type Verdict } from './criterion';
import { describeAmounts, describeCriterion, stepName } from './describe-step';
import type { SkillStanding } from './standing';

/** One workout's done sets of a step's variation. */
export interface Attempt {
  sets: readonly SetValues[];
  bodyWeightKg: number | null;
  /** Null while the workout is under way. */
  endedAt: Instant | null;
}

interface Nearness {
  /** "12, 11, 10 s of 3 × 15 s", or null when every set was left out. */
  summary: string | null;
  /** From 0 to 1, and 1 only when the criterion is met. */
  share: number;
  /** Why sets did not count, apart from falling short, which the summary shows. */
  reason: string | null;
  /** The workout did master the step, and the trainee took that back. */
  disowned?: true;
}

/** The least weight to ask for that still counts once it is typed in the trainee's unit. */
function weightToAskFor(share: number, bodyWeightKg: number, { unit }: Format): number {
  let shown = Math.floor(toShown(share * bodyWeightKg, unit));
  while (!isHeavyEnough(toStoredKg(shown, unit), share, bodyWeightKg)) shown += 0.25;
  return toStoredKg(shown, unit);
}

function explain(
  verdicts: readonly Verdict[],
  { bodyWeightKg }: Attempt,
  step: SkillStep,
  { exercise }: Movement,
  format: Format,
): string | null {
  const leftOut = (verdict: Verdict, why: string): string | null => {
    const { length } = verdicts.filter((one) => one === verdict);
    return length > 0 ? `${countOf(length, 'set')} did not count: ${why}` : null;
  };
  const neededKg = weightToAskFor(step.bodyWeightShare ?? 0, bodyWeightKg ?? 0, format);
  const onlyWarmUps = verdicts.every((verdict) => verdict === 'warm-up');
  return (
    leftOut('assisted', 'assisted') ??
    leftOut('no-body-weight', 'no body weight given') ??
    leftOut('too-light', `under ${format.load(neededKg, exercise.usesBodyWeight)}`) ??
    (onlyWarmUps ? leftOut('warm-up', 'warm-up') : null)
  );
}

/** How near a workout came to a step that is not mastered, by its best sets in the order done. */
export function nearnessOf(
  attempt: Attempt,
  step: SkillStep,
  movement: Movement,
  format: Format,
): Nearness {
  const { sets, bodyWeightKg, endedAt } = attempt;
  const verdicts = sets.map((set) => judgeSet(set, step, movement.variation, bodyWeightKg));
  const amounts = sets
    .map((set, index) => ({ index, amount: criterionAmount(set, step) }))
    .filter(({ index }) => verdicts[index] === 'counts' || verdicts[index] === 'short')
    .sort((a, b) => b.amount - a.amount || a.index - b.index)
    .slice(0, step.criterionSets)
    .sort((a, b) => a.index - b.index)
    .map(({ amount }) => amount);
  const reached = sumBy(amounts, (amount) => Math.min(amount, step.criterionValue));
  const share = reached / (step.criterionSets * step.criterionValue);

  if (share === 1 && endedAt !== null) {
    const reason = 'Unmastered, so only a later workout counts';
    return { summary: null, share: 0, reason, disowned: true };
  }
  return {
    summary:
      amounts.length > 0 ? `${describeAmounts(amounts, step)} of ${describeCriterion(step)}` : null,
    share,
    reason: explain(verdicts, attempt, step, movement, format),
  };
}

/** How near the latest workout came to the skill's current step. Null when there was none. */
export function latestNearness(
  { current, lastAttempt }: SkillStanding,
  catalogue: Catalogue,
  format: Format,
): Nearness | null {
  if (!current || !lastAttempt) return null;
  const { step } = current;
  return nearnessOf(lastAttempt, step, catalogue.movement(step.variationId), format);
}

/** "Advanced tuck · 12, 11, 10 s of 3 × 15 s", with a second line where sets did not count. */
export function describeCurrentStep(
  standing: SkillStanding,
  catalogue: Catalogue,
  format: Format,
): string {
  const { current } = standing;
  if (!current) return 'Mastered';
  const { summary, reason } = latestNearness(standing, catalogue, format) ?? {};
  const line = factLine(stepName(current, catalogue), summary ?? describeCriterion(current.step));
  return reason ? `${line}\n${reason}` : line;
}
