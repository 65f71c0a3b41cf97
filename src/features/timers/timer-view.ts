import type { AppState } from '../app-state/app-state';

/** Which timer, if any, fills the screen. */
export function overlayOf({
  activeSession,
  rest,
  restView,
  preferences,
}: AppState): 'hold' | 'rest' | null {
  if (activeSession?.timers.hold) return 'hold';
  if (!activeSession || !rest) return null;
  const minimised =
    restView?.afterSetId === rest.afterSetId
      ? restView.minimised
      : activeSession.timers.restMinimised || preferences.settings.restStartsMinimised;
  return minimised ? null : 'rest';
}
