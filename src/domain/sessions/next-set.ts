import type { Catalogue } from '../catalogue/catalogue';
import { movementName } from '../catalogue/movement-name';
import { maxBy } from '../collections';
import { factLine } from '../words';
import { setName } from './describe-set';
import { runsOf } from './groups';
import { allSets, isWarmUp, setNumber, type PlacedSet } from './sets';
import type { Session, SetEntry } from './types';

export function lastTicked(session: Session): SetEntry | undefined {
  const ticked = allSets(session).filter((set) => set.doneAt !== undefined);
  return maxBy(ticked, (set) => set.doneAt ?? 0);
}

/** A pair or circuit takes its warm-ups first, and then one set of each exercise in turn. */
function trainingOrder(session: Session): PlacedSet[] {
  const round = ({ block, set, index }: PlacedSet): number =>
    isWarmUp(set) ? 0 : setNumber(block.sets, index);
  return runsOf(session.blocks).flatMap((run) => {
    const sets = run.flatMap((block) => block.sets.map((set, index) => ({ block, set, index })));
    return run.length > 1 ? sets.sort((a, b) => round(a) - round(b)) : sets;
  });
}

/** The first open set after the one last ticked, or else the first that was passed over. */
export function nextSet(session: Session): PlacedSet | undefined {
  const order = trainingOrder(session);
  const last = lastTicked(session);
  const from = order.findIndex(({ set }) => set === last) + 1;
  return [...order.slice(from), ...order.slice(0, from)].find(({ set }) => !set.done);
}

/** "Pull-up · set 2 of 3". */
export function describePlace({ block, set, index }: PlacedSet, catalogue: Catalogue): string {
  const total = block.sets.filter((other) => isWarmUp(other) === isWarmUp(set)).length;
  return factLine(
    movementName(catalogue.movement(block.variationId)),
    `${setName(block.sets, index).toLowerCase()} of ${total}`,
  );
}
