import { map, type Observable } from 'rxjs';
import { rememberWhileKept } from '../domain/remember';
import type { ActiveSession, FinishedSession, Session } from '../domain/sessions/types';
import type { Database } from './database';
import { getAll, getByIds, observeAll, observeByIds, plain } from './documents';

// Without a limit, RxDB can keep this result current from its change events, with no read.
const activeQuery = rememberWhileKept((db: Database) =>
  db.sessions.find({ selector: { status: 'active' } }),
);

const PAGE_SIZE = 500;

export const isFinished = (session: Session): session is FinishedSession =>
  session.status === 'finished';

const isActive = (session: Session): session is ActiveSession => session.status === 'active';

export async function getActiveSession(db: Database): Promise<ActiveSession | null> {
  return (await activeQuery(db).exec()).map(plain).find(isActive) ?? null;
}

export function observeActiveSession(db: Database): Observable<ActiveSession | null> {
  return activeQuery(db).$.pipe(map((found) => found.map(plain).find(isActive) ?? null));
}

/** Resolves to the changed session, or to null when there is none or nothing changed. */
export async function updateActiveSession(
  db: Database,
  change: (session: ActiveSession) => ActiveSession,
): Promise<ActiveSession | null> {
  const [document] = await activeQuery(db).exec();
  const session = document && plain<Session>(document);
  if (!session || !isActive(session)) return null;
  const changed = change(session);
  if (changed === session) return null;
  // `patch` keeps untouched blocks and sets as the same objects, where `modify` copies them.
  // The store's queue rules out the conflicts that it is otherwise prone to.
  await document.patch(changed);
  return changed;
}

export async function getFinishedSession(
  db: Database,
  id: string,
): Promise<FinishedSession | null> {
  return (await getByIds(db.sessions, [id])).find(isFinished) ?? null;
}

export function observeFinishedSession(
  db: Database,
  id: string,
): Observable<FinishedSession | null> {
  return observeByIds(db.sessions, [id]).pipe(map((found) => found.find(isFinished) ?? null));
}

/** Newest first. */
export function observeRecentSessions(db: Database, limit: number): Observable<FinishedSession[]> {
  return observeAll(db.sessions, {
    selector: { status: 'finished' },
    sort: [{ startedAt: 'desc' }, { id: 'desc' }],
    limit,
  }).pipe(map((found) => found.filter(isFinished)));
}

/** Hands over every finished session, oldest first, a page at a time. */
export async function scanFinishedSessions(
  db: Database,
  onPage: (sessions: FinishedSession[]) => Promise<void>,
): Promise<void> {
  for (let skip = 0; ; skip += PAGE_SIZE) {
    const page = await getAll(db.sessions, {
      selector: { status: 'finished' },
      sort: [{ startedAt: 'asc' }, { id: 'asc' }],
      skip,
      limit: PAGE_SIZE,
    });
    if (page.length > 0) await onPage(page.filter(isFinished));
    if (page.length < PAGE_SIZE) return;
  }
}
