import type { ReactNode } from 'react';
import { unique } from '../../domain/collections';
import { formatDuration } from '../../domain/format/durations';
import { durationSec, setProgress } from '../../domain/sessions/totals';
import type { FinishedSession } from '../../domain/sessions/types';
import { countOf, factLine } from '../../domain/words';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useCatalogue, useFormat, useToday } from '../app-state/hooks';

interface SessionRowProps {
  session: FinishedSession;
  listsExercises?: boolean;
  onPress: () => unknown;
  action?: ReactNode;
}

export function SessionRow({ session, listsExercises, ...row }: SessionRowProps): ReactNode {
  const catalogue = useCatalogue();
  const day = useFormat().recentDay(session.day, useToday());
  const seconds = durationSec(session);
  const sets = countOf(setProgress(session).done, 'set');
  return (
    <ListRow
      {...row}
      title={session.title}
      detail={factLine(day, seconds > 0 && formatDuration(seconds), sets)}
    >
      {listsExercises && (
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {unique(
            session.blocks.map((block) => catalogue.movement(block.variationId).exercise.name),
          ).join(', ')}
        </Text>
      )}
    </ListRow>
  );
}
