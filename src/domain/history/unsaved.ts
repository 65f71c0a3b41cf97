import type { Catalogue, Movement } from '../catalogue/catalogue';
import { bestAtLoad, replay } from '../records/replay';
import type { Best, PersonalRecord } from '../records/types';
import { isWarmUp, type PlacedSet } from '../sessions/sets';
import type { Session } from '../sessions/types';
import { logEntriesOf } from './log-entries';
import type { Histories } from './types';

/** The records of a session that the log does not hold: the active one, or a draft. */
export function recordsOfUnsaved(
  session: Session,
  before: Histories,
  catalogue: Catalogue,
): PersonalRecord[] {
  return [...logEntriesOf(session)].flatMap(([variationId, entry]) => {
    // A history that is missing has not been read yet, and guessing would flash false badges.
    const history = before.get(variationId);
    return history ? replay(history.bests, entry, catalogue.movement(variationId)).records : [];
  });
}

/** The reps or seconds that a set has to beat at its weight, the session's own sets included. */
export function standingBest(
  { set }: PlacedSet,
  session: Session,
  before: Histories,
  movement: Movement,
): Best | undefined {
  const history = before.get(movement.variation.id);
  if (!history || isWarmUp(set)) return undefined;
  const entry = logEntriesOf(session).get(movement.variation.id);
  const bests = entry ? replay(history.bests, entry, movement).bests : history.bests;
  return bestAtLoad(
    movement.exercise.type === 'hold' ? bests.holdsByLoad : bests.repsByLoad,
    set.weightKg,
  );
}
