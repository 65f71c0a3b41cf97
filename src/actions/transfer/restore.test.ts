import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { copyFileSync } from 'node:fs';
import { databasePath, isOnDisk, launch, look } from '../../../test/support/app';
import { randomUserData } from '../../../test/support/random-user-data';
import { backedUp, check, restore, userData } from '../../../test/support/transfer';
import { block, MONDAY_NOON, reps, workout } from '../../../test/support/workouts';
import { observeTrainedHistories } from '../../data/history/queries';
import { putUserData } from '../../data/user-data';
import { checksum } from '../../domain/checksum';
import { FULL_SPEED } from '../../domain/pace';
import { Refusal } from '../../domain/refusal';
import { deleteAllData } from '../delete-all-data';
import { savePastSession } from '../past-sessions';
import { backUp } from './back-up';
import { restoreBackup } from './restore';

/** It holds the signature of a zip entry, as a real photo can by chance. */
const PHOTO = Uint8Array.from([0xff, 0xd8, 0x50, 0x4b, 3, 4, 0x50, 0x4b, 7, 8, 0xff, 0xd9]);

async function launchFilled() {
  const app = await launch();
  const [data] = fc.sample(randomUserData, { seed: 3, numRuns: 1 });
  data.exercises[0].imageUri = data.skills[0].imageUri = 'photos/first.jpg';
  await app.services.photos.write('photos/first.jpg', PHOTO);
  await app.store.write((db) => putUserData(db, data, FULL_SPEED));
  return app;
}

const logSecret = (app) =>
  savePastSession(app, workout([block('dip.standard', [reps(5)])], { notes: 'sore left elbow' }));

/** The backup with one JSON entry changed, and its checksum made to fit. */
function edited(bytes, name, change) {
  const entries = unzipSync(bytes);
  const edit = (entry, how) => {
    const value = JSON.parse(strFromU8(entries[entry]));
    how(value);
    entries[entry] = strToU8(JSON.stringify(value));
  };
  edit(name, change);
  edit('rung-backup.json', ({ checksums }) => (checksums[name] &&= checksum(entries[name])));
  return zipSync(entries);
}

test('a backup brings back all that was deleted, records included', async () => {
  const app = await launch();
  const state = async () => [await userData(app), await look(app, observeTrainedHistories)];
  const property = fc.asyncProperty(randomUserData, async (data) => {
    await app.store.replace((db) => putUserData(db, data, FULL_SPEED));
    const bytes = await backedUp(app);
    const before = await state();
    const preferences = { ...data.preferences, lastBackupAt: MONDAY_NOON };
    expect(before[0]).toEqual({
      ...data,
      preferences,
      sessions: expect.arrayContaining(data.sessions),
    });

    await deleteAllData(app);
    await restore(app, bytes);
    expect(await state()).toEqual(before);
  });
  await fc.assert(property, { seed: 8, numRuns: 12, endOnFailure: true });
});

test('a restore says what it replaces, and leaves no text or photo of it behind', async () => {
  const app = await launchFilled();
  const bytes = await backedUp(app);
  await logSecret(app);
  const backup = await check(app, bytes);
  expect(backup.holds).toMatchObject({ routines: 1, goals: 1, photos: 1, workoutInProgress: true });
  expect(backup.replaces.workouts).toBe(backup.holds.workouts + 1);

  expect(isOnDisk('sore left elbow')).toBe(true);
  await restoreBackup(app, backup);
  expect(isOnDisk('sore left elbow')).toBe(false);
  const { exercises, skills } = await userData(app);
  expect([...app.services.photos.stored]).toEqual([[exercises[0].imageUri, PHOTO]]);
  expect(skills[0].imageUri).toBe(exercises[0].imageUri);
});

test.each(['^DROP', 'INTO "sessions', 'INTO "cache', '^COMMIT'])(
  'a failure at %s leaves everything as it was',
  async (matching) => {
    const app = await launchFilled();
    const bytes = await backedUp(app);
    await logSecret(app);
    const before = await userData(app);

    app.services.sql.failNext({ matching });
    await expect(restore(app, bytes)).rejects.toThrow('disk is full');
    expect(await userData(app)).toEqual(before);
    expect([...app.services.photos.stored]).toEqual([['photos/first.jpg', PHOTO]]);
  },
);

