import { observeActiveSession } from '../data/sessions';
import type { SessionTimers } from '../domain/sessions/types';
import { CLOCK_DRIFT_MS } from '../domain/timers/rest';
import { haveSameTimes, setTimersBack, timeReached } from '../domain/timers/set-back';
import { editActiveSession } from './active-session';
import type { AppContext } from './context';

const CHECK_EVERY_MS = 1000;

/** Timers are stored as times of day, so a clock that is set back would add hours to them. */
export function watchClock(app: AppContext): () => void {
  const { clock, presence } = app.services;
  let timers: SessionTimers | undefined;
  let lastSeen = -Infinity;
  let isCorrecting = false;
  let cancelCheck: (() => void) | undefined;

  function correct(wrong: SessionTimers, byMs: number): void {
    // It is tried once. If it fails, the rest counts as over and a hold can be cancelled.
    isCorrecting = true;
    const correction = editActiveSession(app, (session) =>
      haveSameTimes(session.timers, wrong) ? setTimersBack(session, byMs) : session,
    );
    void Promise.allSettled([correction]);
  }

  function check(): void {
    cancelCheck?.();
    if (!timers || isCorrecting) return;
    const now = clock.now();
    const setBackMs = Math.max(lastSeen, timeReached(timers)) - now;
    lastSeen = now;
    const { rest, hold } = timers;
    if ((rest || hold) && setBackMs > CLOCK_DRIFT_MS) correct(timers, setBackMs);
    else if (hold || (rest && rest.endsAt > now)) cancelCheck = clock.after(CHECK_EVERY_MS, check);
  }

  const sessions = app.store.observe(observeActiveSession).subscribe((outcome) => {
    if (outcome.status === 'failed') return;
    if (!haveSameTimes(outcome.data?.timers, timers)) [lastSeen, isCorrecting] = [-Infinity, false];
    timers = outcome.data?.timers;
    check();
  });
  const stopListening = presence.onChange(check);

  return () => {
    sessions.unsubscribe();
    stopListening();
    cancelCheck?.();
  };
}
