import type { Catalogue } from '../catalogue/catalogue';
import { maxBy } from '../collections';
import { clamp, LIMITS } from '../limits';
import type { NewId } from '../new-id';
import { setsOfKind } from '../sessions/previous';
import { isWarmUp, mainMeasure, valuesOf } from '../sessions/sets';
import type { Block, Session, Targets } from '../sessions/types';
import type { Instant } from '../time/types';
import { newItem, newRoutine } from './items';
import type { Routine, RoutineItem } from './types';

export interface ItemSources {
  catalogue: Catalogue;
  defaultRestSec: number;
  newId: NewId;
}

/** The block's own targets where it has them, and otherwise the span of what was done. */
function targetsFrom(
  { variationId, sets, targets }: Block,
  catalogue: Catalogue,
): Partial<Targets> {
  const measure = mainMeasure(catalogue.movement(variationId).exercise);
  const done = setsOfKind(
    sets.filter((set) => set.done),
    'work',
  );
  const work = done.length > 0 ? done : setsOfKind(sets, 'work');
  const amounts = work.flatMap((set) => set[measure] || []);
  const [least, most] = [Math.min(...amounts), Math.max(...amounts)];
  const span =
    measure === 'holdSec'
      ? { targetHoldSec: most }
      : { targetReps: least, targetRepsMax: most > least ? most : null };
  return {
    ...(targets ?? (amounts.length > 0 && span)),
    targetSets: clamp(sets.filter((set) => !isWarmUp(set)).length, LIMITS.sets),
    targetWeightKg: maxBy(work, (set) => set.weightKg ?? 0)?.weightKg ?? null,
  };
}

export function itemFromBlock(block: Block, sources: ItemSources): RoutineItem {
  return newItem({
    ...targetsFrom(block, sources.catalogue),
    id: sources.newId(),
    variationId: block.variationId,
    restSec: block.restSec ?? sources.defaultRestSec,
    groupId: block.groupId,
    note: block.note,
    setPlan: block.sets.map(valuesOf),
  });
}

export function routineFromSession(session: Session, now: Instant, sources: ItemSources): Routine {
  const items = session.blocks.map((block) => itemFromBlock(block, sources));
  return newRoutine(sources.newId(), now, { name: session.title, items });
}
