import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { readQuantity, writeQuantity, type Quantity } from '../../domain/units/quantities';
import { Button } from '../../ui/button';
import { useSheets } from '../../ui/sheets/sheets';
import { useFormat } from '../app-state/hooks';
import { NumberFormField } from './form-fields';

interface NumberPrompt {
  title: string;
  label: string;
  hint?: string;
  quantity: Quantity;
  /** In the stored unit, as is the answer. */
  value: number | null;
}

/** Asks for one number in a sheet. It resolves to null when the sheet is closed without Save. */
export function useNumberPrompt(): (prompt: NumberPrompt) => Promise<number | null> {
  const sheets = useSheets();
  return ({ title, ...field }) =>
    sheets.form({ title, render: (answer) => <NumberForm {...field} onSave={answer} /> });
}

interface NumberFormProps extends Omit<NumberPrompt, 'title'> {
  onSave: (value: number | null) => void;
}

function NumberForm({ value, onSave, ...field }: NumberFormProps): ReactNode {
  const format = useFormat();
  const { control, handleSubmit } = useForm({
    defaultValues: { text: writeQuantity(value, field.quantity, format) },
  });
  const save = (): void =>
    void handleSubmit(({ text }) => onSave(readQuantity(text, field.quantity, format).value))();
  return (
    <>
      <NumberFormField
        {...field}
        control={control}
        name="text"
        autoFocus
        required
        onSubmitEditing={save}
      />
      <Button label="Save" kind="primary" onPress={save} />
    </>
  );
}
