import type { Unit } from './types';
import { roundTo } from './weight';

/** What a gym has, heaviest first. Everything here is in the unit shown, not in kilograms. */
export const PLATES: Record<Unit, readonly number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5],
};

/** The usual bar comes first. */
export const BARS: Record<Unit, readonly [number, ...number[]]> = {
  kg: [20, 15, 10],
  lb: [45, 35, 25],
};

interface Loading {
  /** For each side of a bar, or for the belt. */
  plates: number[];
  /** The part of the weight that plates cannot make. Negative when the bar alone is too heavy. */
  remainder: number;
}

/** With no bar, the plates hang from a belt. */
export function loadPlates(weight: number, unit: Unit, bar: number | null): Loading {
  const sides = bar === null ? 1 : 2;
  const plates: number[] = [];
  let remainder = weight - (bar ?? 0);
  for (const plate of PLATES[unit]) {
    for (; remainder >= plate * sides; remainder -= plate * sides) plates.push(plate);
  }
  return { plates, remainder: roundTo(remainder, 100) };
}
