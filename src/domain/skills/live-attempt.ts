import type { Movement, PlacedStep } from '../catalogue/catalogue';
import type { Format } from '../format/format';
import { describeCriterion } from './describe-step';
import { nearnessOf, type Attempt } from './nearness';

/** What a block of a live workout says about its step: how near it is, and then what follows. */
export function describeLiveAttempt(
  { today, previous }: { today: Attempt; previous: Attempt | undefined },
  { skill, step, number }: PlacedStep,
  movement: Movement,
  format: Format,
): { met: boolean; lines: [string, string] } {
  const needs = `Needs ${describeCriterion(step)}`;
  const place = `step ${number} of ${skill.name}`;
  const towards = `Towards ${place}`;

  if (previous && today.sets.length === 0) {
    const { summary, reason, disowned } = nearnessOf(previous, step, movement, format);
    const why = reason && !disowned ? `Last time ${reason}` : towards;
    return { met: false, lines: [summary ? `Last time ${summary}` : needs, why] };
  }
  const { summary, reason, share } = nearnessOf(today, step, movement, format);
  const met = share === 1;
  const outcome = met ? `Finishing masters ${place}` : (reason ?? towards);
  return { met, lines: [summary ? `Today ${summary}` : needs, outcome] };
}
