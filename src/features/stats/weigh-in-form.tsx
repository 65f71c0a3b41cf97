import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { BodyWeightEntry } from '../../domain/settings/types';
import type { Day } from '../../domain/time/types';
import { bodyWeightQuantity, readQuantity, writeQuantity } from '../../domain/units/quantities';
import { Button } from '../../ui/button';
import { useFormat, useToday } from '../app-state/hooks';
import { NumberFormField } from '../fields/form-fields';
import { MonthCalendar } from '../fields/month-calendar';

export interface WeighInFormProps {
  initial: { day: Day; weightKg?: number };
  log: readonly BodyWeightEntry[];
  onSave: (entry: BodyWeightEntry) => void;
}

export function WeighInForm({ initial, log, onSave }: WeighInFormProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const [day, setDay] = useState(initial.day);
  const [openMonth, setOpenMonth] = useState<Day | null>(null);
  const quantity = bodyWeightQuantity(format.unit);
  const stored = initial.weightKg ?? null;
  const storedText = writeQuantity(stored, quantity, format);
  const { control, handleSubmit } = useForm({ defaultValues: { weight: storedText } });
  const taken = log.find((entry) => entry.day === day);

  const save = handleSubmit(({ weight }) => {
    // Read back from pounds, an untouched weight could come out a little different.
    const weightKg = weight === storedText ? stored : readQuantity(weight, quantity, format).value;
    if (weightKg !== null) onSave({ day, weightKg });
  });

  return (
    <>
      <NumberFormField
        control={control}
        name="weight"
        label={`Body weight (${format.unit})`}
        hint={
          taken && `Replaces the ${format.weight(taken.weightKg)} of ${format.day(day, today)}.`
        }
        quantity={quantity}
        required
        autoFocus
        onSubmitEditing={() => void save()}
      />
      {openMonth === null ? (
        <Button
          label={format.longDay(day, today)}
          accessibilityHint="Changes the day"
          icon={CalendarDays}
          onPress={() => {
            Keyboard.dismiss();
            setOpenMonth(day);
          }}
        />
      ) : (
        <MonthCalendar
          month={openMonth}
          onTurn={setOpenMonth}
          marked={{ days: [day], meaning: 'chosen' }}
          onSelect={(chosen) => {
            setDay(chosen);
            setOpenMonth(null);
          }}
        />
      )}
      <Button label="Save" kind="primary" onPress={save} />
    </>
  );
}
