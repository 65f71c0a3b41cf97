import type { Exercise } from '../../catalogue/types';
import type { Format } from '../../format/format';
import { atLoad, describeAmount } from '../../sessions/describe-set';
import { mainMeasure, type Measure } from '../../sessions/sets';
import type { Target } from './types';
import { topAmounts, topSets } from './work-sets';

function describeAmounts(amounts: readonly number[], measure: Measure): string {
  const [first = 0, ...others] = amounts;
  const unit = measure === 'holdSec' ? ' s' : '';
  if (others.length === 0) return describeAmount(first, measure);
  if (new Set(amounts).size === 1) return `${amounts.length} × ${first}${unit}`;
  if (others.length > 2 && new Set(others).size === 1) {
    return `${first}${unit}, then ${describeAmounts(others, measure)}`;
  }
  return amounts.join(', ') + unit;
}

/** "3 × 6", "8, 7, 7 at +20 kg", "13 s, then 4 × 8 s" or "3 × 5 with Thin red". */
export function describeTarget({ sets }: Target, exercise: Exercise, format: Format): string {
  const measure = mainMeasure(exercise);
  const [top] = topSets(sets);
  const load = top?.band
    ? ` with ${top.band.name}`
    : atLoad(top?.weightKg ?? null, exercise, format);
  return describeAmounts(topAmounts(sets, measure), measure) + load;
}
