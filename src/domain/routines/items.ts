import type { Exercise } from '../catalogue/types';
import { MAX_NAME_LENGTH } from '../limits';
import type { NewId } from '../new-id';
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
  if (type === 'hold') return { ...OPEN_TARGETS, targetHoldSec: 10 };
  const [targetReps, targetRepsMax] = type === 'weighted' ? [8, 12] : [5, 8];
  return { ...OPEN_TARGETS, targetReps, targetRepsMax };
}

export function newItem(
  fields: Partial<RoutineItem> & Pick<RoutineItem, 'id' | 'variationId' | 'restSec'>,
): RoutineItem {
  return {
    ...OPEN_TARGETS,
    groupId: null,
    note: '',
    targetsEditedAt: null,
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
