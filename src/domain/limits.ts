export interface Range {
  min: number;
  max: number;
}

/** What may be stored, for forms and file readers alike. */
export const LIMITS = {
  reps: { min: 0, max: 999 },
  weightKg: { min: -200, max: 500 },
  holdSec: { min: 0, max: 3600 },
  restSec: { min: 0, max: 600 },
  sets: { min: 1, max: 20 },
  rpe: { min: 1, max: 10 },
  bodyWeightKg: { min: 20, max: 400 },
} as const satisfies Record<string, Range>;

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 5000;

export function isWithin(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max);
}
