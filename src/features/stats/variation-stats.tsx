import { Fragment, type ReactNode } from 'react';
import { METRIC_LABELS } from '../../domain/stats/metrics';
import type { Choices, VariationChart } from '../../domain/stats/variation-chart';
import { ChipChoice, ChipStrip } from '../../ui/choices';
import { useIsCramped } from '../../ui/layout';
import { BodyWeightNotice } from './body-weight-notice';
import { MoreProgress } from './more-progress';
import { NoValues, TooFewSessions } from './no-chart';
import { RangedChart } from './ranged-chart';
import { SeriesList } from './series-list';
import { VariationChoice } from './variation-choice';

interface VariationStatsProps {
  chart: VariationChart;
  onChoose: (choice: Partial<Choices>) => void;
}

export function VariationStats({ chart, onChoose }: VariationStatsProps): ReactNode {
  const { movement, metrics, metric, range, kind, series, lack, workoutsWithoutBodyWeight } = chart;
  const Chips = useIsCramped() ? ChipStrip : Fragment;
  return (
    <SeriesList series={series} heading={metric === 'volume' ? 'Weeks' : 'Workouts'}>
      <VariationChoice movement={movement} />
      <Chips>
        <ChipChoice
          label="Metric"
          options={metrics.map((value) => ({ value, label: METRIC_LABELS[value] }))}
          value={metric}
          onChange={(metric) => onChoose({ metric })}
        />
      </Chips>
      {lack === 'sessions' && <TooFewSessions />}
      {lack === 'values' && <NoValues metric={metric} />}
      {lack === null && (
        <RangedChart
          key={movement.variation.id}
          series={series}
          kind={kind}
          range={range}
          onRange={(range) => onChoose({ range })}
        />
      )}
      {workoutsWithoutBodyWeight > 0 && (metric === 'e1rm' || metric === 'volume') && (
        <BodyWeightNotice workouts={workoutsWithoutBodyWeight} affects={metric} />
      )}
      <MoreProgress />
    </SeriesList>
  );
}
