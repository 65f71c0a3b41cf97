import { createContext } from 'react';

/** Set inside a sheet. A field calls it on each keystroke, so that the sheet asks before closing. */
export const TypingInSheet = createContext<(() => void) | null>(null);
