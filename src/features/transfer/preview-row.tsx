import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EXERCISE_TYPE_LABELS } from '../../domain/catalogue/labels';
import { movementName } from '../../domain/catalogue/movement-name';
import { sumBy } from '../../domain/collections';
import { titleOf } from '../../domain/import/build-session';
import { isUnspecified } from '../../domain/import/match/unspecified';
import type { DeletedWorkout } from '../../domain/import/repeat/sift';
import type { Update } from '../../domain/import/repeat/updates';
import type { SettledName } from '../../domain/import/settle';
import type { SkippedRow, WeightMeaning } from '../../domain/import/types';
import { allSets } from '../../domain/sessions/sets';
import type { FinishedSession } from '../../domain/sessions/types';
import { factLine } from '../../domain/words';
import { Badge } from '../../ui/badge';
import { RowGroup } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SwitchRow } from '../../ui/switch-row';
import { space } from '../../ui/tokens';
import { useFormat } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { NoteLines } from './note-lines';

export type PreviewItem = SettledName | FinishedSession | Update | DeletedWorkout | SkippedRow;

const WEIGHT_BADGES: Record<WeightMeaning, string | null> = {
  added: null,
  assistance: 'Assisted',
  total: 'Body weight taken off',
};

interface PreviewRowProps {
  item: PreviewItem;
  onChange: (name: SettledName) => unknown;
  onBringBack: (key: string, isBack: boolean) => unknown;
}

export function PreviewRow({ item, onChange, onBringBack }: PreviewRowProps): ReactNode {
  return (
    <RowGroup>
      {'movement' in item && <NameRow matched={item} onPress={() => onChange(item)} />}
      {'blocks' in item && <WorkoutRow session={item} />}
      {'session' in item && <UpdateRow {...item} />}
      {'isBack' in item && <DeletedRow {...item} onBringBack={onBringBack} />}
      {'reason' in item && (
        <ListRow title={factLine(`Line ${item.line}`, item.name)} detail={item.reason} />
      )}
    </RowGroup>
  );
}

function WorkoutRow({
  session,
  children,
}: {
  session: FinishedSession;
  children?: ReactNode;
}): ReactNode {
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
      {children}
    </ListRow>
  );
}

function UpdateRow({ session, added, removed, addedLines, removedLines }: Update): ReactNode {
  const format = useFormat();
  return (
    <WorkoutRow session={session}>
      <Stack gap="sm" style={styles.changes}>
        {added + removed > 0 && (
          <Row wrap gap="xs">
            {added > 0 && <Badge label={`${format.count(added, 'set')} added`} tone="accentInk" />}
            {removed > 0 && <Badge label={`${format.count(removed, 'set')} removed`} />}
          </Row>
        )}
        <NoteLines label="Added to its notes" lines={addedLines} />
        <NoteLines label="Removed from its notes" lines={removedLines} />
      </Stack>
    </WorkoutRow>
  );
}

function DeletedRow({
  workout,
  isBack,
  onBringBack,
}: DeletedWorkout & Pick<PreviewRowProps, 'onBringBack'>): ReactNode {
  const format = useFormat();
  const count = sumBy(workout.blocks, ({ sets }) => sets.length);
  return (
    <SwitchRow
      title={titleOf(workout)}
      detail={factLine(format.day(workout.day), format.count(count, 'set'))}
      value={isBack}
      onChange={(value) => onBringBack(workout.importKey, value)}
    />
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

const styles = StyleSheet.create({ changes: { marginTop: space.xs } });
