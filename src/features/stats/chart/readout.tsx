import type { ReactNode } from 'react';
import type { Datum, Reading } from '../../../domain/stats/series';
import { factLine } from '../../../domain/words';
import { Button } from '../../../ui/button';
import { Row, Stack, useTextScale } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useOpenWorkouts } from '../use-open-workouts';

const NARROWEST = 100;

/** Two lines for any point, so that the plot stays still under a finger. Enlarged text may wrap. */
export function Readout({ datum, reading }: { datum: Datum; reading: Reading }): ReactNode {
  const openWorkouts = useOpenWorkouts();
  const scale = useTextScale();
  const lines = scale > 1 ? undefined : 1;
  const { length = 0 } = datum.workouts ?? {};
  return (
    <Row wrap>
      <Stack grow accessible role="status" style={{ minWidth: NARROWEST * scale }}>
        <Text variant="title" tone={datum.record ? 'record' : 'text'} numberOfLines={lines}>
          {reading.value}
        </Text>
        <Text variant="detail" tone="muted" numberOfLines={lines}>
          {factLine(reading.when, reading.detail)}
        </Text>
      </Stack>
      {length > 0 && (
        <Button
          small
          label="Open"
          aria-label={length === 1 ? 'Open workout' : 'Open workouts'}
          onPress={() => openWorkouts(datum, reading)}
        />
      )}
    </Row>
  );
}
