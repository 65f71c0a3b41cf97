import { Refusal } from '../refusal';

export const MAX_CSV_MEGABYTES = 50;

export function checkRowCount(rows: number): void {
  if (rows <= 500_000) return;
  throw new Refusal('This file has more than 500,000 rows or sets. Split it and import each part.');
}

export function checkNameCount(names: number): void {
  if (names <= 2000) return;
  throw new Refusal(
    'This file names more than 2,000 exercises. Check that its exercise column holds only names.',
  );
}

export function checkWorkoutCount(workouts: number): void {
  if (workouts <= 50_000) return;
  throw new Refusal('This file has more than 50,000 workouts. Split it and import each part.');
}
