import { TOUCH_TARGET } from './tokens';

export const DOUBLE_TAP_MS = 300;

interface Spot {
  pageX: number;
  pageY: number;
}

let last: (Spot & { at: number; standsAlone: boolean }) | undefined;

/** For a tap that puts other controls under the finger. The rest of the screen answers at once. */
export function ignoreSecondTap(): void {
  if (last) last.standsAlone = true;
}

/** Notes a tap, unless it is the second half of a double tap that is to be ignored. */
export function acceptTap({ pageX = 0, pageY = 0 }: Partial<Spot> = {}): boolean {
  const at = performance.now();
  if (last?.standsAlone && at - last.at < DOUBLE_TAP_MS) {
    if (Math.hypot(pageX - last.pageX, pageY - last.pageY) < TOUCH_TARGET / 2) return false;
  }
  // A press by keyboard or screen reader comes from nowhere on the screen.
  last = pageX || pageY ? { pageX, pageY, at, standsAlone: false } : undefined;
  return true;
}
