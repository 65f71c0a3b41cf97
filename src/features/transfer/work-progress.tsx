import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import type { Progress } from './use-work';

interface WorkProgressProps {
  progress: Progress;
  /** The controls that the bar stands in for while there is work. */
  children: ReactNode;
}

export function WorkProgress({ progress, children }: WorkProgressProps): ReactNode {
  const state = useStore(progress);
  if (!state || state.done === null) return children;
  const percent = Math.floor(state.done * 100);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={state.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Row>
        <Stack grow>
          <Text variant="strong">{state.label}…</Text>
        </Stack>
        <Text tone="muted">{percent}%</Text>
      </Row>
      <ProgressBar value={state.done} />
    </Card>
  );
}
