import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { movementName } from '../../domain/catalogue/movement-name';
import { describeRecord, METRIC_NAMES } from '../../domain/records/describe-record';
import type { PersonalRecord } from '../../domain/records/types';
import { factLine } from '../../domain/words';
import { RowGroup } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Stack, useIsCramped } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useCatalogue, useFormat, useToday } from '../app-state/hooks';

interface RecordRowsProps {
  records: readonly PersonalRecord[];
  /** Given where the records come from several workouts. Each row then shows its day. */
  onOpen?: (record: PersonalRecord) => void;
}

export function RecordRows({ records, onOpen }: RecordRowsProps): ReactNode {
  const catalogue = useCatalogue();
  const format = useFormat();
  const today = useToday();
  const cramped = useIsCramped();
  return (
    <RowGroup>
      {records.map((record) => {
        const movement = catalogue.movement(record.variationId);
        const { name, value, load, was } = describeRecord(record, movement, format);
        const result = (
          <Stack style={!cramped && styles.result}>
            <Text variant="figure" tone="record">
              {value}
            </Text>
            <Text variant="caption" tone="muted">
              {load ?? name}
            </Text>
          </Stack>
        );
        return (
          <ListRow
            key={`${record.metric} ${record.variationId}`}
            title={movementName(movement)}
            detail={factLine(
              onOpen && format.recentDay(record.day, today),
              load && name !== METRIC_NAMES[record.metric] && name,
              was,
            )}
            leading={<Icon shape={Trophy} tone="record" />}
            trailing={!cramped && result}
            onPress={onOpen && (() => onOpen(record))}
          >
            {cramped && result}
          </ListRow>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ result: { alignItems: 'flex-end' } });
