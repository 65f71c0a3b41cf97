import { useState, type ReactNode } from 'react';
import { bestRecords } from '../../domain/records/headline';
import type { PersonalRecord } from '../../domain/records/types';
import { Section } from '../../ui/section';
import { useRuntime } from '../app-state/hooks';
import { useAppNavigation } from '../navigation/routes';
import { RecordRows } from '../records/record-rows';

const SHOWN_AT_FIRST = 3;

export function NewRecords({ records }: { records: readonly PersonalRecord[] }): ReactNode {
  const navigation = useAppNavigation();
  const { state } = useRuntime();
  const [showsAll, setShowsAll] = useState(false);
  const best = bestRecords(records);
  if (best.length === 0) return null;

  function open({ sessionId }: PersonalRecord): void {
    if (sessionId === state.getState().activeSession?.id) navigation.navigate('ActiveSession');
    else navigation.navigate('SessionDetail', { sessionId });
  }

  const toggle = {
    label: showsAll ? 'Show fewer' : `Show all ${best.length}`,
    onPress: () => setShowsAll(!showsAll),
  };
  return (
    <Section title="New records" action={best.length > SHOWN_AT_FIRST ? toggle : undefined}>
      <RecordRows records={showsAll ? best : best.slice(0, SHOWN_AT_FIRST)} onOpen={open} />
    </Section>
  );
}
