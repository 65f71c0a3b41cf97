import { useEffect, useRef } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { movementName } from '../../domain/catalogue/movement-name';
import { newItem, replaceVariation, usualTargets } from '../../domain/routines/items';
import type { EditedItem } from '../../domain/routines/typed-targets';
import { tidyGroups } from '../../domain/sessions/groups';
import { useToast } from '../../ui/toasts';
import { useCatalogue, useServices, useSettings } from '../app-state/hooks';
import { useExercisePicker } from '../exercise-picker/use-exercise-picker';
import { useItemText, type RoutineValues } from './form-values';

type Change = (items: EditedItem[]) => EditedItem[];

export interface ItemList {
  items: (EditedItem & { key: string })[];
  change: (change: Change) => void;
  add: () => Promise<void>;
  replace: (item: EditedItem) => Promise<void>;
  /** Drops the warm-ups, set kinds, bands and sides that it was saved with. */
  simplify: (item: EditedItem) => void;
  remove: (item: EditedItem) => void;
}

/** The form's items, and the changes to them that are not typing. */
export function useItemList({
  control,
  getValues,
  clearErrors,
}: UseFormReturn<RoutineValues>): ItemList {
  const catalogue = useCatalogue();
  const { defaultRestSec: restSec } = useSettings();
  const { newId } = useServices();
  const toast = useToast();
  const text = useItemText();
  const pickExercises = useExercisePicker();
  const array = useFieldArray({ control, name: 'items', keyName: 'key' });

  const withdrawUndo = useRef<() => void>(null);
  useEffect(() => () => withdrawUndo.current?.(), []);

  function change(apply: Change): void {
    withdrawUndo.current?.();
    // Errors are kept by position, so they would stay behind. Save finds them again.
    clearErrors('items');
    array.replace(apply(getValues('items')));
  }

  /** Undo brings back the item and the groups, and keeps what was typed into the others since. */
  function changeWithUndo(
    { id, variationId }: EditedItem,
    verb: string,
    edit: (item: EditedItem) => EditedItem | [],
  ): void {
    const before = [...getValues('items')];
    const undo: Change = (items) =>
      before.map((old) => {
        const latest = items.find((other) => other.id === old.id && old.id !== id) ?? old;
        return { ...latest, groupId: old.groupId };
      });
    change((items) => tidyGroups(items.flatMap((item) => (item.id === id ? edit(item) : item))));
    withdrawUndo.current = toast({
      title: `${movementName(catalogue.movement(variationId))} ${verb}`,
      action: { label: 'Undo', onPress: () => change(undo) },
    });
  }

  return {
    items: array.fields,
    change,
    async add() {
      const added = (await pickExercises()).map((variationId) => {
        const targets = usualTargets(catalogue.movement(variationId).exercise);
        return text.write(newItem({ id: newId(), variationId, restSec, ...targets }));
      });
      if (added.length > 0) change((items) => [...items, ...added]);
    },
    async replace(item) {
      const [variationId] = await pickExercises({ title: 'Replace exercise', multiple: false });
      if (!variationId || variationId === item.variationId) return;
      changeWithUndo(item, 'replaced', (old) =>
        text.write(replaceVariation(text.read(old), variationId, catalogue)),
      );
    },
    simplify: (item) =>
      changeWithUndo(item, 'now has plain sets', (old) => ({ ...old, setPlan: [] })),
    remove: (item) => changeWithUndo(item, 'removed', () => []),
  };
}
