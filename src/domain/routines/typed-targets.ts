import type { Exercise } from '../catalogue/types';
import type { Format } from '../format/format';
import type { Targets } from '../sessions/types';
import type { Instant } from '../time/types';
import { HOLD_SECONDS, readQuantity, REPS, REST_SECONDS, SETS } from '../units/quantities';
import { setWeightQuantity, writeQuantity, type Quantity } from '../units/quantities';
import { sameTargets } from './items';
import type { RoutineItem } from './types';

export type TypedField = keyof Targets | 'restSec';

/** An item in the editor: its numbers as they were when it got there, and the text typed over them. */
export interface EditedItem extends RoutineItem {
  typed: Record<TypedField, string>;
}

export function quantitiesOf(exercise: Exercise, { unit }: Format): Record<TypedField, Quantity> {
  return {
    targetSets: SETS,
    targetReps: REPS,
    targetRepsMax: REPS,
    targetHoldSec: HOLD_SECONDS,
    targetWeightKg: setWeightQuantity(unit, exercise.usesBodyWeight),
    restSec: REST_SECONDS,
  };
}

function mapFields<From, To>(
  fields: Record<TypedField, From>,
  change: (value: From, field: TypedField) => To,
): Record<TypedField, To> {
  const entries = Object.entries(fields).map(([field, value]) => [
    field,
    change(value, field as TypedField),
  ]);
  return Object.fromEntries(entries) as Record<TypedField, To>;
}

export function writeItem(item: RoutineItem, exercise: Exercise, format: Format): EditedItem {
  const typed = mapFields(quantitiesOf(exercise, format), (quantity, field) =>
    writeQuantity(item[field], quantity, format),
  );
  return { ...item, typed };
}

/** A field that still says what it said keeps its stored value, which pounds would round. */
export function readItem(
  { typed, ...item }: EditedItem,
  exercise: Exercise,
  format: Format,
  now: Instant,
): RoutineItem {
  const read = mapFields(quantitiesOf(exercise, format), (quantity, field) => {
    const valueOf = (text: string) => readQuantity(text, quantity, format).value;
    const value = valueOf(typed[field]);
    return value === valueOf(writeQuantity(item[field], quantity, format)) ? item[field] : value;
  });
  const edited = {
    ...item,
    ...read,
    targetSets: read.targetSets ?? item.targetSets,
    restSec: read.restSec ?? item.restSec,
    note: item.note.trim(),
    weightEditedAt: read.targetWeightKg === item.targetWeightKg ? item.weightEditedAt : now,
  };
  return sameTargets(edited, item) ? edited : { ...edited, targetsEditedAt: now };
}
