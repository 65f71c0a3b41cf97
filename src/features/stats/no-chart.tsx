import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { METRIC_LABELS, type Metric } from '../../domain/stats/metrics';
import { EmptyState } from '../../ui/states';

export function TooFewSessions(): ReactNode {
  return (
    <EmptyState
      icon={ChartLine}
      title="Log at least two sessions with this exercise"
      message="Each workout that you finish adds a point to its chart."
    />
  );
}

const NEEDS: Record<Metric, string> = {
  reps: 'Log a set with reps.',
  hold: 'Log a set with seconds held.',
  weight: 'Log a set with weight or assistance.',
  e1rm: 'It takes a set of 1 to 12 reps with a known load.',
  volume: 'It takes a set with reps and a known load.',
};

export function NoValues({ metric }: { metric: Metric }): ReactNode {
  const title = `No ${METRIC_LABELS[metric].toLowerCase()} yet`;
  return <EmptyState icon={ChartLine} title={title} message={NEEDS[metric]} />;
}
