export type HapticEvent = 'set-done' | 'record' | 'selection';

export interface Haptics {
  signal(event: HapticEvent): void;
  /** The long buzz at the end of a rest. It works only in the foreground. */
  vibrate(): void;
}

export const BEEPS = ['count', 'start', 'mark', 'target', 'best'] as const;
export type Beep = (typeof BEEPS)[number];

/** Short sounds mixed over the trainee's music. */
export interface Beeper {
  /** Loads the sounds. One that fails to load stays silent. */
  prepare(): void;
  play(beep: Beep): void;
  release(): void;
}

/** It keeps no count of its callers, so the app gives it one owner. */
export interface KeepAwake {
  set(awake: boolean): void;
}
