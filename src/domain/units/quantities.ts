import { clamp, isWithin, LIMITS, type Range } from '../limits';
import type { Format } from '../format/format';
import type { Unit } from './types';
import { toShown, toStoredKg, WEIGHT_STEP } from './weight';

/** Something typed into a number field. Its range and step are in the unit that is shown. */
export interface Quantity extends Range {
  unit: string;
  whole: boolean;
  step: number;
  toStored: (shown: number) => number;
  toShown: (stored: number) => number;
}

export function wholeQuantity(range: Range, unit: string, step = 1): Quantity {
  const same = (value: number): number => value + 0;
  return { ...range, unit, whole: true, step, toStored: same, toShown: same };
}

export function weightQuantity(rangeKg: Range, unit: Unit): Quantity {
  return {
    min: toShown(rangeKg.min, unit),
    max: toShown(rangeKg.max, unit),
    unit,
    whole: false,
    step: WEIGHT_STEP,
    toStored: (shown) => toStoredKg(shown, unit),
    toShown: (stored) => toShown(stored, unit),
  };
}

export const REPS = wholeQuantity(LIMITS.reps, 'reps');
export const HOLD_SECONDS = wholeQuantity(LIMITS.holdSec, 's');
export const REST_SECONDS = wholeQuantity(LIMITS.restSec, 's', 15);
export const SETS = wholeQuantity(LIMITS.sets, 'sets');

/** Only an exercise that moves the body can be assisted. */
export function setWeightQuantity(unit: Unit, usesBodyWeight: boolean): Quantity {
  return weightQuantity({ ...LIMITS.weightKg, ...(!usesBodyWeight && { min: 0 }) }, unit);
}

export function bodyWeightQuantity(unit: Unit): Quantity {
  return weightQuantity(LIMITS.bodyWeightKg, unit);
}

interface Reading {
  /** As it is stored. Null for an empty field, and with an error. */
  value: number | null;
  error?: string;
}

const TYPED_NUMBER = /^([-−–+]?)\s*(\d*)[.,٫]?(\d*)$/;

export function readQuantity(text: string, quantity: Quantity, format: Format): Reading {
  const [matched, sign, whole, fraction] = TYPED_NUMBER.exec(text.trim()) ?? [];
  if (matched !== undefined) {
    // A lone sign or decimal mark is the start of a number.
    if (!whole && !fraction) return { value: null };
    const shown = Number(`${sign && sign !== '+' ? '-' : ''}0${whole}.${fraction}`);
    if (isWithin(shown, quantity) && (!quantity.whole || Number.isInteger(shown))) {
      return { value: quantity.toStored(shown) };
    }
  }
  return { value: null, error: describeRange(quantity, format) };
}

export function describeRange({ min, max, unit, whole }: Quantity, format: Format): string {
  const range = `${format.plain(min)} to ${format.plain(max)} ${unit}`;
  return whole ? `Enter a whole number from ${range}.` : `Enter a number from ${range}.`;
}

/** The text for a field that holds this stored value. */
export function writeQuantity(stored: number | null, quantity: Quantity, format: Format): string {
  return stored === null ? '' : format.plain(quantity.toShown(stored));
}

/** Steps in the shown unit, so that rounding for storage never adds up. */
export function stepQuantity(stored: number | null, quantity: Quantity, steps: number): number {
  const shown = quantity.toShown(stored ?? 0) + steps * quantity.step;
  return quantity.toStored(clamp(shown, quantity));
}

/** For the control that stands in for the minus key, which the iPhone's number pad lacks. */
export function flipSign(text: string): string {
  const unsigned = text.trim().replace(/^[-−–+]/, '');
  return /^\s*[-−–]/.test(text) ? unsigned : `−${unsigned === '0' ? '' : unsigned}`;
}
