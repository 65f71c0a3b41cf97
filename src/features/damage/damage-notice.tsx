import type { ReactNode } from 'react';
import { acknowledgeDamage } from '../../actions/damage';
import { observeDamage } from '../../data/damage';
import { describeUnreadable, type Unreadable } from '../../domain/damage';
import { Notice } from '../../ui/notice';
import { useQuery } from '../app-state/use-query';
import { useRun } from '../app-state/use-run';

const REBUILT =
  'Rung found damage in its storage and repaired it. Your records and statistics have been worked out again from your workouts.';

function describeLoss(unreadable: readonly Unreadable[]): string {
  const [is, it] = unreadable.length === 1 ? ['is', 'it'] : ['are', 'them'];
  return (
    `${describeUnreadable(unreadable)} on this phone ${is} damaged and cannot be read, so Rung leaves ${it} out. ` +
    `Everything else is safe. An earlier backup may still hold ${it}, so keep any that you have.`
  );
}

/** Tells of a repair until the trainee has acknowledged it. Otherwise it draws nothing. */
export function DamageNotice(): ReactNode {
  const damage = useQuery(observeDamage).data;
  const run = useRun();
  if (!damage || damage.acknowledged) return null;
  const isLoss = damage.unreadable.length > 0;
  return (
    <Notice
      error={isLoss}
      message={isLoss ? describeLoss(damage.unreadable) : REBUILT}
      action={{ label: 'Dismiss', onPress: () => run(acknowledgeDamage) }}
    />
  );
}
