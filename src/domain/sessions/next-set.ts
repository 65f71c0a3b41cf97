import type { Catalogue } from '../catalogue/catalogue';
import { movementName } from '../catalogue/movement-name';
import { maxBy } from '../collections';
import { factLine, unbroken } from '../words';
import { setName } from './describe-set';
import { runsOf } from './groups';
import { allSets, findSet, isWarmUp, type PlacedSet } from './sets';
import type { Block, Session, SetEntry } from './types';

export function lastTicked(session: Session): SetEntry | undefined {
  const ticked = allSets(session).filter((set) => set.doneAt !== undefined);
  return maxBy(ticked, (set) => set.doneAt ?? 0);
}

function openSets(block: Block): PlacedSet[] {
  return block.sets.map((set, index) => ({ block, set, index })).filter(({ set }) => !set.done);
}

function startingAt<Item>(items: readonly Item[], index: number): Item[] {
  return [...items.slice(index), ...items.slice(0, index)];
}

/** A pair or circuit takes its warm-ups first, and then one set of each exercise in turn. */
function nextInRun(run: readonly Block[], last: PlacedSet | undefined): PlacedSet | undefined {
  const following = last && openSets(last.block).find(({ index }) => index > last.index);
  if (last && (run.length === 1 || following?.set.kind === 'drop')) return following;
  const turn = last && !isWarmUp(last.set) ? run.indexOf(last.block) + 1 : 0;
  const open = startingAt(run, turn).flatMap(openSets);
  // Once the work has begun, a warm-up that was left out stays behind.
  return (
    open.find(({ set }) => isWarmUp(set) === (turn === 0)) ?? (turn === 0 ? open[0] : undefined)
  );
}

/** The open set that follows the one last ticked, or else the first that was passed over. */
export function nextSet(session: Session): PlacedSet | undefined {
  const last = findSet(session, lastTicked(session)?.id ?? '');
  const runs = runsOf(session.blocks);
  const current = runs.findIndex((run) => run.some((block) => block === last?.block));
  return (
    (last && nextInRun(runs[current] ?? [], last)) ??
    startingAt(runs, current + 1).flatMap((run) => nextInRun(run, undefined) ?? [])[0]
  );
}

/** "Pull-up · set 2 of 3". */
export function describePlace({ block, set, index }: PlacedSet, catalogue: Catalogue): string {
  const total = block.sets.filter((other) => isWarmUp(other) === isWarmUp(set)).length;
  return factLine(
    movementName(catalogue.movement(block.variationId)),
    unbroken(`${setName(block.sets, index).toLowerCase()} of ${total}`),
  );
}

export function describeUpNext(session: Session, catalogue: Catalogue): string {
  const next = nextSet(session);
  return next ? `Up next: ${describePlace(next, catalogue)}` : 'Add a set or finish your workout.';
}
