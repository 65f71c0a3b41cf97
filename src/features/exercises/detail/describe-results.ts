import type { Movement } from '../../../domain/catalogue/catalogue';
import type { Exercise } from '../../../domain/catalogue/types';
import type { Format } from '../../../domain/format/format';
import type { LogEntry } from '../../../domain/history/types';
import { describePerformance } from '../../../domain/records/describe-record';
import type { HeadlineBest } from '../../../domain/records/headline';
import { describeSet } from '../../../domain/sessions/describe-set';
import { isWarmUp } from '../../../domain/sessions/sets';
import { countOf, factLine, unbroken } from '../../../domain/words';

/** "6 reps at +20 kg". */
export function describeBest(best: HeadlineBest, movement: Movement, format: Format): string {
  const { value, load } = describePerformance(best, movement, format);
  return load ? `${value} ${load}` : value;
}

/** "2 warm-ups · 8 reps · 7 reps". A line breaks between sets, never inside one. */
export function describeEntry({ sets }: LogEntry, exercise: Exercise, format: Format): string {
  const warmUps = sets.filter(isWarmUp).length;
  const others = sets
    .filter((set) => !isWarmUp(set))
    .map((set) => unbroken(describeSet(set, exercise, format)));
  return factLine(warmUps > 0 && countOf(warmUps, 'warm-up'), ...others);
}
