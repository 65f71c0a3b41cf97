import { FLOATING_CLEARANCE, TEXT_SCALE_LIMIT, TOUCH_TARGET, typeScale } from './tokens';

export interface Span {
  top: number;
  bottom: number;
}

const TOAST_LINES = 3;

/** The room that the rest pill and a toast take at the phone's text size. */
export function clearanceAt(fontScale: number): number {
  const growth = Math.max(0, Math.min(fontScale, TEXT_SCALE_LIMIT.pinned) - 1);
  return FLOATING_CLEARANCE + growth * TOAST_LINES * typeScale.detail.lineHeight;
}

/** How far to scroll down. Where not all fits, the headroom gives way first, then the clearance. */
export function shiftToReveal(
  target: Span,
  seen: Span,
  { headroom, clearance, fingerY = -1 }: { headroom: number; clearance: number; fingerY?: number },
): number {
  const toTop = target.top - seen.top;
  const toClear = target.bottom + clearance - seen.bottom;
  const shift = Math.max(toClear, Math.min(0, toTop - headroom));
  // On the spot of the last tap, a quick tap on it would be taken for half of a double tap.
  const meetsFinger =
    shift !== 0 && target.top < fingerY + shift && fingerY + shift < target.bottom;
  return Math.min(toTop, meetsFinger ? shift + TOUCH_TARGET : shift);
}
