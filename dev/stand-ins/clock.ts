import type { Instant } from '../../src/domain/time/types';
import type { AppPresence } from '../../src/ports/app-presence';
import type { Clock } from '../../src/ports/clock';

export interface ClockStandIn extends Clock {
  /** Lets time pass, running each timer and alarm at its own moment. */
  advance(ms: number): void;
  /** Changes the date, as the phone's settings would. Alarms follow it and timers do not. */
  set(instant: Instant): void;
  /** How far those two have moved it. */
  offsetMs(): number;
  /** The system's alarm, which also rings while the app is away. Returns a way to cancel. */
  alarm(at: Instant, callback: () => void): () => void;
}

/** The time that passes without being told to. */
export interface TimeSource {
  now(): Instant;
  /** Replaces any earlier request. */
  wakeAfter?(delayMs: number, wake: () => void): void;
}

interface Timer {
  dueAt: Instant;
  isAlarm: boolean;
  callback: () => void;
}

export function createClock(source: TimeSource, presence: AppPresence): ClockStandIn {
  const timers = new Set<Timer>();
  let offsetMs = 0;
  const now = (): Instant => source.now() + offsetMs;

  function nextTimer(): Timer | undefined {
    return [...timers]
      .filter(({ isAlarm }) => isAlarm || presence.isInForeground())
      .sort((a, b) => a.dueAt - b.dueAt)[0];
  }

  function awaitNext(): void {
    const next = nextTimer();
    if (next) source.wakeAfter?.(next.dueAt - now(), () => advance(0));
  }

  function advance(ms: number): void {
    const until = now() + ms;
    const skipTo = (instant: Instant): void => void (offsetMs += Math.max(0, instant - now()));
    for (let timer = nextTimer(); timer && timer.dueAt <= until; timer = nextTimer()) {
      timers.delete(timer);
      skipTo(timer.dueAt);
      timer.callback();
    }
    skipTo(until);
    awaitNext();
  }

  function add(timer: Timer): () => void {
    timers.add(timer);
    awaitNext();
    return () => void timers.delete(timer);
  }

  presence.onChange(() => advance(0));

  return {
    now,
    wallTime: (moment) => new Date(moment),
    advance,
    offsetMs: () => offsetMs,
    after: (delayMs, callback) => add({ dueAt: now() + delayMs, isAlarm: false, callback }),
    alarm: (dueAt, callback) => add({ dueAt, isAlarm: true, callback }),
    set(instant) {
      const shiftMs = instant - now();
      offsetMs += shiftMs;
      for (const timer of timers) if (!timer.isAlarm) timer.dueAt += shiftMs;
      advance(0);
    },
  };
}
