import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { SkillStep } from '../../../domain/catalogue/types';
import { MAX_NOTES_LENGTH } from '../../../domain/limits';
import { BODY_WEIGHT_PERCENT, criterionQuantity } from '../../../domain/skills/edit-step';
import { readQuantity, SETS, writeQuantity } from '../../../domain/units/quantities';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { useFormat } from '../../app-state/hooks';
import { FormField, NumberFormField } from '../../fields/form-fields';

interface StepFormProps {
  step: SkillStep;
  onDone: (step: SkillStep) => void;
}

export function StepForm({ step, onDone }: StepFormProps): ReactNode {
  const format = useFormat();
  const amount = criterionQuantity(step);
  const { control, handleSubmit } = useForm({
    defaultValues: {
      sets: writeQuantity(step.criterionSets, SETS, format),
      value: writeQuantity(step.criterionValue, amount, format),
      share: writeQuantity(step.bodyWeightShare, BODY_WEIGHT_PERCENT, format),
      note: step.note,
    },
  });

  const done = handleSubmit(({ sets, value, share, note }) =>
    onDone({
      ...step,
      criterionSets: readQuantity(sets, SETS, format).value ?? step.criterionSets,
      criterionValue: readQuantity(value, amount, format).value ?? step.criterionValue,
      // A share of 0 would still ask for a body weight.
      bodyWeightShare: readQuantity(share, BODY_WEIGHT_PERCENT, format).value || null,
      note: note.trim(),
    }),
  );

  return (
    <>
      <Row wrap>
        <NumberFormField control={control} name="sets" label="Sets" quantity={SETS} required grow />
        <NumberFormField
          control={control}
          name="value"
          label={step.criterionType === 'hold' ? 'Hold (s)' : 'Reps'}
          quantity={amount}
          required
          grow
        />
      </Row>
      <NumberFormField
        control={control}
        name="share"
        label="Added weight (% of body weight)"
        placeholder="None"
        quantity={BODY_WEIGHT_PERCENT}
      />
      <FormField
        control={control}
        name="note"
        label="Form note"
        placeholder="The form that counts"
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
      <Button label="Done" kind="primary" onPress={done} />
    </>
  );
}
