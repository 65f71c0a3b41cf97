import { useDeferredValue, type ReactNode } from 'react';

/** How many rows to draw: at first only those that fill a phone's screen, then all in a background render. */
export function useDrawnCount(firstScreenful: number): number {
  return useDeferredValue(Infinity, firstScreenful);
}

/** The end of a screen's content. It follows in a background render, while the screen slides in. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDrawnCount(0) > 0 && children;
}
