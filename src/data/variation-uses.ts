import type { Uses } from '../domain/catalogue/refit';
import type { Session } from '../domain/sessions/types';
import { getCatalogue } from './catalogue';
import type { Database } from './database';
import { getAll } from './documents';
import { getHistories } from './history/queries';
import { getActiveSession, scanFinishedSessions } from './sessions';

/** It reads every session, since the cache knows nothing of unticked sets. */
export async function getUses(db: Database, variationIds: readonly string[]): Promise<Uses> {
  const refers = ({ variationId }: { variationId: string }): boolean =>
    variationIds.includes(variationId);
  const sessions: Session[] = [];
  const collect = (found: readonly Session[]): Promise<void> => {
    sessions.push(...found.filter(({ blocks }) => blocks.some(refers)));
    return Promise.resolve();
  };

  await scanFinishedSessions(db, collect);
  const active = await getActiveSession(db);
  if (active) await collect([active]);
  return {
    sessions,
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
