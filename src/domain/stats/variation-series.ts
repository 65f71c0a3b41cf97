import type { Movement } from '../catalogue/catalogue';
import { sumBy } from '../collections';
import type { Format } from '../format/format';
import { describeLoad } from '../records/describe-record';
import { describeAmount } from '../sessions/describe-set';
import { mainMeasure } from '../sessions/sets';
import type { Day } from '../time/types';
import {
  compareWeights,
  isAssistance,
  isUnloaded,
  toShown,
  toShownEstimate,
} from '../units/weight';
import { capitalise, countOf } from '../words';
import { isLoaded, METRIC_LABELS, type Metric } from './metrics';
import { weeksWithin, within, type TimeRange } from './ranges';
import { describeAverage, describeChange, describeVolume, describeWeek } from './series';
import type { Datum, Series } from './series';
import type { Peak, SessionPoint } from './session-point';

interface VariationView {
  movement: Movement;
  metric: Metric;
  range: TimeRange;
  today: Day;
  format: Format;
}

type SessionDatum = Datum & { peak: Peak };
type VolumeDatum = Datum & { workouts: SessionPoint[] };

function peakReader(
  points: readonly SessionPoint[],
  { metric, movement }: VariationView,
): (point: SessionPoint) => Peak | null {
  if (metric === 'e1rm') return ({ strongest }) => strongest;
  if (metric !== 'weight') return ({ longest }) => longest;
  // Between assistance and added weight, 0 is a real value. Anywhere else it is a blank field.
  const plotsZero = movement.exercise.usesBodyWeight && points.some(isLoaded);
  return (point) => (plotsZero || isLoaded(point) ? point.heaviest : null);
}

function sessionSeries(points: readonly SessionPoint[], view: VariationView): Series<SessionDatum> {
  const { movement, metric, range, today, format } = view;
  const peakOf = peakReader(points, view);
  const counted = metric === 'reps' || metric === 'hold';
  const valueOf = ({ value, weightKg }: Peak): number => {
    if (counted) return value;
    return metric === 'e1rm' ? toShownEstimate(value, format.unit) : toShown(weightKg, format.unit);
  };

  const data: SessionDatum[] = [];
  for (const point of within(points, range, today)) {
    const { sessionId: key, day } = point;
    const peak = peakOf(point);
    if (!peak) continue;
    const { record, weightKg } = peak;
    const assisted = isAssistance(weightKg);
    data.push({ key, day, value: valueOf(peak), workouts: [point], record, assisted, peak });
  }

  const measure = mainMeasure(movement.exercise);
  const last = data.at(-1);
  const lastKg = last?.peak.weightKg ?? 0;
  // Fewer reps with more weight are no decline, so only sessions at one load are compared.
  const first = data.find(({ peak }) => !counted || compareWeights(peak.weightKg, lastKg) === 0);
  const atLoad = isUnloaded(lastKg) ? '' : ` at ${describeLoad(lastKg, movement, format)}`;
  const writeChange = (size: number): string =>
    counted ? describeAmount(size, measure) + atLoad : `${format.plain(size)} ${format.unit}`;

  return {
    name: METRIC_LABELS[metric],
    caption: describeChange([first, last], writeChange, view),
    whole: counted,
    data,
    describe({ day, peak: { value, weightKg } }) {
      const when = format.day(day, today);
      const load = describeLoad(weightKg, movement, format);
      const amount = describeAmount(value, measure);
      if (metric === 'weight') return { when, value: capitalise(load), detail: `for ${amount}` };
      const detail = isUnloaded(weightKg) ? undefined : `at ${load}`;
      return { when, value: counted ? amount : format.estimate(value), detail };
    },
  };
}

function volumeSeries(
  points: readonly SessionPoint[],
  { range, today, format }: VariationView,
): Series<VolumeDatum> {
  const { weekStartsOn } = format.region;
  const weeks = weeksWithin(points, points[0]?.day ?? today, { range, today, weekStartsOn });
  const data = weeks.map(({ day, items }) => ({
    key: day,
    day,
    workouts: items,
    value: sumBy(items, ({ volume }) => volume[format.unit]),
  }));
  return {
    name: METRIC_LABELS.volume,
    caption: describeAverage(data, (mean) => describeVolume(mean, format)),
    whole: true,
    data: data.some(({ value }) => value > 0) ? data : [],
    describe: ({ day, value, workouts }) => ({
      when: describeWeek(day, today, format),
      value: describeVolume(value, format),
      detail: countOf(workouts.length, 'workout'),
    }),
  };
}

/** What Stats plots. `points` are all of the variation's, oldest first. */
export function variationSeries(points: readonly SessionPoint[], view: VariationView): Series {
  return view.metric === 'volume' ? volumeSeries(points, view) : sessionSeries(points, view);
}
