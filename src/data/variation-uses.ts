import type { Uses } from '../domain/catalogue/refit';
import { FULL_SPEED } from '../domain/pace';
import { getEverySession } from './bulk-sessions';
import { getCatalogue } from './catalogue';
import type { Database } from './database';
import { getAll } from './documents';
import { getHistories } from './history/queries';

/** It reads every session, since the cache knows nothing of unticked sets. */
export async function getUses(db: Database, variationIds: readonly string[]): Promise<Uses> {
  const refers = ({ variationId }: { variationId: string }): boolean =>
    variationIds.includes(variationId);
  const sessions = await getEverySession(db, FULL_SPEED);
  return {
    sessions: sessions.filter(({ blocks }) => blocks.some(refers)),
    routines: (await getAll(db.routines)).filter(({ items }) => items.some(refers)),
    skills: (await getCatalogue(db)).skills.filter(({ steps }) => steps.some(refers)),
  };
}

export async function isReferredTo(
  db: Database,
  variationIds: readonly string[],
): Promise<boolean> {
  if ((await getHistories(db, variationIds)).size > 0) return true;
  const { sessions, routines, skills } = await getUses(db, variationIds);
  return sessions.length + routines.length + skills.length > 0;
}
