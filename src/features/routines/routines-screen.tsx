import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { observeListedRoutines } from '../../data/routines';
import { dueRoutine } from '../../domain/routines/due';
import { CreateButton } from '../../ui/header-buttons';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { EmptyState } from '../../ui/states';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { useAppNavigation } from '../navigation/routes';
import { useStartWorkout } from '../session/use-start-workout';
import { RoutineCard } from './routine-card';
import { RoutineIdeas } from './routine-ideas';

export function RoutinesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const start = useStartWorkout();
  const query = useQuery(observeListedRoutines);
  const due = dueRoutine(query.data ?? []);
  return (
    <Screen
      title="Routines"
      actions={
        <CreateButton
          first={query.data?.length === 0}
          onPress={() => navigation.navigate('RoutineEditor', {})}
        />
      }
    >
      <Scroll>
        <Loaded query={query}>
          {(routines) => (
            <>
              {routines.length === 0 && (
                <EmptyState
                  icon={ListChecks}
                  title="No routines yet"
                  message="A routine is a workout that starts in one tap. Create your own, or begin below."
                />
              )}
              {routines.map((listed) => (
                <RoutineCard
                  key={listed.routine.id}
                  {...listed}
                  due={listed.routine === due}
                  onStart={() => start({ from: 'routine', routineId: listed.routine.id })}
                />
              ))}
              <RoutineIdeas />
            </>
          )}
        </Loaded>
      </Scroll>
    </Screen>
  );
}
