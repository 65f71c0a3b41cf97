import type { ReactNode } from 'react';
import { isUnspecified } from '../../domain/import/match/unspecified';
import type { ImportPlan } from '../../domain/import/plan';
import type { Day } from '../../domain/time/types';
import { Notice } from '../../ui/notice';
import { TotalsGrid } from '../../ui/totals-grid';
import { useFormat } from '../app-state/hooks';

/** What an import adds, changes and leaves out. */
export function PreviewSummary({ plan }: { plan: ImportPlan }): ReactNode {
  const { sessions, updates, deleted, names, alreadyThere } = plan;
  const format = useFormat();
  const days = [...sessions, ...updates.map(({ session }) => session)].map(({ day }) => day).sort();
  const dayOrNone = (day?: Day): string => (day ? format.day(day) : 'None');
  const workouts = (count: number): string => format.count(count, 'workout');
  const facts = [
    updates.length > 0 && `This updates ${workouts(updates.length)} in your log.`,
    alreadyThere > 0 && `Left out: ${workouts(alreadyThere)} already in your log.`,
    deleted.length > 0 &&
      `Left out unless you choose: ${format.count(deleted.length, 'deleted workout')}.`,
  ].filter(Boolean);
  return (
    <>
      {/* Nothing here comes or goes as a deleted workout is switched, so its row stays put. */}
      {days.length + deleted.length > 0 ? (
        <TotalsGrid
          totals={[
            { label: 'New workouts', value: format.number(sessions.length) },
            { label: 'New sets', value: format.number(plan.sets) },
            { label: 'First', value: dayOrNone(days[0]) },
            { label: 'Last', value: dayOrNone(days.at(-1)) },
          ]}
        />
      ) : (
        <Notice error message="Nothing new can be imported. The skipped rows say why." />
      )}
      {facts.length > 0 && <Notice message={facts.join('\n')} />}
      {names.some(({ movement }) => isUnspecified(movement.variation)) && (
        <Notice message="Sets marked “Which step?” count towards no skill unless you choose their step." />
      )}
    </>
  );
}
