import { maxBy } from '../collections';
import type { Format } from '../format/format';
import type { BodyWeightEntry } from '../settings/types';
import type { Day } from '../time/types';
import { roundTo, toShown } from '../units/weight';
import { within, type TimeRange } from './ranges';
import type { Datum, Series } from './series';

export type WeightDatum = Datum & BodyWeightEntry & { before: BodyWeightEntry | undefined };

/** `entries` run oldest first. */
export function bodyWeightSeries(
  entries: readonly BodyWeightEntry[],
  range: TimeRange,
  today: Day,
  format: Format,
): Series<WeightDatum> {
  const { unit } = format;
  const all = entries.map(({ day, weightKg }, index): WeightDatum => ({
    key: day,
    day,
    weightKg,
    value: toShown(weightKg, unit),
    before: entries[index - 1],
  }));
  const data = within(all, range, today);
  const lightest = maxBy(data, ({ value }) => -value);
  if (lightest) lightest.pinned = true;

  function describeChange(value: number, before: BodyWeightEntry): string {
    const change = roundTo(value - toShown(before.weightKg, unit), 100);
    const words = change === 0 ? 'No change' : `${format.signed(change)} ${unit}`;
    return `${words} since ${format.day(before.day, today)}`;
  }

  return {
    name: 'Body weight',
    unit,
    whole: false,
    noun: 'weigh-in',
    data,
    describe: ({ day, weightKg, value, before }) => ({
      when: format.day(day, today),
      value: format.weight(weightKg),
      detail: before && describeChange(value, before),
    }),
  };
}
