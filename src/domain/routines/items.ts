import type { Catalogue } from '../catalogue/catalogue';
import type { Exercise } from '../catalogue/types';
import { MAX_NAME_LENGTH } from '../limits';
import type { NewId } from '../new-id';
import { mainMeasure } from '../sessions/sets';
import type { Targets } from '../sessions/types';
import type { Instant } from '../time/types';
import type { Routine, RoutineItem } from './types';

export const OPEN_TARGETS: Targets = {
  targetSets: 3,
  targetReps: null,
  targetRepsMax: null,
  targetHoldSec: null,
  targetWeightKg: null,
};

export function usualTargets({ type }: Exercise): Targets {
  return { ...OPEN_TARGETS, ...(type === 'hold' ? { targetHoldSec: 10 } : { targetReps: 8 }) };
}

export function newItem(
  fields: Partial<RoutineItem> & Pick<RoutineItem, 'id' | 'variationId' | 'restSec'>,
): RoutineItem {
  return {
    ...OPEN_TARGETS,
    groupId: null,
    note: '',
    targetsEditedAt: null,
    weightEditedAt: null,
    setPlan: [],
    ...fields,
  };
}

export function newRoutine(id: string, now: Instant, fields: Partial<Routine> = {}): Routine {
  return { name: '', notes: '', items: [], ...fields, id, createdAt: now, updatedAt: now };
}

/** "Pull day", or "Pull day 2" when that is taken, cut to the length that a name may have. */
export function freeName(wanted: string, routines: readonly Routine[]): string {
  for (let count = 1; ; count++) {
    const suffix = count === 1 ? '' : ` ${count}`;
    const stem = [...wanted.trim()].slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const name = stem.trim() + suffix;
    if (!routines.some((routine) => routine.name === name)) return name;
  }
}

/** The copy has no workouts of its own yet, so it starts from its exercises' latest ones. */
export function copyRoutine(source: Routine, name: string, now: Instant, newId: NewId): Routine {
  const items = source.items.map((item) => ({ ...item, id: newId() }));
  return newRoutine(newId(), now, { name, notes: source.notes, items });
}

export function sameTargets(a: Targets, b: Targets): boolean {
  return (Object.keys(OPEN_TARGETS) as (keyof Targets)[]).every((field) => a[field] === b[field]);
}

/** Keeps the item's place, sets, rest and note. Its load and saved rows were the old exercise's. */
export function replaceVariation(
  item: RoutineItem,
  variationId: string,
  catalogue: Catalogue,
): RoutineItem {
  const { exercise } = catalogue.movement(variationId);
  const sameMeasure =
    mainMeasure(exercise) === mainMeasure(catalogue.movement(item.variationId).exercise);
  return {
    ...item,
    ...(!sameMeasure && { ...usualTargets(exercise), targetSets: item.targetSets }),
    variationId,
    targetWeightKg: null,
    targetsEditedAt: null,
    weightEditedAt: null,
    setPlan: [],
  };
}
