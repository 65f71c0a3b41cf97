import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';
import { yOf, type ChartLayout } from '../../../domain/stats/chart-layout';
import { useTheme } from '../../../ui/theme';

/** The library leaves this much above its highest value, for dots that sit on it. */
const HEADROOM = 10;
export const BAR = { rounding: 5, shortest: 2 };
const DOT_RADIUS = 3;
/** Nearer than this, dots would only thicken the line. */
const ROOM_FOR_DOTS = 8;

/** The library labels data by position, so the axes are ours and it gets lengths on the screen. */
const BARE = {
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: HEADROOM,
  endSpacing: 0,
};

const gapAfter = ({ points, width }: ChartLayout, index: number): number =>
  (points[index + 1]?.x ?? width) - (points[index]?.x ?? 0);

function Line({ layout }: { layout: ChartLayout }): ReactNode {
  const { colours, dark } = useTheme();
  // The library's own gradient has one id for all charts, and several can be in the stack.
  const gradientId = useId();
  const { points, width, height, smallestGap } = layout;
  const [start, end] = [points[0]?.x ?? 0, points.at(-1)?.x ?? 0];
  return (
    <LineChart
      {...BARE}
      // Heights count from just below the axis, so that the lowest dots are not cut in half.
      data={points.map(({ y }, index) => ({
        value: height + DOT_RADIUS - y,
        spacing: gapAfter(layout, index),
      }))}
      maxValue={height + DOT_RADIUS}
      width={width}
      height={height + DOT_RADIUS}
      initialSpacing={start}
      // The area beneath the line ends where this even spacing would put the last point.
      spacing={(end - start) / Math.max(1, points.length - 1)}
      color={colours.accentInk}
      thickness={2}
      strokeLinecap="round"
      areaChart
      areaGradientId={gradientId}
      areaGradientComponent={() => (
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colours.accent} stopOpacity={dark ? 0.22 : 0.4} />
          <Stop offset="1" stopColor={colours.accent} stopOpacity={0} />
        </LinearGradient>
      )}
      hideDataPoints={smallestGap < ROOM_FOR_DOTS}
      dataPointsColor={colours.accentInk}
      dataPointsRadius={DOT_RADIUS}
    />
  );
}

function Bars({ layout }: { layout: ChartLayout }): ReactNode {
  const { colours } = useTheme();
  const { points, axis, width, height, barWidth } = layout;
  const stepHeight = height / (axis.ticks.length - 1);
  // The library needs a section above zero, also where every bar hangs below it.
  const above = Math.max(1, Math.round(axis.max / axis.step));
  const corner = { top: yOf(above * axis.step, layout), left: (points[0]?.x ?? 0) - barWidth / 2 };
  return (
    <View style={[styles.bars, corner]}>
      <BarChart
        {...BARE}
        data={points.map(({ y }, index) => ({
          value: Math.round(yOf(0, layout) - y),
          spacing: gapAfter(layout, index) - barWidth,
        }))}
        noOfSections={above}
        noOfSectionsBelowXAxis={Math.round(-axis.min / axis.step)}
        stepValue={stepHeight}
        stepHeight={stepHeight}
        width={width}
        initialSpacing={0}
        barWidth={barWidth}
        minHeight={BAR.shortest}
        frontColor={colours.accentInk}
        barBorderTopLeftRadius={BAR.rounding}
        barBorderTopRightRadius={BAR.rounding}
        disablePress
      />
    </View>
  );
}

/** The line or the bars. Nothing else in the app knows the chart library. */
export const Plot = memo(function Plot({ layout }: { layout: ChartLayout }): ReactNode {
  return (
    <View style={styles.plot}>
      {layout.kind === 'line' ? <Line layout={layout} /> : <Bars layout={layout} />}
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: -HEADROOM, left: 0, right: 0 },
  // The cursor draws the chosen bar at full strength.
  bars: { opacity: 0.6 },
});
