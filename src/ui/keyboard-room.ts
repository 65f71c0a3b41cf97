import { createContext } from 'react';

/** True inside a screen that makes room for the keyboard. */
export const KeyboardRoom = createContext(false);
