import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Contents } from '../../domain/backup/contents';
import type { Format } from '../../domain/format/format';
import { Card } from '../../ui/card';
import { Row, useIsCramped } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useFormat } from '../app-state/hooks';

const LABELS: Record<keyof Contents, string> = {
  workouts: 'Workouts',
  lastWorkout: 'Last workout',
  workoutInProgress: 'In progress',
  routines: 'Routines',
  goals: 'Goals',
  exercises: 'Own exercises',
  skills: 'Own skills',
  bodyWeights: 'Body weights',
  photos: 'Photos',
};

function write(value: Contents[keyof Contents], format: Format): string {
  if (value === null) return 'None';
  return typeof value === 'string' ? format.day(value) : format.number(Number(value));
}

export function ContentsTable({
  holds,
  replaces,
}: Record<'holds' | 'replaces', Contents>): ReactNode {
  const format = useFormat();
  const cramped = useIsCramped();
  const facts = (Object.keys(LABELS) as (keyof Contents)[]).filter(
    (fact) => fact === 'workouts' || holds[fact] || replaces[fact],
  );
  return (
    <Card>
      <Row aria-hidden>
        {!cramped && <Text style={styles.label} />}
        <Text variant="caption" tone="muted" style={styles.value}>
          On this phone
        </Text>
        <Text variant="caption" tone="accentInk" style={styles.value}>
          In the backup
        </Text>
      </Row>
      {facts.map((fact) => {
        const [now, then] = [write(replaces[fact], format), write(holds[fact], format)];
        return (
          <Row
            key={fact}
            wrap={cramped}
            accessible
            role="group"
            aria-label={`${LABELS[fact]}: ${now} on this phone, ${then} in the backup`}
          >
            <Text variant="detail" style={cramped ? styles.ownLine : styles.label}>
              {LABELS[fact]}
            </Text>
            <Text variant="detail" tone="muted" style={styles.value}>
              {now}
            </Text>
            <Text variant="label" style={styles.value}>
              {then}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1.1 },
  ownLine: { width: '100%' },
  value: { flex: 1, textAlign: 'right' },
});
