import type { ReactNode } from 'react';
import { EXERCISE_TYPE_LABELS } from '../../domain/catalogue/labels';
import { movementName } from '../../domain/catalogue/movement-name';
import { isUnspecified } from '../../domain/import/match/unspecified';
import type { Update } from '../../domain/import/repeat/updates';
import type { SettledName } from '../../domain/import/settle';
import type { SkippedRow, WeightMeaning } from '../../domain/import/types';
import { allSets } from '../../domain/sessions/sets';
import type { FinishedSession } from '../../domain/sessions/types';
import { factLine } from '../../domain/words';
import { Badge } from '../../ui/badge';
import { RowGroup } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useFormat } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';

export type PreviewItem = SettledName | FinishedSession | Update | SkippedRow;

const WEIGHT_BADGES: Record<WeightMeaning, string | null> = {
  added: null,
  assistance: 'Assisted',
  total: 'Body weight taken off',
};

interface PreviewRowProps {
  item: PreviewItem;
  onChange: (name: SettledName) => unknown;
}

export function PreviewRow({ item, onChange }: PreviewRowProps): ReactNode {
  return (
    <RowGroup>
      {'movement' in item && <NameRow matched={item} onPress={() => onChange(item)} />}
      {'blocks' in item && <WorkoutRow session={item} added={0} removed={0} />}
      {'session' in item && <WorkoutRow {...item} />}
      {'reason' in item && (
        <ListRow title={factLine(`Line ${item.line}`, item.name)} detail={item.reason} />
      )}
    </RowGroup>
  );
}

function WorkoutRow({ session, added, removed }: Omit<Update, 'importKey'>): ReactNode {
  const format = useFormat();
  return (
    <ListRow
      title={session.title}
      detail={factLine(
        format.day(session.day),
        format.count(session.blocks.length, 'exercise'),
        format.count(allSets(session).length, 'set'),
      )}
    >
      {added + removed > 0 && (
        <Row wrap gap="xs">
          {added > 0 && <Badge label={`${format.count(added, 'set')} added`} tone="accentInk" />}
          {removed > 0 && <Badge label={`${format.count(removed, 'set')} removed`} />}
        </Row>
      )}
    </ListRow>
  );
}

function NameRow({
  matched,
  onPress,
}: {
  matched: SettledName;
  onPress: () => unknown;
}): ReactNode {
  const { name, sets, target, movement, weights } = matched;
  const format = useFormat();
  const isNew = 'type' in target;
  const weightBadge = WEIGHT_BADGES[weights];
  return (
    <ListRow
      title={name.text}
      detail={
        isNew
          ? factLine(EXERCISE_TYPE_LABELS[target.type], target.usesBodyWeight && 'moves your body')
          : `As ${movementName(movement)}`
      }
      leading={<MovementThumbnail movement={movement} />}
      onPress={onPress}
    >
      <Row wrap gap="xs">
        <Badge label={format.count(sets.length, 'set')} />
        {isNew && <Badge label="New exercise" tone="accentInk" />}
        {isUnspecified(movement.variation) && <Badge label="Which step?" tone="accentInk" />}
        {weightBadge && <Badge label={weightBadge} />}
      </Row>
    </ListRow>
  );
}
