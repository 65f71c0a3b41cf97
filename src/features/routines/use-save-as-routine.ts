import { routineFromSession } from '../../domain/routines/from-session';
import type { Session } from '../../domain/sessions/types';
import { useCatalogue, useServices, useSettings } from '../app-state/hooks';
import { useAppNavigation } from '../navigation/routes';

/** Opens the workout in the Routine Editor, to be named and saved. */
export function useSaveAsRoutine(): (session: Session) => void {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const { defaultRestSec } = useSettings();
  const { clock, newId } = useServices();
  return (session) =>
    navigation.navigate('RoutineEditor', {
      draft: routineFromSession(session, clock.now(), { catalogue, defaultRestSec, newId }),
    });
}
