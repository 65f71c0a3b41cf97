import { useState, type ReactNode } from 'react';
import { updateRoutine } from '../../actions/coaching/next-steps';
import type { RoutineUpdate } from '../../domain/coaching/offers';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { useRun } from '../app-state/use-run';
import { OfferTaken } from './offer-taken';

export function RoutineUpdateCard({ update }: { update: RoutineUpdate }): ReactNode {
  const run = useRun();
  const [taken, setTaken] = useState(false);
  const take = useOnceAtATime(async () => setTaken((await run(updateRoutine, update)).ok));
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">Today differed from {update.routine.name}</Text>
        {update.differences.map((line, index) => (
          <Text key={index} variant="detail" tone="muted">
            {line}
          </Text>
        ))}
      </Stack>
      {taken ? (
        <OfferTaken label="Routine updated" />
      ) : (
        <Button label="Update routine" tone="accentInk" small onPress={take} />
      )}
    </Card>
  );
}
