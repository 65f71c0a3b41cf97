import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { CATEGORY_LABELS } from '../../domain/catalogue/labels';
import { CATEGORIES } from '../../domain/catalogue/types';
import type { SetsByCategory } from '../../domain/stats/overview';
import { Row, Stack, useIsCramped } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useFormat } from '../app-state/hooks';

interface CategoryBarsProps extends Pick<ViewProps, 'style'> {
  sets: SetsByCategory;
}

/** Each category's sets, with a bar that compares them with the most trained one. */
export function CategoryBars({ sets, style }: CategoryBarsProps): ReactNode {
  const format = useFormat();
  const cramped = useIsCramped();
  const most = Math.max(1, ...Object.values(sets));
  return (
    <Stack style={style}>
      <Row wrap>
        {CATEGORIES.map((category) => (
          <Stack key={category} accessible grow={!cramped} style={cramped && styles.third}>
            <Text variant="caption" tone="muted">
              {CATEGORY_LABELS[category]}
            </Text>
            <Text variant="label">{format.number(sets[category])}</Text>
            <ProgressBar value={sets[category] / most} />
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ third: { minWidth: '31%' } });
