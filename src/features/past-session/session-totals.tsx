import type { ReactNode } from 'react';
import { formatDuration, formatHoldTime } from '../../domain/format/durations';
import { durationSec, totalsOf } from '../../domain/sessions/totals';
import type { FinishedSession } from '../../domain/sessions/types';
import { describeVolume } from '../../domain/stats/series';
import { TotalsGrid } from '../../ui/totals-grid';
import { useCatalogue, useFormat } from '../app-state/hooks';

export function SessionTotals({ session }: { session: FinishedSession }): ReactNode {
  const format = useFormat();
  const { sets, reps, holdSec, volume } = totalsOf(session, useCatalogue(), format.unit);
  return (
    <TotalsGrid
      totals={[
        { label: 'Duration', value: formatDuration(durationSec(session)) },
        { label: 'Total sets', value: format.number(sets) },
        { label: 'Volume', value: describeVolume(volume, format) },
        { label: 'Reps', value: format.number(reps) },
        { label: 'Hold time', value: formatHoldTime(holdSec) },
      ]}
    />
  );
}
