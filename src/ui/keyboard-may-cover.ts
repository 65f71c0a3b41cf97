import { createContext } from 'react';

/** True in the content of a screen that does not avoid the keyboard. */
export const KeyboardMayCover = createContext(false);
