import Timer from 'lucide-react-native/icons/timer';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { adjustRest } from '../../actions/active-session';
import { formatClock } from '../../domain/format/durations';
import type { Rest } from '../../domain/sessions/types';
import { REST_ADJUSTMENT_SEC, secondsLeft } from '../../domain/timers/rest';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useAppState, useFormat, useRuntime } from '../app-state/hooks';
import { useNow } from '../app-state/use-now';
import { useRun } from '../app-state/use-run';
import { overlayOf } from './timer-view';

export function RestPill(): ReactNode {
  const rest = useAppState((state) => (overlayOf(state) ? null : state.rest));
  // The tick that starts a rest is painted first.
  const shown = useDeferredValue(rest);
  return rest && shown && <Pill rest={shown} />;
}

const Pill = memo(function Pill({ rest }: { rest: Rest }): ReactNode {
  const styles = useStyles();
  const { state } = useRuntime();
  const left = secondsLeft(rest, useNow(rest.endsAt));
  return (
    <View style={styles.shadow}>
      <View style={styles.pill}>
        <View
          style={[
            styles.remaining,
            { width: `${Math.min(100, (100 * left) / rest.durationSec)}%` },
          ]}
        />
        <Adjust bySec={-REST_ADJUSTMENT_SEC} />
        <Touchable
          // A name that changed each second would be read out each second.
          aria-label="Expand rest timer"
          style={[styles.part, styles.count]}
          onPress={() =>
            state.setState({ restView: { afterSetId: rest.afterSetId, minimised: false } })
          }
        >
          <Icon shape={Timer} tone="accentInk" size={18} />
          <Text variant="title">{formatClock(left)}</Text>
        </Touchable>
        <Adjust bySec={REST_ADJUSTMENT_SEC} />
      </View>
    </View>
  );
});

const Adjust = memo(function Adjust({ bySec }: { bySec: number }): ReactNode {
  const styles = useStyles();
  const run = useRun();
  return (
    <Touchable tapKind="step" style={styles.part} onPress={() => run(adjustRest, bySec)}>
      <Text variant="label">{`${useFormat().signed(bySec)} s`}</Text>
    </Touchable>
  );
});

const useStyles = themedStyles((colours) => ({
  shadow: { borderRadius: radius.round, boxShadow: colours.shadow },
  pill: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.raised,
  },
  remaining: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colours.accent,
    opacity: 0.25,
  },
  part: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.round,
  },
  count: { gap: space.sm },
}));
