import { isOnDisk, launch, logSets } from '../../test/support/app';
import { block, catalogue, reps, routine, workout } from '../../test/support/workouts';
import { putAll } from '../data/documents';
import { getPreferences } from '../data/preferences';
import { logBodyWeight } from './body-weight';
import { deleteAllData } from './delete-all-data';
import { savePastSession } from './past-sessions';
import { changeSettings } from './preferences';

const SECRET = 'my left elbow hurts';
const noted = () => workout([block('dip.standard', [reps(5)])], { notes: SECRET });

test('Delete all data leaves the catalogue and nothing else', async () => {
  const app = await launch();
  const { photos, region } = app.services;
  await savePastSession(app, noted());
  await logSets(app, 'dip.standard', [reps(6)]);
  await changeSettings(app, { unit: 'lb' });
  await logBodyWeight(app, { day: '2026-06-15', weightKg: 80 });
  await photos.write('photos/a.jpg', new Uint8Array([1]));
  await app.store.write(async (db) => {
    await putAll(db.routines, [routine([])]);
    await putAll(db.progress, [{ skillId: 'dip', goal: null, decisions: {} }]);
  });
  expect(isOnDisk(SECRET)).toBe(true);

  await deleteAllData(app);

  await app.store.read(async (db) => {
    for (const name of ['sessions', 'routines', 'progress', 'weights', 'cache']) {
      expect(await db[name].find().exec()).toEqual([]);
    }
    expect((await getPreferences(db, region)).settings.unit).toBe('kg');
    expect(await db.variations.count().exec()).toBe(catalogue.variations.length);
  });
  expect(await photos.list()).toEqual([]);
  expect(isOnDisk(SECRET)).toBe(false);
});
