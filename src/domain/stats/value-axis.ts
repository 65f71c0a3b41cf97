import type { Format } from '../format/format';
import { roundTo } from '../units/weight';

export interface ValueAxis {
  min: number;
  max: number;
  step: number;
  /** From `min` up to `max`. */
  ticks: number[];
}

const MOST_SECTIONS = 5;

export function evenAxis(min: number, max: number, step: number): ValueAxis {
  const length = Math.round((max - min) / step) + 1;
  const ticks = Array.from({ length }, (_, index) => roundTo(min + index * step, 100));
  return { min, max, step, ticks };
}

/** The smallest of 0.5, 1, 2, 5, 10, 20 and so on that is at least this much. */
function roundStep(atLeast: number): number {
  const power = 10 ** Math.floor(Math.log10(atLeast));
  return power * ([1, 2, 5].find((multiple) => multiple * power >= atLeast) ?? 10);
}

/** Round values that enclose the data. Bars are compared by length, so theirs start from zero. */
export function valueAxis(
  values: readonly number[],
  { whole, fromZero }: { whole: boolean; fromZero: boolean },
): ValueAxis {
  const enclosed = fromZero ? [...values, 0] : values;
  const [low, high] = [Math.min(...enclosed), Math.max(...enclosed)];
  const spread = high - low || Math.abs(high) / 4;

  for (let step = Math.max(whole ? 1 : 0.5, spread / MOST_SECTIONS); ; step *= 1.5) {
    step = roundStep(step);
    let [below, above] = [Math.floor(low / step), Math.ceil(high / step)];
    // A level line runs through the middle, and a small change does not fill the whole height.
    if (above - below < 2) {
      if (below !== 0) below -= 1;
      if (above !== 0 || below === 0) above += 1;
    }
    if (above - below <= MOST_SECTIONS) return evenAxis(below * step, above * step, step);
  }
}

/** "2,500", or "15k" on an axis that reaches ten thousand. */
export function describeTick(tick: number, { max }: ValueAxis, format: Format): string {
  return max >= 10_000 && tick !== 0 ? `${format.plain(tick / 1000)}k` : format.number(tick);
}
