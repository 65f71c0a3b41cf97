import { CATALOGUE_VERSION } from '../../catalogue/version';
import { getUserData } from '../../data/user-data';
import { photoNamesOf } from '../../domain/backup/contents';
import type { Backup } from '../../domain/backup/types';
import { writeBackup } from '../../domain/backup/write-backup';
import { FULL_SPEED, stage } from '../../domain/pace';
import { dayOf } from '../../domain/time/day';
import type { AppContext } from '../context';
import { editPreferences } from '../preferences';

export async function backUp(app: AppContext, pace = FULL_SPEED): Promise<'saved' | 'cancelled'> {
  const { clock, files, photos, region } = app.services;
  const createdAt = clock.now();
  const data = await app.store.read((db) => getUserData(db, region, stage(pace, 0, 0.2)));
  const onDisk = new Set(await photos.list());
  const backup: Backup = {
    createdAt,
    catalogueVersion: CATALOGUE_VERSION,
    data: { ...data, preferences: { ...data.preferences, lastBackupAt: createdAt } },
    photoNames: photoNamesOf(data).filter((name) => onDisk.has(name)),
    readPhoto: (name) => photos.read(name),
  };
  const outcome = await files.save({
    name: `rung-backup-${dayOf(createdAt)}.zip`,
    mimeType: 'application/zip',
    produce: (append) => writeBackup(backup, append, stage(pace, 0.2, 1)),
  });
  if (outcome === 'cancelled') return outcome;
  // A phone that is too full to note the date has been backed up all the same.
  await Promise.allSettled([editPreferences(app, () => ({ lastBackupAt: createdAt }))]);
  return outcome;
}
