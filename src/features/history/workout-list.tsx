import { useMemo, type ReactElement, type ReactNode } from 'react';
import { monthOf } from '../../domain/time/day';
import type { Day } from '../../domain/time/types';
import { Section } from '../../ui/section';
import { TextList } from '../../ui/text-list';
import { useFormat } from '../app-state/hooks';
import { WorkoutRow, type ListedWorkout } from './workout-row';

const ROWS_IN_SIGHT = 8;

interface WorkoutListProps {
  /** Newest first. */
  workouts: readonly ListedWorkout[];
  header?: ReactElement;
  empty: ReactElement;
  onEndReached?: () => void;
}

/** A day stands for the heading of its month. */
function withHeadings(workouts: readonly ListedWorkout[]): (ListedWorkout | Day)[] {
  return workouts.flatMap((workout, index) => {
    const opensMonth = monthOf(workout.day) !== monthOf(workouts[index - 1]?.day ?? '');
    return opensMonth ? [workout.day, workout] : workout;
  });
}

export function WorkoutList({ workouts, header, empty, ...list }: WorkoutListProps): ReactNode {
  const format = useFormat();
  const rows = useMemo(() => withHeadings(workouts), [workouts]);
  return (
    <TextList
      {...list}
      data={rows}
      initialNumToRender={ROWS_IN_SIGHT}
      keyExtractor={(row) => (typeof row === 'string' ? monthOf(row) : row.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Section title={format.month(item)} />
        ) : (
          <WorkoutRow workout={item} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
