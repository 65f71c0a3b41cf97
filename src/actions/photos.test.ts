import { addOpenSets, launch } from '../../test/support/app';
import { addExercise, damageOwnRows, oneStepSkill, put } from '../../test/support/own-exercises';
import { reps } from '../../test/support/workouts';
import { removeEntry } from './exercises/remove-entry';
import { editExercise } from './exercises/save-exercise';
import { holdPhotos, pickPhoto, sweepPhotos } from './photos';

let app;

beforeEach(async () => {
  app = await launch();
});

const kept = () => app.services.photos.list();

async function pick() {
  app.services.photos.willPick(Uint8Array.of(1, 2, 3));
  return (await pickPhoto(app)).name;
}

test('a replaced photo goes once the new one is saved, and not before', async () => {
  const first = await pick();
  const { exerciseId } = await addExercise(app, { imageUri: first });
  const second = await pick();

  app.services.sql.failNext({ matching: 'COMMIT' });
  await expect(editExercise(app, exerciseId, { imageUri: second })).rejects.toThrow();
  expect(await kept()).toEqual([first, second]);

  await editExercise(app, exerciseId, { imageUri: second });
  expect(await kept()).toEqual([second]);
});

test('a deleted exercise takes its photo along, while an archived one and a skill keep theirs', async () => {
  const [ofDeleted, ofArchived, ofSkill] = [await pick(), await pick(), await pick()];
  const unused = await addExercise(app, { name: 'Unused', imageUri: ofDeleted });
  const used = await addExercise(app, { name: 'Used', imageUri: ofArchived });
  await addOpenSets(app, used.variationId, [reps(5)]);
  await put(app, 'skills', oneStepSkill('dip.standard', { imageUri: ofSkill }));

  for (const { exerciseId } of [unused, used]) await removeEntry(app, { exerciseId }, 'delete');
  expect(await kept()).toEqual([ofArchived, ofSkill]);
});

test('an open editor keeps its pick while another closes above it, until it is abandoned', async () => {
  const closeSkillEditor = holdPhotos(app);
  const unsaved = await pick();
  const closeExerciseEditor = holdPhotos(app);
  const saved = await pick();
  await addExercise(app, { imageUri: saved });

  await closeExerciseEditor();
  expect(await kept()).toEqual([unsaved, saved]);
  await closeSkillEditor();
  expect(await kept()).toEqual([saved]);
});

test('a sweep that waits for the database spares what was written in the meantime', async () => {
  await pick();
  let finishWork;
  const busy = new Promise((resolve) => (finishWork = resolve));
  const work = app.store.read(() => busy);
  const sweep = sweepPhotos(app);
  await new Promise((resolve) => setTimeout(resolve));

  holdPhotos(app);
  const restored = await pick();
  finishWork();
  await Promise.all([work, sweep]);
  expect(await kept()).toEqual([restored]);
});

test.each([
  ['exercises', (imageUri) => addExercise(app, { imageUri })],
  ['skills', (imageUri) => put(app, 'skills', oneStepSkill('dip.standard', { imageUri }))],
])('nothing is swept while one of the %s cannot be read', async (collection, save) => {
  const photo = await pick();
  await save(photo);
  damageOwnRows(collection);
  await app.store.open();
  await sweepPhotos(app);
  expect(await kept()).toEqual([photo]);
});

test('a photo that cannot be removed fails no save, and goes with the next sweep', async () => {
  const { exerciseId } = await addExercise(app, { imageUri: await pick() });
  jest.spyOn(app.services.photos, 'remove').mockRejectedValueOnce(new Error('EBUSY'));
  await editExercise(app, exerciseId, { imageUri: null });
  expect(await kept()).toHaveLength(1);
  await sweepPhotos(app);
  expect(await kept()).toEqual([]);
});
