import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { TIME_RANGES, type TimeRange } from '../../domain/stats/ranges';
import type { ChartKind, Series } from '../../domain/stats/series';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Segmented } from '../../ui/segmented';
import { EmptyState } from '../../ui/states';
import { Chart } from './chart/chart';

const OPTIONS = TIME_RANGES.map((value) => ({ value, label: value }));

interface RangedChartProps {
  /** What lies within the range, of a history that is not empty. */
  series: Series;
  kind: ChartKind;
  range: TimeRange;
  onRange: (range: TimeRange) => void;
}

export function RangedChart({ series, kind, range, onRange }: RangedChartProps): ReactNode {
  return (
    <>
      {series.data.length > 0 ? (
        <Chart series={series} kind={kind} />
      ) : (
        <Card>
          <EmptyState
            icon={CalendarRange}
            title={`Nothing in the last ${range.replace(/^1 /, '')}`}
            message="All of this history lies outside the range."
          >
            <Button label="Show all time" onPress={() => onRange('All')} />
          </EmptyState>
        </Card>
      )}
      <Segmented label="Time range" options={OPTIONS} value={range} onChange={onRange} />
    </>
  );
}
