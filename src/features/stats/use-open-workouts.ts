import type { Datum, Reading } from '../../domain/stats/series';
import { useSheets } from '../../ui/sheets/sheets';
import { useFormat, useToday } from '../app-state/hooks';
import { useAppNavigation } from '../navigation/routes';

/** Opens the workout behind a point, or offers those of a week. */
export function useOpenWorkouts(): (datum: Datum, reading: Reading) => void {
  const navigation = useAppNavigation();
  const sheets = useSheets();
  const format = useFormat();
  const today = useToday();
  return ({ workouts = [] }, { when }) => {
    const items = workouts.map(({ sessionId, day }) => ({
      label: format.longDay(day, today),
      onPress: () => navigation.navigate('SessionDetail', { sessionId }),
    }));
    if (items.length > 1) sheets.menu({ title: when, items });
    else items[0]?.onPress();
  };
}
