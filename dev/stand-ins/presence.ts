import { createStore } from 'zustand/vanilla';
import type { AppPresence } from '../../src/ports/app-presence';

export interface PresenceStandIn extends AppPresence {
  setForeground(inForeground: boolean): void;
}

export function createPresence(): PresenceStandIn {
  const store = createStore<boolean>(() => true);
  return {
    isInForeground: store.getState,
    onChange: (listener) => store.subscribe((inForeground) => listener(inForeground)),
    setForeground: (inForeground) => store.setState(inForeground),
  };
}
