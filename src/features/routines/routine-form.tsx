import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { saveRoutine } from '../../actions/routines/edit-routines';
import { MAX_NOTES_LENGTH } from '../../domain/limits';
import { dropItem } from '../../domain/routines/drop-item';
import type { Routine } from '../../domain/routines/types';
import { runsOf } from '../../domain/sessions/groups';
import { Button } from '../../ui/button';
import { DraggableList } from '../../ui/draggable-list';
import { SaveButton } from '../../ui/header-buttons';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { useRun } from '../app-state/use-run';
import { FormField } from '../fields/form-fields';
import { nameRule } from '../fields/rules';
import { useAppNavigation } from '../navigation/routes';
import { useUnsavedGuard } from '../navigation/use-unsaved-guard';
import { useItemText, type RoutineValues } from './form-values';
import { GroupSlice } from './group-slice';
import { ItemCard } from './item-card';
import { useDeleteRoutine } from './use-delete-routine';
import { useItemList } from './use-item-list';

interface RoutineFormProps {
  routine: Routine;
  isStored: boolean;
  /** Leaving would lose it even without an edit. */
  isDraft: boolean;
}

export function RoutineForm({ routine, isStored, isDraft }: RoutineFormProps): ReactNode {
  const navigation = useAppNavigation();
  const run = useRun();
  const deleteRoutine = useDeleteRoutine();
  const text = useItemText();
  const form = useForm<RoutineValues>({
    mode: 'onTouched',
    defaultValues: {
      name: routine.name,
      notes: routine.notes,
      items: routine.items.map(text.write),
    },
  });
  const { control } = form;
  const list = useItemList(form);
  const release = useUnsavedGuard(form.formState.isDirty || isDraft);
  const places = runsOf(list.items).flatMap((group) =>
    group.map((_, position) => ({ position, size: group.length })),
  );

  function leave(): void {
    release();
    navigation.popTo('Routines');
  }

  const save = useOnceAtATime(
    form.handleSubmit(async ({ name, notes, items }) => {
      const edits = { name: name.trim(), notes: notes.trim(), items: items.map(text.read) };
      if ((await run(saveRoutine, { ...routine, ...edits })).ok) leave();
    }),
  );

  return (
    <Screen avoidsKeyboard title="Routine Editor" actions={<SaveButton onPress={save} />}>
      <FormProvider {...form}>
        <DraggableList
          items={list.items}
          keyOf={(item) => item.key}
          onMove={(from, to) => list.change((items) => dropItem(items, from, to))}
          joinsNext={(index) => !!places[index + 1]?.position}
          renderItem={(item, index, handle) => (
            <GroupSlice {...places[index]}>
              <ItemCard list={list} item={item} index={index} handle={handle} />
            </GroupSlice>
          )}
          header={
            <>
              <FormField
                control={control}
                name="name"
                label="Name"
                placeholder="Such as Pull day"
                rule={nameRule}
              />
              <FormField
                control={control}
                name="notes"
                label="Notes"
                multiline
                maxLength={MAX_NOTES_LENGTH}
              />
              <Section title="Exercises">
                {list.items.length === 0 && (
                  <Notice message="Add exercises, give them targets and drag them into order." />
                )}
              </Section>
            </>
          }
          footer={
            <>
              <Button label="Add exercise" icon={Plus} onPress={list.add} />
              {isStored && (
                <Button
                  label="Delete"
                  icon={Trash}
                  kind="quiet"
                  tone="danger"
                  small
                  onPress={async () => (await deleteRoutine(routine)) && leave()}
                />
              )}
            </>
          }
        />
      </FormProvider>
    </Screen>
  );
}
