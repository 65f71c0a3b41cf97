import { stage } from '../../domain/pace';
import { useSavedMessage } from '../damage/use-saved-message';
import { useAppNavigation } from '../navigation/routes';
import { openedBackup, openedCsv } from './handover';
import { useWork, type Progress } from './use-work';

type FileCommands = Record<'backUp' | 'restore' | 'importCsv' | 'exportCsv', () => Promise<void>>;

/** Each command loads its own code, so the screen opens without the zip, CSV or schema libraries. */
export function useFileCommands(progress: Progress): FileCommands {
  const navigation = useAppNavigation();
  const tellSaved = useSavedMessage();
  const backingUp = useWork(progress, { doing: 'Backing up', failed: 'No backup was made' });
  const exporting = useWork(progress, { doing: 'Exporting', failed: 'Nothing was exported' });
  const checking = useWork(progress, {
    doing: 'Checking the backup',
    failed: 'Nothing was restored',
  });
  const reading = useWork(progress, { doing: 'Reading the file', failed: 'Nothing was imported' });

  return {
    async backUp() {
      const outcome = await backingUp(async (app, pace) =>
        (await import('../../actions/transfer/back-up')).backUp(app, pace),
      );
      if (outcome === 'saved') await tellSaved('Backup saved');
    },

    async exportCsv() {
      const outcome = await exporting(async (app, pace) =>
        (await import('../../actions/transfer/export-csv')).exportCsv(app, pace),
      );
      if (outcome === 'saved') await tellSaved('Workouts exported');
    },

    async restore() {
      const backup = await checking(async (app, pace) =>
        (await import('../../actions/transfer/restore')).openBackup(app, pace),
      );
      if (!backup) return;
      openedBackup.give(backup);
      navigation.navigate('Restore');
    },

    async importCsv() {
      const opened = await reading(async (app, pace) => {
        const { openCsv, previewImport } = await import('../../actions/transfer/import-csv');
        const file = await openCsv(app, stage(pace, 0, 0.75));
        return file && { file, preview: await previewImport(app, file, {}, stage(pace, 0.75, 1)) };
      });
      if (!opened) return;
      openedCsv.give(opened);
      navigation.navigate('Import');
    },
  };
}
