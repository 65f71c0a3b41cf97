import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { observeListedRoutines } from '../../data/routines';
import { dueRoutine } from '../../domain/routines/due';
import { RowGroup } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/section';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { useStartWorkout } from '../session/use-start-workout';
import { RoutineIdeas } from './routine-ideas';
import { RoutineRow } from './routine-row';

/** Start Workout's "From routine" section. */
export function RoutineChoices(): ReactNode {
  const start = useStartWorkout();
  const query = useQuery(observeListedRoutines);
  const due = dueRoutine(query.data ?? []);
  return (
    <Section title="From routine">
      <Loaded query={query}>
        {(routines) => (
          <>
            {routines.length > 0 && (
              <RowGroup>
                {routines.map(({ routine, lastDone }) => (
                  <RoutineRow
                    key={routine.id}
                    routine={routine}
                    lastDone={lastDone}
                    due={routine === due}
                    trailing={
                      <Icon shape={Play} tone={routine === due ? 'accentInk' : 'muted'} size={18} />
                    }
                    onPress={() => start({ from: 'routine', routineId: routine.id })}
                  />
                ))}
              </RowGroup>
            )}
            <RoutineIdeas />
          </>
        )}
      </Loaded>
    </Section>
  );
}
