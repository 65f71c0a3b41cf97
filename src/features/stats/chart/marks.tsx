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

interface MarkProps extends Marked {
  /** Its centre in the plot. */
  at?: { left: number; top: number };
  scale?: number;
}

/** A diamond for an achievement, and hollow for an assisted set, so that no colour is needed. */
function Mark({ record, assisted, milestone, at, scale = 1 }: MarkProps): ReactNode {
  const styles = useStyles();
  const isDiamond = record || milestone;
  const transform = [{ scale }, { rotate: isDiamond ? '45deg' : '0deg' }];
  return (
    <View
      style={[
        styles.mark,
        isDiamond && styles.diamond,
        assisted && styles.hollow,
        at && styles.placed,
        { ...at, transform },
      ]}
    />
  );
}

export const PlottedMarks = memo(function PlottedMarks({
  layout,
}: {
  layout: ChartLayout;
}): ReactNode {
  const isCrowded = layout.smallestGap < SIZE;
  const zero = yOf(0, layout);
  const topOf = (y: number): number => (layout.kind === 'bar' ? Math.min(y, zero) - SIZE : y);
  return layout.points
    .filter(({ datum }) => MARKS.some((mark) => datum[mark]))
    .map(({ x, y, datum: { key, record, assisted, milestone } }) => (
      <Mark
        key={key}
        record={record}
        assisted={assisted}
        milestone={milestone}
        at={{ left: x, top: topOf(y) }}
        scale={isCrowded && !milestone ? 0.7 : 1}
      />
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
  },
  hollow: { backgroundColor: colours.card },
}));
