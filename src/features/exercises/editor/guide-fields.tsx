import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { MUSCLE_LABELS } from '../../../domain/catalogue/labels';
import { MAX_NOTES_LENGTH } from '../../../domain/limits';
import { Button } from '../../../ui/button';
import { ManyOf, optionsOf } from '../../../ui/choices';
import { Labelled } from '../../../ui/labelled';
import { FormField } from '../../fields/form-fields';
import type { ExerciseValues } from './exercise-values';

/** What bundled exercises say besides their explanation. Few need it, so it starts folded. */
export function GuideFields({ control }: { control: Control<ExerciseValues> }): ReactNode {
  const [open, setOpen] = useState(false);
  const { value: muscles, onChange } = useController({ control, name: 'muscles' }).field;
  if (!open) {
    return (
      <Button
        label="Cues, faults, safety and muscles"
        icon={ChevronDown}
        kind="quiet"
        small
        onPress={() => setOpen(true)}
      />
    );
  }
  const text = { control, multiline: true, maxLength: MAX_NOTES_LENGTH };
  return (
    <>
      <FormField {...text} name="cues" label="Cues" hint="One on each line." />
      <FormField {...text} name="faults" label="Common faults" hint="One on each line." />
      <FormField {...text} name="safety" label="Safety" />
      <Labelled label="Main muscles">
        <ManyOf
          label="Main muscles"
          options={optionsOf(MUSCLE_LABELS)}
          chosen={muscles}
          onChange={(chosen) => onChange(chosen)}
        />
      </Labelled>
    </>
  );
}
