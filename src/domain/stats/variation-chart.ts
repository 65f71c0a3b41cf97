import type { Movement } from '../catalogue/catalogue';
import type { Format } from '../format/format';
import type { Day } from '../time/types';
import { FEWEST_SESSIONS, metricsFor, usefulMetric, type Metric } from './metrics';
import { usefulRange, type TimeRange } from './ranges';
import type { ChartKind, Series } from './series';
import type { SessionPoint } from './session-point';
import { variationSeries } from './variation-series';

export interface Choices {
  metric: Metric;
  range: TimeRange;
  kind: ChartKind;
}

export interface VariationChart extends Choices {
  movement: Movement;
  /** Those that fit the exercise. */
  metrics: Metric[];
  series: Series;
  /** Why there is nothing to draw, whatever the range. */
  lack: 'sessions' | 'values' | null;
  workoutsWithoutBodyWeight: number;
}

/** What Stats shows. Whatever the trainee has not chosen follows the variation's history. */
export function chartVariation(
  points: readonly SessionPoint[],
  chosen: Partial<Choices>,
  setting: { movement: Movement; today: Day; format: Format },
): VariationChart {
  const { movement, today } = setting;
  const metrics = metricsFor(movement.exercise, points);
  const metric =
    metrics.find((one) => one === chosen.metric) ?? usefulMetric(movement.exercise, points);
  const range = chosen.range ?? usefulRange(points, today);
  const seriesOver = (range: TimeRange): Series =>
    variationSeries(points, { ...setting, metric, range });
  const series = seriesOver(range);
  const hasValues = series.data.length > 0 || seriesOver('All').data.length > 0;
  return {
    movement,
    metrics,
    metric,
    range,
    kind: chosen.kind ?? (metric === 'volume' ? 'bar' : 'line'),
    series,
    lack: points.length < FEWEST_SESSIONS ? 'sessions' : hasValues ? null : 'values',
    workoutsWithoutBodyWeight: points.filter(({ lacksBodyWeight }) => lacksBodyWeight).length,
  };
}
