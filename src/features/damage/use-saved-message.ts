import { readUnreadable } from '../../actions/damage';
import { describeUnreadable } from '../../domain/damage';
import { useSheets } from '../../ui/sheets/sheets';
import { useToast } from '../../ui/toasts';
import { useRun } from '../app-state/use-run';

/** Announces a saved backup or export. If it lacks something, that is too much for a toast. */
export function useSavedMessage(): (title: string) => Promise<void> {
  const run = useRun('The file was saved, but could not be checked');
  const sheets = useSheets();
  const toast = useToast();
  return async (title) => {
    const { value: leftOut } = await run(readUnreadable);
    if (!leftOut) return;
    if (leftOut.length === 0) return void toast({ title });
    await sheets.ask({
      title,
      message: `The file leaves out ${describeUnreadable(leftOut)} that could not be read, and holds everything else. Keep your earlier backups too.`,
      answers: [],
      cancelLabel: 'OK',
    });
  };
}
