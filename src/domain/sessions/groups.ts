import { moveItem } from '../collections';
import type { NewId } from '../new-id';

/** A session's block or a routine's item. */
interface Groupable {
  id: string;
  groupId: string | null;
}

/** Splits a list into its pairs and circuits, and a run of one for everything else. */
export function runsOf<Item extends Groupable>(items: readonly Item[]): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && item.groupId !== null && run[0]?.groupId === item.groupId) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

export function groupName(size: number): string {
  return size === 2 ? 'Pair' : 'Circuit';
}

/** Frees whatever a removal or a move has left alone in its group. */
export function tidyGroups<Item extends Groupable>(items: readonly Item[]): Item[] {
  return runsOf(items).flatMap((run) =>
    run.map((item) => (run.length === 1 && item.groupId ? { ...item, groupId: null } : item)),
  );
}

/** Joins the item's run and the one after it. */
export function groupWithNext<Item extends Groupable>(
  items: readonly Item[],
  itemId: string,
  newId: NewId,
): Item[] {
  const runs = runsOf(items);
  const first = runs.findIndex((run) => run.some((item) => item.id === itemId));
  if (first < 0 || first === runs.length - 1) return [...items];
  const groupId = newId();
  return runs.flatMap((run, index) =>
    index === first || index === first + 1 ? run.map((item) => ({ ...item, groupId })) : run,
  );
}

/** An item from the middle of a circuit goes after it, so that the others stay together. */
export function leaveGroup<Item extends Groupable>(items: readonly Item[], itemId: string): Item[] {
  const parted = runsOf(items).flatMap((run) => {
    const leaver = run.find((item) => item.id === itemId);
    if (!leaver) return run;
    const others = run.filter((item) => item !== leaver);
    const alone = { ...leaver, groupId: null };
    return run[0] === leaver ? [alone, ...others] : [...others, alone];
  });
  return tidyGroups(parted);
}

/** Moves within its group. From the group's edge, the whole group moves past its neighbour. */
export function moveKeepingGroups<Item extends Groupable>(
  items: readonly Item[],
  itemId: string,
  by: -1 | 1,
): Item[] {
  const runs = runsOf(items);
  const runIndex = runs.findIndex((run) => run.some((item) => item.id === itemId));
  const run = runs[runIndex];
  if (!run) return [...items];
  const index = run.findIndex((item) => item.id === itemId);
  if (run[index + by]) {
    return runs.flatMap((other) => (other === run ? moveItem(run, index, index + by) : other));
  }
  return (runs[runIndex + by] ? moveItem(runs, runIndex, runIndex + by) : runs).flat();
}
