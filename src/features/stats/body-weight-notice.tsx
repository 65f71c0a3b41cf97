import type { ReactNode } from 'react';
import { fillMissingBodyWeights } from '../../actions/body-weight';
import { observeLatestBodyWeight } from '../../data/body-weights';
import { countOf } from '../../domain/words';
import { Notice } from '../../ui/notice';
import { useQuery } from '../app-state/use-query';
import { useRun } from '../app-state/use-run';
import { useWeighIn } from './use-weigh-in';

const EFFECTS = {
  e1rm: 'Without it, a bodyweight exercise has no estimated one-rep max.',
  volume: 'Without it, the volume of a bodyweight exercise counts added weight only.',
};

interface BodyWeightNoticeProps {
  /** How many workouts lack a body weight. */
  workouts: number;
  affects: keyof typeof EFFECTS;
}

export function BodyWeightNotice({ workouts, affects }: BodyWeightNoticeProps): ReactNode {
  const run = useRun();
  const { add } = useWeighIn([]);
  const latest = useQuery(observeLatestBodyWeight).data;
  return (
    <Notice
      message={`${countOf(workouts, 'workout has', 'workouts have')} no body weight. ${EFFECTS[affects]}`}
      action={
        latest
          ? { label: 'Fill in from the weight log', onPress: () => run(fillMissingBodyWeights) }
          : { label: 'Add body weight', onPress: add }
      }
    />
  );
}
