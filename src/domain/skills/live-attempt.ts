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
  const now = nearnessOf(today, step, movement, format);
  const before = previous && nearnessOf(previous, step, movement, format);
  const place = `step ${number} of ${skill.name}`;
  const nearness =
    (now.summary && `Today ${now.summary}`) ??
    (before?.summary && `Last time ${before.summary}`) ??
    `Needs ${describeCriterion(step)}`;
  if (now.share === 1) return { met: true, lines: [nearness, `Finishing masters ${place}`] };

  // Last time's assistance is pre-filled, so it is worth knowing before the first set.
  const earlier = today.sets.length === 0 && !before?.disowned && before?.reason;
  const reason = now.reason ?? (earlier && `Last time ${earlier}`);
  return { met: false, lines: [nearness, reason || `Towards ${place}`] };
}
