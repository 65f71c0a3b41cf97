import { observeActiveSession } from '../data/sessions';
import type { ActiveSession, Rest } from '../domain/sessions/types';
import { runningRest } from '../domain/timers/rest';
import type { AlertPermissions } from '../ports/rest-alerts';
import type { AppContext } from './context';
import { requestAlertPermission, syncRestAlert } from './rest-alert';
import { watchClock } from './watch-clock';

/** An end that is noticed later than this happened while the app was away, and had its alert. */
const PROMPT_MS = 2000;

interface RestListener {
  /** The rest that is running, or null once it is over or stopped. */
  onRest: (rest: Rest | null) => void;
  /** It reached zero while the app was open. */
  onRestOver: () => void;
  onPermissions: (permissions: AlertPermissions) => void;
  onAlertFailed: (error: unknown) => void;
}

/** The one owner of the rest's alert, its buzz and the question about notifications. */
export function watchRest(app: AppContext, listener: RestListener): () => void {
  const { clock, haptics, presence, restAlerts } = app.services;
  let session: ActiveSession | null = null;
  let rest: Rest | null | undefined;
  let cancelTimer: (() => void) | undefined;

  async function syncAndAsk(): Promise<void> {
    await syncRestAlert(app);
    const permissions = await restAlerts.getPermissions();
    const timeToAsk = rest && permissions.notifications === 'unasked' && presence.isInForeground();
    listener.onPermissions(timeToAsk ? await requestAlertPermission(app) : permissions);
  }

  function review(): void {
    const now = clock.now();
    const before = rest;
    rest = runningRest(session, now);
    cancelTimer?.();
    if (rest) cancelTimer = clock.after(rest.endsAt - now, review);
    if (before !== undefined && rest?.endsAt === before?.endsAt) return;

    listener.onRest(rest);
    const ranOut = before && !rest && session?.timers.rest?.endsAt === before.endsAt;
    if (ranOut && !presence.isInForeground()) return;
    if (ranOut && now - before.endsAt < PROMPT_MS) {
      haptics.vibrate();
      listener.onRestOver();
    }
    syncAndAsk().catch(listener.onAlertFailed);
  }

  const stopWatchingClock = watchClock(app);
  const sessions = app.store.observe(observeActiveSession).subscribe((outcome) => {
    if (outcome.status === 'failed') return;
    session = outcome.data;
    review();
  });
  const stopListening = presence.onChange((inForeground) => {
    if (!inForeground || rest === undefined) return;
    review();
    // Clears an alert that arrived meanwhile, and notices a permission changed in the settings.
    syncAndAsk().catch(listener.onAlertFailed);
  });

  return () => {
    stopWatchingClock();
    sessions.unsubscribe();
    stopListening();
    cancelTimer?.();
  };
}
