import type { Region } from '../settings/types';
import type { Unit } from '../units/types';
import { roundTo, toShown, toShownEstimate } from '../units/weight';
import { countOf } from '../words';
import { createDateFormat, type DateFormat } from './dates';

/** Writes numbers, weights and dates in the trainee's unit and region. */
export interface Format extends DateFormat {
  unit: Unit;
  region: Region;
  /** "−1102.5": no grouping, so that it can be typed back. */
  plain: (value: number) => string;
  /** "+17.5". */
  signed: (value: number) => string;
  /** "5,625". */
  number: (value: number) => string;
  /** "2,492 sets", for a count that can pass a thousand. */
  count: typeof countOf;
  /** "20 kg". */
  weight: (weightKg: number) => string;
  /** "116.7 kg", for a computed weight. */
  estimate: (weightKg: number) => string;
  /** A set's weight: "+20 kg" or "−30 kg" on top of the body, and "100 kg" for other lifts. */
  load: (weightKg: number, usesBodyWeight: boolean) => string;
}

export function createFormat(unit: Unit, region: Region): Format {
  const write = (value: number, grouping: string): string => {
    const rounded = roundTo(value, 100);
    const [whole = '', fraction] = String(Math.abs(rounded)).split('.');
    const grouped = whole.replace(/\B(?=(\d{3})+$)/g, grouping);
    return `${rounded < 0 ? '−' : ''}${grouped}${fraction ? region.decimalSeparator + fraction : ''}`;
  };
  const plain = (value: number): string => write(value, '');
  const number = (value: number): string => write(value, region.groupingSeparator);
  const signed = (value: number): string => `${value > 0 ? '+' : ''}${plain(value)}`;
  const weight = (weightKg: number): string => `${plain(toShown(weightKg, unit))} ${unit}`;
  return {
    ...createDateFormat(region),
    unit,
    region,
    plain,
    signed,
    weight,
    number,
    count: (count, ...nouns) => countOf(count, ...nouns).replace(String(count), number(count)),
    estimate: (weightKg) => `${plain(toShownEstimate(weightKg, unit))} ${unit}`,
    load: (weightKg, usesBodyWeight) =>
      usesBodyWeight ? `${signed(toShown(weightKg, unit))} ${unit}` : weight(weightKg),
  };
}
