import { createStore } from 'zustand';
import { TOUCH_TARGET } from './tokens';

// The second half of a double tap would press whatever the first brought up or changed. So a tap
// counts only if it is on another spot than the last one, or later, or on the same stepper.

const DOUBLE_TAP_MS = 300;

interface Spot {
  pageX: number;
  pageY: number;
}

interface Touch {
  /** When the finger moved, which a busy app learns of later. */
  timeStamp: number;
  currentTarget: unknown;
  nativeEvent?: Partial<Spot>;
}

/** A `step` may be repeated at any speed. Like a `tick`, it brings up no field to be covered. */
export type TapKind = 'step' | 'tick';

/** Where `DoubleTapGuard` lies. */
export const coveredSpot = createStore<Spot | null>(() => null);

let last: (Spot & { at: number; stepper: unknown }) | undefined;
let touchedAt: number | undefined;

export const lastTapY = (): number | undefined => last?.pageY;

/** Call it as the finger comes down. */
export function noteTouch({ timeStamp }: Touch): void {
  touchedAt = timeStamp;
}

function isSecondTap({ pageX, pageY }: Spot, at: number, control: unknown): boolean {
  if (!last || at - last.at >= DOUBLE_TAP_MS || control === last.stepper) return false;
  return Math.hypot(pageX - last.pageX, pageY - last.pageY) < TOUCH_TARGET / 2;
}

function cover(spot: Spot): void {
  coveredSpot.setState(spot, true);
  setTimeout(() => coveredSpot.setState((now) => (now === spot ? null : now), true), DOUBLE_TAP_MS);
}

/** Notes a tap, unless it is the second half of a double tap. */
export function acceptTap(touch: Touch, kind?: TapKind): boolean {
  const { timeStamp, currentTarget } = touch;
  const { pageX = 0, pageY = 0 } = touch.nativeEvent ?? {};
  const startedAt = touchedAt ?? timeStamp;
  touchedAt = undefined;
  // A press by keyboard or screen reader comes from nowhere on the screen.
  if (!pageX && !pageY) return true;
  const spot = { pageX, pageY };
  if (isSecondTap(spot, startedAt, currentTarget)) return false;
  last = { ...spot, at: timeStamp, stepper: kind === 'step' && currentTarget };
  if (!kind) cover(spot);
  return true;
}
