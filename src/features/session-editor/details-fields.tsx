import { useState, type ReactNode } from 'react';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../domain/limits';
import { editDetails } from '../../domain/sessions/edit-blocks';
import type { Session } from '../../domain/sessions/types';
import { bodyWeightQuantity } from '../../domain/units/quantities';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/text-field';
import { useFormat } from '../app-state/hooks';
import { useNumberDraft } from '../fields/use-number-draft';
import type { SessionCommands } from './editor-context';

interface DetailsFieldsProps {
  /** As it was when the sheet opened. */
  session: Session;
  edit: SessionCommands['edit'];
  onDone: () => void;
}

/** Each keystroke goes into the session, so there is nothing to save and nothing to lose. */
export function DetailsFields({ session, edit, onDone }: DetailsFieldsProps): ReactNode {
  const { unit } = useFormat();
  const [bodyWeightKg, setBodyWeightKg] = useState(session.bodyWeightKg);
  const [error, setError] = useState<string>();
  const bodyWeight = useNumberDraft({
    value: bodyWeightKg,
    quantity: bodyWeightQuantity(unit),
    onError: setError,
    onChange: async (value) =>
      (await edit(editDetails({ bodyWeightKg: value }))) && setBodyWeightKg(value),
  });
  return (
    <>
      <TextField
        label="Title"
        defaultValue={session.title}
        placeholder={session.title}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
        onChangeText={(text) => void edit(editDetails({ title: text.trim() || session.title }))}
      />
      <TextField
        label="Notes"
        defaultValue={session.notes}
        multiline
        maxLength={MAX_NOTES_LENGTH}
        onChangeText={(text) => void edit(editDetails({ notes: text.trim() }))}
      />
      <TextField
        {...bodyWeight.inputProps}
        label={`Body weight (${unit})`}
        hint="For this workout’s volume and estimated one-rep max."
        error={error}
      />
      <Button label="Done" kind="primary" onPress={onDone} />
    </>
  );
}