test('the files as a kill in the middle of a restore leaves them still hold the old data', async () => {
  const app = await launchFilled();
  const bytes = await backedUp(app);
  await logSecret(app);
  const before = await userData(app);

  const path = `${databasePath()}.killed`;
  await restoreBackup(app, await check(app, bytes), async () => {
    for (const suffix of ['', '-wal']) copyFileSync(databasePath() + suffix, path + suffix);
    expect(app.services.photos.stored.has('photos/first.jpg')).toBe(true);
  });
  expect(await userData(await launch({ path }))).toEqual(before);
});

test('a wrong file is refused by name of the cause', async () => {
  const app = await launchFilled();
  const good = await backedUp(app);
  const before = await userData(app);
  const { 'photos/first.jpg': photo, ...withoutPhoto } = unzipSync(good);
  const workouts = (change) => edited(good, 'workouts/1.json', change);
  const dangling = workouts(([first]) => (first.blocks[0].variationId = 'nowhere'));

  for (const [bytes, cause] of [
    ['Date,Exercise,Reps', 'not a Rung backup'],
    [zipSync({ 'holiday.txt': PHOTO }), 'not a Rung backup'],
    [good.slice(0, -40), 'the file is incomplete'],
    [zipSync(withoutPhoto), 'photos/first.jpg is missing'],
    [zipSync({ ...withoutPhoto, 'photos/first.jpg': photo.slice(1) }), 'not as it was saved'],
    [edited(good, 'rung-backup.json', (manifest) => manifest.version++), 'newer version'],
    [
      edited(good, 'rung-backup.json', ({ checksums }) => (checksums['photos/../a.jpg'] = 1)),
      'wrong value',
    ],
    [workouts(([first]) => (first.blocks[0].sets[0].reps = 1000)), 'wrong value'],
    [workouts((all) => all.push(all[0])), 'the same entry twice'],
    [workouts((all) => all.push({ ...all.at(-1), id: 'second' })), 'two workouts in progress'],
    [dangling, 'does not hold (nowhere)'],
    [
      edited(dangling, 'rung-backup.json', (manifest) => manifest.catalogueVersion++),
      'newer version',
    ],
  ]) {
    await expect(restore(app, bytes)).rejects.toThrow(cause);
  }
  expect(await userData(app)).toEqual(before);
});

test('a backup with bytes changed is refused, or else reads exactly as it was saved', async () => {
  const app = await launchFilled();
  const good = await backedUp(app);
  const { data } = await check(app, good);
  const changes = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(changes, async (changed) => {
    const bytes = good.slice();
    for (const [place, value] of changed) bytes[place % bytes.length] = value;
    await check(app, bytes).then(
      (backup) =>
        expect([backup.data, backup.readPhoto('photos/first.jpg')]).toEqual([data, PHOTO]),
      (error) => expect(error).toBeInstanceOf(Refusal),
    );
  });
  await fc.assert(property, { seed: 8, numRuns: 1000 });
});

test('a backup with any one value changed is refused, or else restores', async () => {
  const app = await launchFilled();
  const good = await backedUp(app);
  const placesIn = (holder) =>
    Object.entries(holder).flatMap(([key, value]) => [
      { holder, key },
      ...(value && typeof value === 'object' ? placesIn(value) : []),
    ]);
  const property = fc.asyncProperty(
    fc.constantFrom('library.json', 'workouts/1.json'),
    fc.nat(),
    fc.constantFrom(undefined, null, -1, 0.5, 1e15, '', 'constructor', 'own', [], {}, true),
    async (name, place, value) => {
      const bytes = edited(good, name, (content) => {
        const places = placesIn(content);
        const { holder, key } = places[place % places.length];
        holder[key] = value;
      });
      await restore(app, bytes).catch((error) => expect(error).toBeInstanceOf(Refusal));
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 100 });
});

test('a backup of a log that has lost an exercise or a photo can still be restored', async () => {
  const app = await launchFilled();
  await savePastSession(app, workout([block('lost', [reps(5)])]));
  await app.services.photos.removeAll();
  await restore(app, await backedUp(app));
  expect((await userData(app)).exercises).toMatchObject([
    { name: 'Unknown exercise' },
    { imageUri: null },
  ]);
});

test('only a backup that was saved counts as the last one', async () => {
  const app = await launch();
  app.services.files.willEndSave('cancelled');
  expect(await backUp(app)).toBe('cancelled');
  expect((await userData(app)).preferences.lastBackupAt).toBeNull();
});
