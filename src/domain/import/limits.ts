import { Refusal } from '../refusal';

export const MAX_CSV_MEGABYTES = 50;
export const MAX_SETS_IN_A_ROW = 100;

/** Lines include empty ones, of which a spreadsheet can write a million. */
const MOST = { lines: 2_000_000, sets: 500_000, workouts: 50_000, 'exercise names': 2000 };

export function checkCount(what: keyof typeof MOST, count: number): void {
  if (count <= MOST[what]) return;
  throw new Refusal(
    `This file has more than ${MOST[what].toLocaleString('en')} ${what}. ` +
      'Check that it is the right one, or split it and import each part.',
  );
}
