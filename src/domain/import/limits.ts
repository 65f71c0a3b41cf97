import type { Format } from '../format/format';
import { Refusal } from '../refusal';

export const MAX_CSV_MEGABYTES = 50;
export const MAX_SETS_IN_A_ROW = 100;

/** Lines include empty ones, of which a spreadsheet can write a million. */
const MOST = { lines: 2_000_000, sets: 500_000, workouts: 50_000, 'exercise names': 2000 };

type Counted = keyof typeof MOST;

/** Thrown deep in the reader, and put into words where the trainee's region is known. */
export class TooMany extends Error {
  readonly what: Counted;

  constructor(what: Counted) {
    super(`Too many ${what}`);
    this.what = what;
  }

  refusal(format: Format): Refusal {
    return new Refusal(
      `This file has more than ${format.number(MOST[this.what])} ${this.what}. ` +
        'Check that it is the right one, or split it and import each part.',
    );
  }
}

export function checkCount(what: Counted, count: number): void {
  if (count > MOST[what]) throw new TooMany(what);
}
