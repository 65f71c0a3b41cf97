import type { ChartKind, Datum } from './series';
import { spreadByDate, thin, type PlacedDay } from './time-axis';
import type { ValueAxis } from './value-axis';

/** Measured from the top left corner of the plot. */
export interface PlacedDatum<Item extends Datum = Datum> extends PlacedDay {
  y: number;
  datum: Item;
}

interface Frame {
  kind: ChartKind;
  width: number;
  height: number;
  axis: ValueAxis;
}

export interface ChartLayout<Item extends Datum = Datum> extends Frame {
  points: PlacedDatum<Item>[];
  /** Between the two nearest points. */
  smallestGap: number;
  barWidth: number;
}

/** A year of weeks fits a phone before anything is left out. */
const NARROWEST_SLOT = 4;
const MOST_AFTER_THINNING = 48;
/** Enough to tell two dots, or two bars, apart. */
const MIN_GAP = 14;
/** In a crowd the gap shrinks to this share of an even spread, so that dates still have a say. */
const CROWDED_GAP_SHARE = { line: 0.6, bar: 0.85 };
const WIDEST_BAR = 28;

export function yOf(value: number, { axis: { min, max }, height }: Frame): number {
  return (height * (max - value)) / (max - min);
}

export function layOut<Item extends Datum>(data: readonly Item[], frame: Frame): ChartLayout<Item> {
  const { kind, width } = frame;
  const crowded = data.length > width / NARROWEST_SLOT;
  const shown = crowded ? thin(data, MOST_AFTER_THINNING) : data;
  const slot = width / shown.length;
  const inset = Math.max(10, slot / (kind === 'bar' ? 2 : 4));
  const minGap = Math.min(MIN_GAP, slot * CROWDED_GAP_SHARE[kind]);
  const days = shown.map(({ day }) => day);
  const xs = spreadByDate(days, width - 2 * inset, minGap);

  const points = shown.map((datum, at) => ({
    datum,
    day: datum.day,
    x: inset + (xs[at] ?? 0),
    y: yOf(datum.value, frame),
  }));
  const gaps = xs.slice(1).map((x, at) => x - (xs[at] ?? 0));
  const smallestGap = Math.min(width, ...gaps);
  return { ...frame, points, smallestGap, barWidth: Math.min(WIDEST_BAR, smallestGap * 0.7) };
}
