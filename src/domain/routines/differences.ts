import type { Catalogue } from '../catalogue/catalogue';
import { movementName } from '../catalogue/movement-name';
import { startOfStep, type Trainee } from '../coaching/starting-targets';
import { runsOf, tidyGroups } from '../sessions/groups';
import { canBeDone, isWarmUp, valuesOf } from '../sessions/sets';
import type { Block, Session } from '../sessions/types';
import { itemFromBlock, type ItemSources } from './from-session';
import { sameTargets } from './items';
import type { Routine, RoutineItem } from './types';

type Sources = ItemSources & Trainee;

/** An easier day on an earlier step is no reason to send the routine back to it. */
function isStepBack(block: Block, item: RoutineItem, { catalogue, standings }: Trainee): boolean {
  return catalogue.stepsUsing(item.variationId).some(({ skill, number }) => {
    const swappedTo =
      skill.steps.map((step) => step.variationId).lastIndexOf(block.variationId) + 1;
    return (
      swappedTo > 0 && swappedTo < number && swappedTo <= (standings.get(skill.id)?.reached ?? 0)
    );
  });
}

function asDone(block: Block, item: RoutineItem | undefined, sources: Sources): RoutineItem {
  if (!item) return itemFromBlock(block, sources);
  const { groupId, variationId } = block;
  if (variationId === item.variationId) {
    const warmUps = block.sets.filter(isWarmUp).filter(canBeDone).map(valuesOf);
    return {
      ...item,
      groupId,
      setPlan: [...warmUps, ...item.setPlan.filter((set) => !isWarmUp(set))],
    };
  }
  if (isStepBack(block, item, sources)) return { ...item, groupId };
  const placed = sources.catalogue
    .stepsUsing(variationId)
    .find(({ step }) => step.bodyWeightShare === null);
  const { id, note, targetSets } = item;
  const swapped = { ...itemFromBlock(block, sources), id, note, targetSets };
  return placed && swapped.targetWeightKg === null
    ? { ...swapped, ...startOfStep(placed, sources) }
    : swapped;
}

/** The routine's items as the workout had them. Those that it kept also keep their targets. */
export function itemsAsDone(
  routine: Routine,
  { blocks }: Session,
  sources: Sources,
): RoutineItem[] {
  const items = blocks.flatMap((block, index) => {
    const item = routine.items.find(({ id }) => id === block.routineItemId);
    // A swap in mid-block leaves the sets done before it as an earlier block of the same item.
    const swappedLater =
      item && blocks.slice(index + 1).some((later) => later.routineItemId === item.id);
    const neverDone = !item && !block.sets.some((set) => set.done);
    return swappedLater || neverDone ? [] : asDone(block, item, sources);
  });
  return tidyGroups(items);
}

/** A line for each way in which `after` differs. None means that there is nothing to update. */
export function describeDifferences(
  before: readonly RoutineItem[],
  after: readonly RoutineItem[],
  catalogue: Catalogue,
): string[] {
  const name = (item: RoutineItem): string => movementName(catalogue.movement(item.variationId));
  const twinIn = (items: readonly RoutineItem[], item: RoutineItem) =>
    items.find(({ id }) => id === item.id);
  const warmUps = (item: RoutineItem): number => item.setPlan.filter(isWarmUp).length;
  const layout = (items: readonly RoutineItem[], others: readonly RoutineItem[]): string =>
    runsOf(items.filter((item) => twinIn(others, item)))
      .map((run) => run.map(({ id }) => id).join('+'))
      .join();
  return [
    ...after.flatMap((item) => {
      const old = twinIn(before, item);
      if (!old) return `Add ${name(item)}`;
      if (old.variationId !== item.variationId) return `Swap ${name(old)} for ${name(item)}`;
      return warmUps(old) === warmUps(item) ? [] : `Keep today’s warm-ups for ${name(item)}`;
    }),
    ...before.filter((item) => !twinIn(after, item)).map((item) => `Remove ${name(item)}`),
    ...(layout(before, after) === layout(after, before) ? [] : ['Keep today’s order and pairs']),
  ];
}

/** Takes `after`, except for the items that have been moved up or dropped since `before`. */
export function mergeItems(
  before: readonly RoutineItem[],
  after: readonly RoutineItem[],
  present: readonly RoutineItem[],
): RoutineItem[] {
  const merged = after.flatMap((item) => {
    const [old, latest] = [before, present].map((items) => items.find(({ id }) => id === item.id));
    if (!old) return item;
    if (!latest) return [];
    const moved = latest.variationId !== old.variationId || !sameTargets(latest, old);
    const setPlan = latest.variationId === item.variationId ? item.setPlan.filter(isWarmUp) : [];
    return moved ? { ...latest, groupId: item.groupId, setPlan } : item;
  });
  return tidyGroups(merged);
}
