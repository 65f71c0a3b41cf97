import type { ReactNode } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Exercise } from '../../domain/catalogue/types';
import { quantitiesOf, type TypedField } from '../../domain/routines/typed-targets';
import { flipSign, readQuantity, type Quantity } from '../../domain/units/quantities';
import { Row, Stack, useTextScale } from '../../ui/layout';
import { ErrorText } from '../../ui/notice';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { Input } from '../../ui/text-field';
import { useFormat } from '../app-state/hooks';
import { quantityRule } from '../fields/rules';
import type { RoutineValues } from './form-values';

const NAMES: Record<TypedField, string> = {
  targetSets: 'Sets',
  targetReps: 'Reps',
  targetRepsMax: 'Up to',
  targetHoldSec: 'Hold',
  targetWeightKg: 'Weight',
  restSec: 'Rest',
};

const COUNTED: TypedField[] = ['targetSets', 'targetReps', 'targetRepsMax'];
const TIMED: TypedField[] = ['targetSets', 'targetHoldSec'];

/** An item's numbers in one line, with their errors beneath it. */
export function TargetFields({
  index,
  exercise,
}: {
  index: number;
  exercise: Exercise;
}): ReactNode {
  const quantities = quantitiesOf(exercise, useFormat());
  const { errors } = useFormState<RoutineValues>({ name: `items.${index}.typed` });
  const fields = (exercise.type === 'hold' ? TIMED : COUNTED).concat('targetWeightKg', 'restSec');
  return (
    <>
      <Row gap="xs" wrap style={styles.line}>
        {fields.map((field) => (
          <TargetField key={field} index={index} field={field} quantity={quantities[field]} />
        ))}
      </Row>
      {fields.map((field) => {
        const message = errors.items?.[index]?.typed?.[field]?.message;
        return !!message && <ErrorText key={field}>{`${NAMES[field]}: ${message}`}</ErrorText>;
      })}
      {exercise.usesBodyWeight && <WeightSign index={index} quantity={quantities.targetWeightKg} />}
    </>
  );
}

interface FieldProps {
  index: number;
  quantity: Quantity;
}

function TargetField({ index, field, quantity }: FieldProps & { field: TypedField }): ReactNode {
  const format = useFormat();
  const fontScale = useTextScale();
  const inRange = quantityRule(quantity, format, field === 'targetSets' || field === 'restSec');

  function aboveReps(text: string, { items }: RoutineValues): string | undefined {
    const top = readQuantity(text, quantity, format).value;
    if (field !== 'targetRepsMax' || top === null) return undefined;
    const bottom = readQuantity(items[index]?.typed.targetReps ?? '', quantity, format).value;
    if (bottom === null) return 'Enter the reps that the range starts from, or leave this empty.';
    return top < bottom ? `Enter ${bottom} or more, or leave this empty.` : undefined;
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<RoutineValues, `items.${number}.typed.${TypedField}`>({
    name: `items.${index}.typed.${field}`,
    rules: {
      validate: (text, values) => inRange(text) ?? aboveReps(text, values),
      deps: field === 'targetReps' ? `items.${index}.typed.targetRepsMax` : undefined,
    },
  });
  const label = COUNTED.includes(field) ? NAMES[field] : `${NAMES[field]} (${quantity.unit})`;
  const flexBasis =
    (field === 'targetWeightKg' ? 66 : COUNTED.includes(field) ? 44 : 48) * fontScale;
  return (
    <Stack gap="xs" style={[styles.field, { flexBasis }]}>
      <Text variant="caption" tone="muted" centred aria-hidden>
        {label}
      </Text>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={fieldState.error?.message}
        invalid={fieldState.invalid}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholder="–"
        inputMode={quantity.whole ? 'numeric' : 'decimal'}
        returnKeyType="done"
        selectTextOnFocus
        style={styles.input}
      />
    </Stack>
  );
}

/** Stands in for the minus key that the iPhone's number pad lacks, once there is a weight. */
function WeightSign({ index, quantity }: FieldProps): ReactNode {
  const name = `items.${index}.typed.targetWeightKg` as const;
  const { control, setValue } = useFormContext<RoutineValues>();
  const text = useWatch({ control, name });
  const eitherWay = { ...quantity, min: -quantity.max };
  const sign = Math.sign(readQuantity(text ?? '', eitherWay, useFormat()).value ?? 0);
  if (sign === 0) return null;
  return (
    <Segmented
      label="The weight is"
      options={[
        { value: 1, label: 'Added weight' },
        { value: -1, label: 'Assistance' },
      ]}
      value={sign}
      onChange={(chosen) =>
        chosen !== sign &&
        setValue(name, flipSign(text), { shouldDirty: true, shouldValidate: true })
      }
    />
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
  field: { flexGrow: 1 },
  input: {
    flex: 0,
    flexBasis: 'auto',
    minHeight: 44,
    paddingHorizontal: 0,
    paddingVertical: 6,
    textAlign: 'center',
    fontWeight: '600',
  },
});
