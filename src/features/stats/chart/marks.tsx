import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { yOf, type ChartLayout } from '../../../domain/stats/chart-layout';
import type { Datum } from '../../../domain/stats/series';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { themedStyles } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';

const MARKS = ['record', 'assisted', 'milestone'] as const;
type Marked = Pick<Datum, (typeof MARKS)[number]>;

const NAMES = { record: 'Record', assisted: 'Assisted', milestone: 'Step mastered' };
const SIZE = 9;

/** A diamond for an achievement, and hollow for an assisted set, so that no colour is needed. */
function Mark({ record, assisted, milestone }: Marked): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.mark, (record || milestone) && styles.diamond, assisted && styles.hollow]}
    />
  );
}

export const PlottedMarks = memo(function PlottedMarks({
  layout,
}: {
  layout: ChartLayout;
}): ReactNode {
  const styles = useStyles();
  const transform = [{ scale: layout.smallestGap < SIZE ? 0.7 : 1 }];
  const zero = yOf(0, layout);
  const topOf = (y: number): number => (layout.kind === 'bar' ? Math.min(y, zero) - SIZE : y);
  return layout.points
    .filter(({ datum }) => MARKS.some((mark) => datum[mark]))
    .map(({ x, y, datum: { key, record, assisted, milestone } }) => (
      <View
        key={key}
        style={[styles.placed, { left: x, top: topOf(y) }, !milestone && { transform }]}
      >
        <Mark record={record} assisted={assisted} milestone={milestone} />
      </View>
    ));
});

/** Names the marks that these data have. */
export function MarkLegend({ data }: { data: readonly Marked[] }): ReactNode {
  return MARKS.filter((mark) => data.some((datum) => datum[mark])).map((mark) => (
    <Row key={mark}>
      <Mark {...{ [mark]: true }} />
      <Text variant="caption" tone="muted">
        {NAMES[mark]}
      </Text>
    </Row>
  ));
}

const useStyles = themedStyles((colours) => ({
  placed: { position: 'absolute', margin: -SIZE / 2 },
  mark: {
    width: SIZE,
    height: SIZE,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colours.accentInk,
  },
  diamond: {
    borderRadius: 1.5,
    borderColor: colours.record,
    backgroundColor: colours.record,
    transform: [{ rotate: '45deg' }],
  },
  hollow: { backgroundColor: colours.card },
}));
