import { readItem, writeItem, type EditedItem } from '../../domain/routines/typed-targets';
import type { RoutineItem } from '../../domain/routines/types';
import { useCatalogue, useFormat, useServices } from '../app-state/hooks';

export interface RoutineValues {
  name: string;
  notes: string;
  items: EditedItem[];
}

interface ItemText {
  write: (item: RoutineItem) => EditedItem;
  read: (item: EditedItem) => RoutineItem;
}

/** Takes an item into the form and back out, in the trainee's unit. */
export function useItemText(): ItemText {
  const { movement } = useCatalogue();
  const format = useFormat();
  const { clock } = useServices();
  return {
    write: (item) => writeItem(item, movement(item.variationId).exercise, format),
    read: (item) => readItem(item, movement(item.variationId).exercise, format, clock.now()),
  };
}
