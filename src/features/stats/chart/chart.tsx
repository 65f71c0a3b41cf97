import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { maxBy } from '../../../domain/collections';
import { layOut, type ChartLayout } from '../../../domain/stats/chart-layout';
import { summarise, type ChartKind, type Series } from '../../../domain/stats/series';
import { describeTick, valueAxis, type ValueAxis } from '../../../domain/stats/value-axis';
import { factLine } from '../../../domain/words';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { CONTENT_WIDTH, space } from '../../../ui/tokens';
import { useFormat } from '../../app-state/hooks';
import { Grid, useLabelScale, ValueLabels } from './axes';
import { Cursor } from './cursor';
import { MarkLegend, PlottedMarks } from './marks';
import { Plot } from './plot';
import { Readout } from './readout';

const HEIGHT = 180;
const DIGIT_WIDTH = 8;

/** Takes the place of the axis of round values. */
export interface Scale {
  axis: ValueAxis;
  height: number;
  /** The room to the left of the plot. */
  gutter: number;
  /** What it draws is placed from the plot's top left corner. */
  render: (layout: ChartLayout) => ReactNode;
}

interface ChartProps {
  series: Series;
  kind: ChartKind;
  scale?: Scale;
}

/** Worked out rather than measured, which would hold the chart back by a frame. */
function useWidthInCard(): number {
  const { left, right } = useSafeAreaInsets();
  const column = Math.min(CONTENT_WIDTH, useWindowDimensions().width - left - right);
  return column - 2 * (space.lg + space.md);
}

/** A card as wide as the screen's content. It reads out the point touched, at first the latest. */
export function Chart({ series, kind, scale }: ChartProps): ReactNode {
  const format = useFormat();
  const room = useWidthInCard();
  const labelScale = useLabelScale();
  const [touchedKey, setTouchedKey] = useState<string>();
  const { caption, data, whole } = series;

  const layout = useMemo(() => {
    const values = data.map(({ value }) => value);
    const axis = scale?.axis ?? valueAxis(values, { whole, fromZero: kind === 'bar' });
    const digits = Math.max(...axis.ticks.map((tick) => describeTick(tick, axis, format).length));
    const gutter = scale?.gutter ?? digits * DIGIT_WIDTH * labelScale + space.sm;
    return layOut(data, { kind, axis, width: room - gutter, height: scale?.height ?? HEIGHT });
  }, [data, whole, kind, scale, room, labelScale, format]);

  const { points, width, height } = layout;
  const selected = points.find(({ datum }) => datum.key === touchedKey) ?? points.at(-1);
  if (!selected) return null;

  function touch({ nativeEvent: { locationX } }: GestureResponderEvent): void {
    setTouchedKey(maxBy(points, ({ x }) => -Math.abs(x - locationX))?.datum.key);
  }

  return (
    <Card>
      <Readout datum={selected.datum} reading={series.describe(selected.datum)} />
      <View
        accessible
        role="img"
        aria-label={summarise(series, kind, format)}
        style={[styles.plot, { width, height, marginBottom: space.xl * labelScale }]}
      >
        <Grid layout={layout} />
        <Cursor point={selected} layout={layout} />
        <Plot layout={layout} />
        <PlottedMarks layout={layout} />
        {scale ? scale.render(layout) : <ValueLabels layout={layout} gutter={room - width} />}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={touch}
          onResponderMove={touch}
        />
      </View>
      <Row wrap gap="md" style={styles.legend}>
        <Text variant="caption" tone="muted" style={styles.caption}>
          {factLine(caption, points.length < data.length && 'peaks only')}
        </Text>
        <MarkLegend data={points.map(({ datum }) => datum)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { alignSelf: 'flex-end', marginTop: space.md, userSelect: 'none' },
  legend: { rowGap: space.xs },
  caption: { flexGrow: 1 },
});
