import { useRuntime } from '../app-state/hooks';
import { useAppNavigation } from '../navigation/routes';

/** Opens the workout that a record comes from, which may be the one under way. */
export function useOpenWorkout(): (sessionId: string) => void {
  const navigation = useAppNavigation();
  const { state } = useRuntime();
  return (sessionId) =>
    sessionId === state.getState().activeSession?.id
      ? navigation.navigate('ActiveSession', undefined, { pop: true })
      : navigation.navigate('SessionDetail', { sessionId });
}
