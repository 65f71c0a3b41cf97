import { AppState } from 'react-native';
import type { AppPresence } from '../ports/app-presence';

/** An inactive iOS app, as under Control Centre, is shown no alert, so it has to buzz itself. */
function isForeground(state: string | null | undefined): boolean {
  return state === 'active' || state === 'inactive';
}

export const presence: AppPresence = {
  isInForeground: () => isForeground(AppState.currentState),
  onChange(listener) {
    let inForeground = presence.isInForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForeground(state) === inForeground) return;
      inForeground = !inForeground;
      listener(inForeground);
    });
    return () => subscription.remove();
  },
};
