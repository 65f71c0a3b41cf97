import { startTransition, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { rememberWhileKept } from '../../domain/remember';
import { allSets } from '../../domain/sessions/sets';
import type { Session } from '../../domain/sessions/types';

/** The session being edited. Each part of the screen follows it by itself, so that few have to render. */
export interface EditedSession {
  getState: () => Session;
  subscribe: (onChange: () => void) => () => void;
}

const doneIdsOf = rememberWhileKept(
  (session: Session) => new Set(allSets(session).flatMap(({ id, done }) => (done ? id : []))),
);

export function useIsDone({ subscribe, getState }: EditedSession, setId: string): boolean {
  return useSyncExternalStore(subscribe, () => doneIdsOf(getState()).has(setId));
}

/** A tick reaches it in a background render, so that the ticked box is painted first. */
export function useSession({ subscribe, getState }: EditedSession): Session {
  const [session, setSession] = useState(getState);
  useLayoutEffect(() => {
    let last: Session | undefined;
    function follow(): void {
      const [before, next] = [last, (last = getState())];
      if (next === before) return;
      const isTick = before && doneIdsOf(next).size > doneIdsOf(before).size;
      if (isTick) startTransition(() => setSession(next));
      else setSession(next);
    }
    follow();
    return subscribe(follow);
  }, [subscribe, getState]);
  return session;
}
