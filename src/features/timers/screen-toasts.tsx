import type { ReactNode } from 'react';
import { ToastOutlet } from '../../ui/toasts';
import { useAppState } from '../app-state/hooks';
import { overlayOf } from './timer-view';

/** While a timer fills the screen, toasts appear there instead. */
export function ScreenToasts(): ReactNode {
  return useAppState(overlayOf) === null && <ToastOutlet />;
}
