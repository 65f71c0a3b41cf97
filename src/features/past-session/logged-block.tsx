import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { movementName } from '../../domain/catalogue/movement-name';
import { describeRecord } from '../../domain/records/describe-record';
import type { PersonalRecord } from '../../domain/records/types';
import { describeSet, SET_KIND_NAMES, setMark } from '../../domain/sessions/describe-set';
import type { Block } from '../../domain/sessions/types';
import { Badge } from '../../ui/badge';
import { RowGroup } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useCatalogue, useFormat } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { useAppNavigation } from '../navigation/routes';
import { SetExtras } from '../session-editor/set-extras';

interface LoggedBlockProps {
  block: Block;
  records: readonly PersonalRecord[];
}

export function LoggedBlock({
  block: { variationId, note, sets },
  records,
}: LoggedBlockProps): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const movement = useCatalogue().movement(variationId);
  const { exercise } = movement;
  return (
    <View role="group" aria-label={movementName(movement)}>
      <RowGroup>
        <ListRow
          title={movementName(movement)}
          detail={note}
          leading={<MovementThumbnail movement={movement} />}
          onPress={() =>
            navigation.navigate('ExerciseDetail', { exerciseId: exercise.id, variationId })
          }
        />
        <Stack gap="sm" style={styles.sets}>
          {sets.map((set, index) => (
            <Row key={set.id} accessible style={styles.set}>
              <Text tone="muted" centred style={styles.mark}>
                {setMark(sets, index)}
              </Text>
              <Row wrap grow style={styles.facts}>
                <Text tone={set.done ? 'text' : 'muted'}>
                  {describeSet(set, exercise, format) || 'Empty'}
                </Text>
                {!set.done && <Badge label="Not done" />}
                {set.kind !== 'work' && <Badge label={SET_KIND_NAMES[set.kind]} />}
                <SetExtras set={set} />
                {records
                  .filter((record) => record.setEntryId === set.id)
                  .map((record) => describeRecord(record, movement, format))
                  .map(({ name, was }) => (
                    <Badge key={name} tone="record" icon={Trophy} label={`${name}, ${was}`} />
                  ))}
              </Row>
            </Row>
          ))}
        </Stack>
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  sets: { padding: space.md },
  set: { alignItems: 'flex-start' },
  mark: { minWidth: space.xl, flexShrink: 0 },
  facts: { rowGap: space.xs },
});
