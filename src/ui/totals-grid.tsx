import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card';
import { Row, useIsCramped } from './layout';
import { Text } from './text';

const LONGEST_IN_A_THIRD = 8;

/** A few labelled numbers, such as a workout's totals. */
export function TotalsGrid({
  totals,
}: {
  totals: readonly { label: string; value: string }[];
}): ReactNode {
  const inHalves =
    useIsCramped() ||
    totals.length === 4 ||
    totals.some(({ value }) => value.length > LONGEST_IN_A_THIRD);
  return (
    <Row wrap style={styles.grid}>
      {totals.map(({ label, value }) => (
        <Card key={label} accessible style={[styles.tile, inHalves && styles.half]}>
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
  tile: { flexGrow: 1, flexBasis: '28%', gap: 2 },
  half: { flexBasis: '45%' },
});
