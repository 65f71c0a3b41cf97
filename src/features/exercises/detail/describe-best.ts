import type { Movement } from '../../../domain/catalogue/catalogue';
import type { Format } from '../../../domain/format/format';
import { describePerformance } from '../../../domain/records/describe-record';
import type { HeadlineBest } from '../../../domain/records/headline';

/** "6 reps at +20 kg". */
export function describeBest(best: HeadlineBest, movement: Movement, format: Format): string {
  const { value, load } = describePerformance(best, movement, format);
  return load ? `${value} ${load}` : value;
}
