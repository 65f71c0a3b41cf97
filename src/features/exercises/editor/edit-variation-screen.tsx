import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { saveVariation } from '../../../actions/exercises/save-variation';
import type { VariationDraft } from '../../../domain/catalogue/drafts';
import { describeEquipment, toggleEquipment } from '../../../domain/catalogue/equipment';
import { EQUIPMENT_LABELS } from '../../../domain/catalogue/labels';
import { variationNameClash } from '../../../domain/catalogue/names';
import { newVariation } from '../../../domain/catalogue/new-entries';
import { MAX_NOTES_LENGTH } from '../../../domain/limits';
import { Button } from '../../../ui/button';
import { RowGroup } from '../../../ui/card';
import { ManyOf, optionsOf } from '../../../ui/choices';
import { Labelled } from '../../../ui/labelled';
import { SwitchRow } from '../../../ui/switch-row';
import { useCatalogue } from '../../app-state/hooks';
import { useRun } from '../../app-state/use-run';
import { FormField } from '../../fields/form-fields';
import { nameRule } from '../../fields/rules';
import { useAppNavigation } from '../../navigation/routes';
import { useUnsavedGuard } from '../../navigation/use-unsaved-guard';
import type { ExerciseRoutes } from '../routes';
import { useRemoval } from '../use-removal';
import { EditorScreen } from './editor-screen';

const SWITCHES = [
  {
    name: 'assisted',
    title: 'Assisted',
    detail: 'Help that you do not measure is part of it, such as a partner or a foot on a box.',
  },
  { name: 'perSide', title: 'Per side', detail: 'It trains one side at a time.' },
] as const;

export function EditVariationScreen(ids: ExerciseRoutes['EditVariation']): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const run = useRun('The variation was not saved');
  const { exerciseId } = ids;
  const saved = catalogue.findMovement(ids.variationId ?? '');
  const { name, description, equipment, assisted, perSide } =
    saved?.variation ?? newVariation('', exerciseId, '');
  const { control, handleSubmit, formState } = useForm<VariationDraft>({
    defaultValues: { name, description, equipment, assisted, perSide },
  });
  const allowLeaving = useUnsavedGuard(formState.isDirty);

  function returnTo(variationId?: string): void {
    allowLeaving();
    navigation.popTo('ExerciseDetail', { exerciseId, variationId });
  }
  const remove = useRemoval(ids, `the variation “${name}”`, returnTo);
  const save = handleSubmit(async (draft) => {
    const result = await run(saveVariation, ids, draft);
    if (result.ok) returnTo(result.value);
  });

  return (
    <EditorScreen
      title={ids.variationId ? 'Edit variation' : 'New variation'}
      subtitle={catalogue.findExercise(exerciseId)?.name}
      onSave={save}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        hint="What sets it apart, such as “wide grip”."
        autoCapitalize="none"
        autoFocus={!saved}
        rule={(text) =>
          nameRule(text) ??
          variationNameClash(catalogue.variationsOf(exerciseId), text, saved?.variation)
        }
      />
      <FormField
        control={control}
        name="description"
        label="Description"
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
      <Controller
        control={control}
        name="equipment"
        render={({ field: { value, onChange } }) => (
          <Labelled
            label="Equipment"
            hint={`Needs: ${describeEquipment(value).join(' + ').toLowerCase()}.`}
          >
            <ManyOf
              label="Equipment"
              options={optionsOf(EQUIPMENT_LABELS)}
              chosen={value.flat()}
              onChange={(_, item) => onChange(toggleEquipment(value, item))}
            />
          </Labelled>
        )}
      />
      <RowGroup>
        {SWITCHES.map(({ name: flag, ...words }) => (
          <Controller
            key={flag}
            control={control}
            name={flag}
            render={({ field: { value, onChange } }) => (
              <SwitchRow {...words} value={value} onChange={onChange} />
            )}
          />
        ))}
      </RowGroup>
      {saved && (
        <Button label="Delete" icon={Trash} kind="quiet" tone="danger" small onPress={remove} />
      )}
    </EditorScreen>
  );
}
