import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from '../../../domain/limits';
import { yOf, type ChartLayout } from '../../../domain/stats/chart-layout';
import { dateTicks } from '../../../domain/stats/time-axis';
import { describeTick } from '../../../domain/stats/value-axis';
import { Text, type TextProps } from '../../../ui/text';
import { themedStyles } from '../../../ui/theme';
import { space } from '../../../ui/tokens';
import { useFormat } from '../../app-state/hooks';

/** Larger labels would leave no plot, and the same values stand below at full size. */
const LARGEST_TEXT = 1.3;
const DATE_WIDTH = 54;
const LABEL_HEIGHT = 24;

export function useLabelScale(): number {
  return Math.min(LARGEST_TEXT, useWindowDimensions().fontScale);
}

export function ChartLabel(props: TextProps): ReactNode {
  return (
    <Text
      variant="caption"
      tone="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={LARGEST_TEXT}
      {...props}
    />
  );
}

/** The rules across the plot and the dates beneath it. */
export const Grid = memo(function Grid({ layout }: { layout: ChartLayout }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const width = DATE_WIDTH * useLabelScale();
  const inCard = { min: -width, max: layout.width - width + space.md };
  return (
    <>
      {layout.axis.ticks.map((tick) => (
        <View
          key={tick}
          style={[
            styles.rule,
            { top: yOf(tick, layout) },
            tick === 0 && layout.axis.min < 0 && styles.zero,
          ]}
        />
      ))}
      {dateTicks(layout.points, width, format).map(({ x, label }) => (
        <ChartLabel
          key={x}
          centred
          style={[styles.date, { width, left: clamp(x - width / 2, inCard) }]}
        >
          {label}
        </ChartLabel>
      ))}
    </>
  );
});

/** The values, which stand to the left of the plot. */
export function ValueLabels({
  layout,
  gutter,
}: {
  layout: ChartLayout;
  gutter: number;
}): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  return layout.axis.ticks.map((tick) => (
    <View
      key={tick}
      style={[styles.value, { top: yOf(tick, layout), left: -gutter, width: gutter }]}
    >
      <ChartLabel>{describeTick(tick, layout.axis, format)}</ChartLabel>
    </View>
  ));
}

const useStyles = themedStyles((colours) => ({
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    marginTop: -0.5,
    backgroundColor: colours.line,
  },
  zero: { backgroundColor: colours.outline },
  date: { position: 'absolute', top: '100%', marginTop: space.sm },
  value: {
    position: 'absolute',
    height: LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    paddingRight: 6,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
