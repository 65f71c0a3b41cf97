import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { observeLiveHistories } from '../../../data/variation-records';
import { EXERCISE_TYPE_LABELS } from '../../../domain/catalogue/labels';
import { MEASURE_IS_FIXED, switchesMeasure } from '../../../domain/catalogue/refit';
import type { Exercise, ExerciseType } from '../../../domain/catalogue/types';
import { RowGroup } from '../../../ui/card';
import { optionsOf } from '../../../ui/choices';
import { Labelled } from '../../../ui/labelled';
import { Notice } from '../../../ui/notice';
import { Segmented } from '../../../ui/segmented';
import { SwitchRow } from '../../../ui/switch-row';
import { useCatalogue } from '../../app-state/hooks';
import { useQuery } from '../../app-state/use-query';
import type { ExerciseValues } from './exercise-values';

const TYPES = optionsOf(EXERCISE_TYPE_LABELS);

interface KindFieldsProps {
  control: Control<ExerciseValues>;
  /** The exercise as it is stored, unless it is new. */
  saved: Exercise | undefined;
}

/** The two choices that decide how sets are logged, and what changing them would do. */
export function KindFields({ control, saved }: KindFieldsProps): ReactNode {
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { value: movesBody, onChange: setMovesBody } = useController({
    control,
    name: 'usesBodyWeight',
  }).field;
  const variationIds = useCatalogue()
    .variationsOf(saved?.id ?? '')
    .map(({ id }) => id);
  const isLogged = !!useQuery(observeLiveHistories, variationIds).data?.size;
  const [refused, setRefused] = useState(false);
  const [followsType, setFollowsType] = useState(!saved);

  function chooseType(chosen: ExerciseType): void {
    const fixed = !!saved && isLogged && switchesMeasure(saved, { type: chosen });
    setRefused(fixed);
    if (fixed) return;
    setType(chosen);
    if (followsType) setMovesBody(chosen !== 'weighted');
  }

  return (
    <>
      <Labelled
        label="Type"
        error={refused ? MEASURE_IS_FIXED : undefined}
        hint={
          saved &&
          switchesMeasure(saved, { type }) &&
          `Its targets in routines and skills keep their numbers, as ${type === 'hold' ? 'seconds' : 'reps'}.`
        }
      >
        <Segmented label="Type" options={TYPES} value={type} onChange={chooseType} />
      </Labelled>
      <RowGroup>
        <SwitchRow
          title="Moves your body"
          detail="Your body weight counts towards the load, as in a pull-up but not a bench press."
          value={movesBody}
          onChange={(value) => {
            setFollowsType(false);
            setMovesBody(value);
          }}
        />
      </RowGroup>
      {saved && saved.usesBodyWeight !== movesBody && (
        <Notice
          message={`Its volume and estimated one-rep max will be worked out again${movesBody ? '' : ', and any assistance planned for it cleared'}.`}
        />
      )}
    </>
  );
}
