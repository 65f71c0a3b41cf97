import type { ReactNode } from 'react';
import { standingBest } from '../../domain/history/unsaved';
import { describeAmount, describeSet } from '../../domain/sessions/describe-set';
import { describePlace, nextSet } from '../../domain/sessions/next-set';
import { mainMeasure } from '../../domain/sessions/sets';
import type { ActiveSession } from '../../domain/sessions/types';
import { factLine } from '../../domain/words';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useCatalogue, useFormat } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { useHistoriesBefore } from './use-histories-before';

export function UpNext({ session }: { session: ActiveSession }): ReactNode {
  const catalogue = useCatalogue();
  const format = useFormat();
  const histories = useHistoriesBefore(session).data;
  const next = nextSet(session);

  function renderNext(): ReactNode {
    if (!next)
      return <ListRow title="Every set is done" detail="Add a set or finish your workout." />;
    const movement = catalogue.movement(next.block.variationId);
    const best = histories && standingBest(next, session, histories, movement);
    const record =
      best && `${describeAmount(best.value + 1, mainMeasure(movement.exercise))} would be a record`;
    return (
      <ListRow
        title={describePlace(next, catalogue)}
        detail={factLine(describeSet(next.set, movement.exercise, format), record)}
        leading={<MovementThumbnail movement={movement} size={56} />}
      />
    );
  }

  return (
    <Section title="Up next">
      <RowGroup>{renderNext()}</RowGroup>
    </Section>
  );
}
