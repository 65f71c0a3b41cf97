import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { readQuantity, writeQuantity, type Quantity } from '../../domain/units/quantities';
import { useFormat } from '../app-state/hooks';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { NumberFormField } from '../fields/form-fields';

interface SavedNumberFieldProps {
  label: string;
  hint?: string;
  quantity: Quantity;
  value: number | null;
  onSave: (value: number) => Promise<{ ok: boolean }>;
}

/** A form of one field, which is saved when the field or the screen is left. */
export function SavedNumberField({ value, onSave, ...field }: SavedNumberFieldProps): ReactNode {
  const format = useFormat();
  const stored = writeQuantity(value, field.quantity, format);
  const { control, getValues, reset } = useForm({ values: { text: stored }, mode: 'onTouched' });

  const save = useOnceAtATime(async () => {
    const text = getValues('text');
    const typed = readQuantity(text, field.quantity, format).value;
    if (text !== stored && typed !== null && !(await onSave(typed)).ok) reset();
  });
  const saveOnLeaving = useEffectEvent(() => void save());
  useEffect(() => () => saveOnLeaving(), []);

  return (
    <NumberFormField
      {...field}
      control={control}
      name="text"
      required={value !== null}
      onBlur={() => void save()}
    />
  );
}
