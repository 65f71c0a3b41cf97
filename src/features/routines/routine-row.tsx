import type { ReactNode } from 'react';
import { describeLength } from '../../domain/routines/describe-routine';
import type { ListedRoutine } from '../../domain/routines/due';
import { factLine } from '../../domain/words';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useCatalogue, useFormat, useToday } from '../app-state/hooks';

interface RoutineRowProps extends ListedRoutine {
  due: boolean;
  onPress: () => unknown;
  trailing?: ReactNode;
  action?: ReactNode;
}

export function RoutineRow({ routine, lastDone, due, ...row }: RoutineRowProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const last = lastDone ? `Last done: ${format.recentDay(lastDone.day, today)}` : 'Not done yet';
  return (
    <ListRow {...row} title={routine.name} detail={describeLength(routine.items, useCatalogue())}>
      <Text variant="detail" tone={due ? 'accentInk' : 'muted'}>
        {factLine(due && 'Due', last)}
      </Text>
    </ListRow>
  );
}
