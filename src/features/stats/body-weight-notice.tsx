import type { ReactNode } from 'react';
import { fillMissingBodyWeights } from '../../actions/body-weight';
import { observeLatestBodyWeight } from '../../data/body-weights';
import { Notice } from '../../ui/notice';
import { useFormat } from '../app-state/hooks';
import { useQuery } from '../app-state/use-query';
import { useRun } from '../app-state/use-run';
import { useWeighIn } from './use-weigh-in';

const EFFECTS = {
  e1rm: 'Without it, a bodyweight exercise has no estimated one-rep max.',
  volume: 'Without it, the volume of a bodyweight exercise counts added weight only.',
};

interface BodyWeightNoticeProps {
  /** How many workouts lack a body weight, where that is known. */
  workouts?: number;
  affects: keyof typeof EFFECTS;
}

export function BodyWeightNotice({ workouts, affects }: BodyWeightNoticeProps): ReactNode {
  const format = useFormat();
  const run = useRun();
  const { add } = useWeighIn([]);
  const latest = useQuery(observeLatestBodyWeight).data;
  const subject = workouts
    ? format.count(workouts, 'workout has', 'workouts have')
    : 'These workouts have';
  return (
    <Notice
      message={`${subject} no body weight. ${EFFECTS[affects]}`}
      action={
        latest
          ? { label: 'Fill in from the weight log', onPress: () => run(fillMissingBodyWeights) }
          : { label: 'Add body weight', onPress: add }
      }
    />
  );
}
