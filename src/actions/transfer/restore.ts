import { CATALOGUE_VERSION } from '../../catalogue/version';
import { getCatalogue } from '../../data/catalogue';
import { getContents, putUserData } from '../../data/user-data';
import { contentsOf, countWorkouts, type Contents } from '../../domain/backup/contents';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/format';
import { readBackup } from '../../domain/backup/read-backup';
import { fitToCatalogue } from '../../domain/backup/references';
import type { Backup, UserData } from '../../domain/backup/types';
import { FULL_SPEED, stage, type Pace } from '../../domain/pace';
import type { Services } from '../../ports/services';
import type { AppContext } from '../context';
import { holdPhotos } from '../photos';
import { readPickedFile } from './picked-file';

export interface CheckedBackup extends Backup {
  fileName: string;
  holds: Contents;
  replaces: Contents;
}

/** Has the trainee choose a backup, and checks all of it. Changes nothing. Null on cancelling. */
export async function openBackup(
  { store, services }: AppContext,
  pace = FULL_SPEED,
): Promise<CheckedBackup | null> {
  const limit = { megabytes: MAX_BACKUP_MEGABYTES, kind: 'A backup' };
  const file = await readPickedFile(services.files, limit, stage(pace, 0, 0.2));
  if (!file) return null;
  const backup = await readBackup(file.bytes, stage(pace, 0.2, 1));
  const data = fitToCatalogue(backup, await store.read(getCatalogue), CATALOGUE_VERSION);
  return {
    ...backup,
    data,
    fileName: file.name,
    holds: { ...contentsOf(data, countWorkouts(data)), photos: backup.photoNames.length },
    replaces: await store.read((db) => getContents(db, services.region)),
  };
}

/** Under new names, so that the present photos are whole until the restore has been committed. */
async function storePhotos(services: Services, backup: Backup, pace: Pace): Promise<UserData> {
  const newNames = new Map<string | null, string>();
  for (const name of backup.photoNames) {
    const newName = `photos/${services.newId()}${name.slice(name.lastIndexOf('.'))}`;
    await services.photos.write(newName, await backup.readPhoto(name));
    await pace(newNames.set(name, newName).size / backup.photoNames.length);
  }
  const renamed = <Entry extends { imageUri: string | null }>(entry: Entry): Entry => ({
    ...entry,
    imageUri: newNames.get(entry.imageUri) ?? null,
  });
  const { exercises, skills } = backup.data;
  return { ...backup.data, exercises: exercises.map(renamed), skills: skills.map(renamed) };
}

/** Replaces everything on the phone with the backup, or changes nothing. */
export async function restoreBackup(
  app: AppContext,
  backup: CheckedBackup,
  pace = FULL_SPEED,
): Promise<void> {
  const releaseAndSweep = holdPhotos(app);
  try {
    await app.store.replace(async (db) => {
      const data = await storePhotos(app.services, backup, stage(pace, 0, 0.2));
      await putUserData(db, data, stage(pace, 0.2, 1));
    });
  } finally {
    await releaseAndSweep();
  }
}
