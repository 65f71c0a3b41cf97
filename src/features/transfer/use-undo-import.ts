import { undoImport } from '../../actions/transfer/undo-import';
import { describeUndo } from '../../domain/import/describe-import';
import type { PastImport } from '../../domain/import/types';
import { useSheets } from '../../ui/sheets/sheets';
import { useToast } from '../../ui/toasts';
import { useFormat } from '../app-state/hooks';
import { useWork, type Progress } from './use-work';

/** Asks first, and resolves to whether the import was undone. */
export function useUndoImport(progress: Progress): (past: PastImport) => Promise<boolean> {
  const format = useFormat();
  const sheets = useSheets();
  const toast = useToast();
  const work = useWork(progress, { doing: 'Undoing', failed: 'The import was not undone' });
  return async ({ id, fileName, ...counts }) => {
    const confirmed = await sheets.confirm({
      title: 'Undo this import?',
      detail: fileName,
      message: describeUndo(counts, format),
      confirmLabel: counts.updated > 0 ? 'Undo its changes' : 'Remove workouts',
    });
    const undone =
      confirmed && (await work((app, pace) => undoImport(app, id, pace).then(() => true)));
    if (undone) toast({ title: 'Import undone' });
    return undone ?? false;
  };
}
