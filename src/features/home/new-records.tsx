import { useState, type ReactNode } from 'react';
import { bestRecords } from '../../domain/records/headline';
import type { PersonalRecord } from '../../domain/records/types';
import { Section } from '../../ui/section';
import { RecordRows } from '../records/record-rows';
import { useOpenWorkout } from '../session/use-open-workout';

const SHOWN_AT_FIRST = 3;

export function NewRecords({ records }: { records: readonly PersonalRecord[] }): ReactNode {
  const openWorkout = useOpenWorkout();
  const [showsAll, setShowsAll] = useState(false);
  const best = bestRecords(records);
  if (best.length === 0) return null;

  const toggle = {
    label: showsAll ? 'Show fewer' : `Show all ${best.length}`,
    onPress: () => setShowsAll(!showsAll),
  };
  return (
    <Section title="New records" action={best.length > SHOWN_AT_FIRST ? toggle : undefined}>
      <RecordRows
        records={showsAll ? best : best.slice(0, SHOWN_AT_FIRST)}
        onOpen={({ sessionId }) => openWorkout(sessionId)}
      />
    </Section>
  );
}
