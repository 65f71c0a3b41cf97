import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card';
import { Row } from './layout';
import { Text } from './text';

/** A few labelled numbers, such as a workout's totals. */
export function TotalsGrid({
  totals,
}: {
  totals: readonly { label: string; value: string }[];
}): ReactNode {
  return (
    <Row wrap style={styles.grid}>
      {totals.map(({ label, value }) => (
        <Card key={label} accessible style={[styles.tile, totals.length === 4 && styles.half]}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="title">{value}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, minWidth: '28%', gap: 2 },
  half: { minWidth: '45%' },
});
