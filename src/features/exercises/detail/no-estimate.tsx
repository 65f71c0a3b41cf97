import type { ReactNode } from 'react';
import { observeLatestBodyWeight } from '../../../data/body-weights';
import type { VariationRecords } from '../../../domain/catalogue/variation-records';
import { bodyWeightQuantity } from '../../../domain/units/quantities';
import { Notice } from '../../../ui/notice';
import { useFormat, useToday } from '../../app-state/hooks';
import { useQuery } from '../../app-state/use-query';
import { useNumberPrompt } from '../../fields/use-number-prompt';
import { useLogBodyWeight } from '../../settings/use-log-body-weight';

/** Says why there is no estimated one-rep max, and asks for a body weight where that is why. */
export function NoEstimate({
  reason,
}: {
  reason: NonNullable<VariationRecords['noEstimate']>;
}): ReactNode {
  const { unit } = useFormat();
  const day = useToday();
  const latest = useQuery(observeLatestBodyWeight);
  const askNumber = useNumberPrompt();
  const logBodyWeight = useLogBodyWeight();

  async function ask(): Promise<void> {
    const weightKg = await askNumber({
      title: 'Your body weight',
      label: `Body weight (${unit})`,
      quantity: bodyWeightQuantity(unit),
      value: latest.data?.weightKg ?? null,
    });
    if (weightKg !== null) await logBodyWeight({ day, weightKg });
  }

  return reason === 'no-body-weight' ? (
    <Notice
      message="There is no estimated one-rep max, because this exercise moves your body and its workouts have no body weight."
      action={{ label: 'Add body weight', onPress: ask }}
    />
  ) : (
    <Notice message="An estimated one-rep max needs a set of 1 to 12 reps under load." />
  );
}
