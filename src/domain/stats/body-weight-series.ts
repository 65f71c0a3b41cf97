import { maxBy } from '../collections';
import type { Format } from '../format/format';
import type { BodyWeightEntry } from '../settings/types';
import type { Day } from '../time/types';
import { toShown } from '../units/weight';
import { within, type TimeRange } from './ranges';
import { describeChange, type Datum, type Series } from './series';

type WeightDatum = Datum & BodyWeightEntry & { index: number };

/** `entries` run oldest first. */
export function bodyWeightSeries(
  entries: readonly BodyWeightEntry[],
  range: TimeRange,
  today: Day,
  format: Format,
): Series<WeightDatum> {
  const all = entries.map(({ day, weightKg }, index): WeightDatum => ({
    key: day,
    day,
    weightKg,
    index,
    value: toShown(weightKg, format.unit),
  }));
  const data = within(all, range, today);
  const lightest = maxBy(data, ({ value }) => -value);
  if (lightest) lightest.pinned = true;

  const change = (from?: Datum, to?: Datum): string =>
    describeChange([from, to], (size) => `${format.plain(size)} ${format.unit}`, { today, format });

  return {
    name: 'Body weight',
    caption: change(data[0], data.at(-1)),
    whole: false,
    data,
    describe: ({ day, weightKg, index }) => ({
      when: format.day(day, today),
      value: format.weight(weightKg),
      more: change(all[index - 1], all[index]),
    }),
  };
}
