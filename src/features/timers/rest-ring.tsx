import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatClock } from '../../domain/format/durations';
import { clamp } from '../../domain/limits';
import type { Rest } from '../../domain/sessions/types';
import { secondsLeft } from '../../domain/timers/rest';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { useNow } from '../app-state/use-now';

/** A circle in a box of 100, drawn clockwise from the top. */
const RING = 'M50 3a47 47 0 0 1 0 94a47 47 0 0 1 0-94';
const RING_LENGTH = 2 * Math.PI * 47;

export function RestRing({ rest }: { rest: Rest }): ReactNode {
  const { colours } = useTheme();
  const { height } = useWindowDimensions();
  const size = clamp(height * 0.32, { min: 160, max: 270 });
  const left = secondsLeft(rest, useNow(rest.endsAt));
  const share = Math.min(1, left / rest.durationSec);
  return (
    <View
      role="timer"
      accessible
      style={[styles.ring, { width: size, height: size, marginVertical: Math.max(0, size - 240) }]}
    >
      <Svg
        aria-hidden
        viewBox="0 0 100 100"
        fill="none"
        strokeWidth={5}
        strokeLinecap="round"
        style={StyleSheet.absoluteFill}
      >
        <Path d={RING} stroke={colours.field} />
        <Path
          d={RING}
          stroke={colours.accentInk}
          strokeDasharray={[share * RING_LENGTH, RING_LENGTH]}
        />
      </Svg>
      <Text
        variant="display"
        allowFontScaling={false}
        style={{ fontSize: size * 0.27, lineHeight: size * 0.32 }}
      >
        {formatClock(left)}
      </Text>
      <Text tone="muted" maxFontSizeMultiplier={1.3}>
        of {formatClock(rest.durationSec)} rest
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
