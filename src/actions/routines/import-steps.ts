import { getBodyWeightOn } from '../../data/body-weights';
import { putAll } from '../../data/documents';
import { getPreferences } from '../../data/preferences';
import { getRoutines } from '../../data/routines';
import type { SkillStep } from '../../domain/catalogue/types';
import { itemFromCriterion } from '../../domain/routines/import-steps';
import { freeName, newRoutine } from '../../domain/routines/items';
import type { Routine } from '../../domain/routines/types';
import { dayOf } from '../../domain/time/day';
import type { AppContext } from '../context';
import { requireRoutine } from './edit-routines';

export type ImportDestination = { routineId: string } | { newName: string };

export function importSteps(
  { store, services }: AppContext,
  steps: readonly SkillStep[],
  into: ImportDestination,
): Promise<Routine> {
  const { clock, newId, region } = services;
  return store.write(async (db) => {
    const now = clock.now();
    const { unit, defaultRestSec: restSec } = (await getPreferences(db, region)).settings;
    const bodyWeightKg = await getBodyWeightOn(db, dayOf(now));
    const before =
      'routineId' in into
        ? await requireRoutine(db, into.routineId)
        : newRoutine(newId(), now, { name: freeName(into.newName, await getRoutines(db)) });
    const added = steps.map((step) =>
      itemFromCriterion(step, { bodyWeightKg, unit, restSec, now, newId }),
    );
    const routine = { ...before, items: [...before.items, ...added], updatedAt: now };
    await putAll(db.routines, [routine]);
    return routine;
  });
}
