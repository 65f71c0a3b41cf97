import type { Catalogue } from '../catalogue/catalogue';
import { replay } from '../records/replay';
import type { PersonalRecord } from '../records/types';
import { markDone } from '../sessions/edit-sets';
import { canBeDone } from '../sessions/sets';
import type { Session, SetEntry } from '../sessions/types';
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

/** The records that a set holds, or would hold if it were ticked now. */
export function recordsOfSet(
  set: SetEntry,
  session: Session,
  before: Histories,
  catalogue: Catalogue,
): PersonalRecord[] {
  if (!canBeDone(set)) return [];
  return recordsOfUnsaved(markDone(set.id)(session), before, catalogue).filter(
    (record) => record.setEntryId === set.id,
  );
}
