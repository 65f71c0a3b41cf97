import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import GitFork from 'lucide-react-native/icons/git-fork';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, type ReactNode } from 'react';
import { FIRST_MONTHS, observeMonths } from '../../data/history/months';
import { observeListedRoutines } from '../../data/routines';
import { observeStandings } from '../../data/skills';
import { Icon } from '../../ui/icon';
import { Row, useIsCramped } from '../../ui/layout';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useRuntime } from '../app-state/hooks';
import { readAhead } from '../app-state/read-ahead';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { useAppNavigation } from '../navigation/routes';

const DESTINATIONS = [
  { name: 'Skills', icon: GitFork },
  { name: 'Routines', icon: ListChecks },
  { name: 'History', icon: CalendarDays },
  { name: 'Stats', icon: ChartLine },
  { name: 'Exercises', icon: Dumbbell },
] as const;

export const Destinations = memo(function Destinations(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const cramped = useIsCramped();
  const { store } = useRuntime();
  const open = useOnceAtATime(async (name: (typeof DESTINATIONS)[number]['name']) => {
    if (name === 'Skills') await readAhead(store, observeStandings);
    if (name === 'Routines') await readAhead(store, observeListedRoutines);
    if (name === 'History') await readAhead(store, observeMonths, FIRST_MONTHS);
    navigation.navigate(name);
  });
  return (
    <Row wrap role="navigation" style={styles.tiles}>
      {DESTINATIONS.map(({ name, icon }) => (
        <Touchable
          key={name}
          style={[styles.tile, cramped && styles.wide]}
          onPress={() => open(name)}
        >
          <Icon shape={icon} tone="accentInk" />
          <Text variant="caption">{name}</Text>
        </Touchable>
      ))}
    </Row>
  );
});

const useStyles = themedStyles((colours) => ({
  tiles: { gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 10,
    borderRadius: radius.button,
    backgroundColor: colours.card,
  },
  wide: { flexBasis: 'auto', minWidth: '30%', paddingHorizontal: space.sm },
}));
