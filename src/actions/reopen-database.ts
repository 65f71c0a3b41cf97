import type { AppContext } from './context';

/** RxDB repeats a failed read only after a reopening. */
export function reopenDatabase({ store }: AppContext): Promise<void> {
  return store.open();
}
