import type { Instant } from '../domain/time/types';

export interface Clock {
  now(): Instant;
  /** Its local date and time are those on the phone's clock, also after a change of time zone. */
  wallTime(moment: Instant): Date;
  /** Calls back once and returns a way to cancel. A phone holds the call while the app is away. */
  after(delayMs: number, callback: () => void): () => void;
}
