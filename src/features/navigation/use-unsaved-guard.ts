import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useSheets } from '../../ui/sheets/sheets';
import { useAppNavigation } from './routes';

/** Asks before a screen with unsaved edits is left. Call the result after saving, and then leave. */
export function useUnsavedGuard(unsaved: boolean): () => void {
  const navigation = useAppNavigation();
  const sheets = useSheets();
  const released = useRef(false);

  usePreventRemove(unsaved, ({ data }) => {
    if (released.current) return navigation.dispatch(data.action);
    void sheets
      .confirm({
        title: 'Discard changes?',
        message: 'What you changed here has not been saved.',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
      })
      .then((discard) => discard && navigation.dispatch(data.action));
  });

  return () => void (released.current = true);
}
