import type { ReactNode } from 'react';
import { View } from 'react-native';
import { yOf, type ChartLayout, type PlacedDatum } from '../../../domain/stats/chart-layout';
import { themedStyles } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { BAR } from './plot';

const RING = 20;

/** Shows which point is read out. It stands apart from the plot, which a touch then leaves alone. */
export function Cursor({
  point: { x, y, datum },
  layout,
}: {
  point: PlacedDatum;
  layout: ChartLayout;
}): ReactNode {
  const styles = useStyles();
  const { kind, barWidth } = layout;
  const zero = yOf(0, layout);
  const height = Math.max(BAR.shortest, Math.abs(zero - y));
  const hangs = datum.value < 0;
  const bar = {
    left: x - barWidth / 2,
    top: hangs ? zero : zero - height,
    width: barWidth,
    height,
  };
  return kind === 'bar' ? (
    <View style={[styles.bar, bar, hangs && styles.hanging]} />
  ) : (
    <>
      <View style={[styles.line, { left: x }]} />
      <View style={[styles.ring, { left: x, top: y }]}>
        <View style={styles.dot} />
      </View>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: -4,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colours.outline,
  },
  ring: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: RING,
    height: RING,
    margin: -RING / 2,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colours.text,
    backgroundColor: colours.card,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colours.accentInk },
  bar: {
    position: 'absolute',
    borderTopLeftRadius: BAR.rounding,
    borderTopRightRadius: BAR.rounding,
    backgroundColor: colours.accentInk,
  },
  hanging: { transform: [{ rotate: '180deg' }] },
}));
