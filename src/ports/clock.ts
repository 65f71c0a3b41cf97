import type { Instant } from '../domain/time/types';

export interface Clock {
  now(): Instant;
  /** Calls back once and returns a way to cancel. A phone holds the call while the app is away. */
  after(delayMs: number, callback: () => void): () => void;
}
