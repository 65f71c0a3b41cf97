import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Exercise } from '../../../domain/catalogue/types';
import type { LogEntry } from '../../../domain/history/types';
import { describeSet } from '../../../domain/sessions/describe-set';
import { isWarmUp } from '../../../domain/sessions/sets';
import { Badge } from '../../../ui/badge';
import { RowGroup } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { space } from '../../../ui/tokens';
import { useFormat, useToday } from '../../app-state/hooks';

const SHOWN_AT_FIRST = 2;

interface RecentSetsProps {
  exercise: Exercise;
  /** Newest first. */
  entries: readonly LogEntry[];
  onOpen: (sessionId: string) => void;
}

export function RecentSets({ exercise, entries, onOpen }: RecentSetsProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const [expanded, setExpanded] = useState(false);
  const toggle = {
    label: expanded ? 'Show fewer' : 'Show more',
    onPress: () => setExpanded(!expanded),
  };
  return (
    <Section title="Recent sets" action={entries.length > SHOWN_AT_FIRST ? toggle : undefined}>
      <RowGroup>
        {entries.slice(0, expanded ? undefined : SHOWN_AT_FIRST).map((entry) => (
          <ListRow
            key={entry.sessionId}
            title={entry.endedAt === null ? 'This workout' : format.recentDay(entry.day, today)}
            onPress={() => onOpen(entry.sessionId)}
          >
            <Row wrap gap="xs" style={styles.sets}>
              {entry.sets.map((set) => (
                <Badge
                  key={set.id}
                  label={`${isWarmUp(set) ? 'Warm-up ' : ''}${describeSet(set, exercise, format)}`}
                  {...(entry.records.some(({ setEntryId }) => setEntryId === set.id) && {
                    tone: 'record',
                    icon: Trophy,
                  })}
                />
              ))}
            </Row>
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ sets: { paddingTop: space.xs } });
