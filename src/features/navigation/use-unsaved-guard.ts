import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { DISCARD_CHANGES, useSheets } from '../../ui/sheets/sheets';
import { useAppNavigation } from './routes';

/** Asks before a screen with unsaved edits is left. Call the result after saving, and then leave. */
export function useUnsavedGuard(unsaved: boolean): () => void {
  const navigation = useAppNavigation();
  const sheets = useSheets();
  const released = useRef(false);

  usePreventRemove(unsaved, ({ data }) => {
    if (released.current) return navigation.dispatch(data.action);
    void sheets
      .confirm(DISCARD_CHANGES)
      .then((discard) => discard && navigation.dispatch(data.action));
  });

  return () => void (released.current = true);
}
