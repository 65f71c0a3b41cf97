import { useCallback, useSyncExternalStore } from 'react';
import type { ActiveSession } from '../../domain/sessions/types';
import { useRuntime } from '../app-state/hooks';
import { useAppNavigation } from '../navigation/routes';

/** Home lies beneath the workout, so it catches up when it is shown instead of at every tick. */
export function useActiveSession(): ActiveSession | null {
  const { state } = useRuntime();
  const navigation = useAppNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        state.subscribe(({ isStartingWorkout }) => {
          if (navigation.isFocused() && !isStartingWorkout) onChange();
        }),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [state, navigation],
  );
  return useSyncExternalStore(subscribe, () => state.getState().activeSession);
}
