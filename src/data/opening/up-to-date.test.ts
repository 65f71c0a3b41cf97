import { launch, look } from '../../../test/support/app';
import {
  addExercise,
  addVariation,
  oneStepSkill,
  put,
  stored,
  storedCatalogue,
} from '../../../test/support/own-exercises';
import {
  block,
  catalogue as current,
  reps,
  routine,
  workout,
} from '../../../test/support/workouts';
import { savePastSession } from '../../actions/past-sessions';
import { saveVariationNote } from '../../actions/preferences';
import { CATALOGUE_VERSION } from '../../catalogue/version';
import { movementName } from '../../domain/catalogue/movement-name';
import { newExercise, newVariation } from '../../domain/catalogue/new-entries';
import { searchMovements } from '../../domain/catalogue/search';
import { removeByIds } from '../documents';
import { CACHE_VERSION } from '../history/cache-documents';
import { observeTrainedHistories } from '../history/queries';
import { getStoredValues, putStoredValues } from '../preferences';

const [{ skill, step }] = current.stepsUsing('pull-up.negative');
const goal = { createdAt: 1, archived: false };

const markInstalled = (app, installed) =>
  app.store.write((db) => putStoredValues(db, { installed }));

/** An earlier catalogue: other names, a harder step, one variation fewer, and entries since dropped. */
async function installEarlierRelease(app) {
  await put(app, 'exercises', { ...current.findExercise('pull-up'), name: 'Heave' });
  await put(app, 'variations', { ...current.movement(step.variationId).variation, name: 'slow' });
  await put(app, 'skills', { ...skill, steps: [{ ...step, criterionValue: 50 }] });
  const { id: addedSince } = current.variationsOf('pull-up').at(-1);
  await app.store.write((db) => removeByIds(db.variations, [addedSince]));
  for (const id of ['dropped', 'adopted']) {
    await put(app, 'exercises', { ...newExercise(id, id, 0), builtIn: true });
    await put(app, 'variations', { ...newVariation(`${id}.standard`, id), builtIn: true });
    await put(app, 'skills', { ...oneStepSkill(''), id, steps: [], builtIn: true });
  }
  await markInstalled(app, { catalogue: CATALOGUE_VERSION - 1, cache: CACHE_VERSION });
}

async function train(app) {
  const ids = [
    step.variationId,
    'dropped.standard',
    await addVariation(app, 'pull-up', 'towel'),
    await addVariation(app, 'adopted', 'mine'),
    (await addExercise(app)).variationId,
  ];
  const sets = [0, 1, 2, 3, 4].map((more) => reps(step.criterionValue + more));
  await put(app, 'skills', oneStepSkill('dropped.standard'));
  await put(app, 'routines', routine(ids.map((variationId) => ({ variationId }))));
  const decisions = { [skill.steps[0].id]: { mastered: true, decidedAt: 1 } };
  await put(app, 'progress', { skillId: skill.id, goal, decisions });
  await put(app, 'progress', { skillId: 'adopted', goal, decisions: {} });
  await saveVariationNote(app, 'dropped.standard', 'Third rung');
  await savePastSession(app, workout(ids.map((id) => block(id, sets))));
}

async function userData(app) {
  const collections = ['exercises', 'variations', 'skills', 'routines', 'sessions', 'progress'];
  const documents = (await Promise.all(collections.map((name) => stored(app, name)))).flat();
  const histories = [...(await look(app, observeTrainedHistories)).values()];
  return {
    documents: documents.filter(({ id, builtIn }) => !builtIn && id !== 'adopted'),
    notes: (await app.store.read(getStoredValues)).variationNotes,
    records: histories.map(({ earned, ...history }) => history),
  };
}

const earnedSteps = async (app) =>
  Object.keys((await look(app, observeTrainedHistories)).get(step.variationId).earned);

test('a catalogue update reaches an existing install and loses nothing', async () => {
  const earlier = await launch();
  await installEarlierRelease(earlier);
  await train(earlier);
  const before = await userData(earlier);
  expect(before.records).toHaveLength(5);
  expect(await earnedSteps(earlier)).not.toContain(step.id);

  const app = await launch();

  expect(await userData(app)).toEqual(before);
  expect(await earnedSteps(app)).toContain(step.id);
  const catalogue = await storedCatalogue(app);
  expect(catalogue.variationsOf('pull-up').map(({ name }) => name)).toEqual([
    ...current.variationsOf('pull-up').map(({ name }) => name),
    'towel',
  ]);
  const listed = searchMovements(catalogue, '').map(movementName);
  expect(listed).toEqual(
    expect.arrayContaining(['Pull-up (negative)', 'Pull-up (towel)', 'adopted (mine)']),
  );
  expect(listed).not.toContain('dropped');
  expect(movementName(catalogue.movement('dropped.standard'))).toBe('dropped');
  expect(catalogue.findSkill('dropped').archived).toBe(true);
  for (const adopted of [catalogue.findExercise('adopted'), catalogue.findSkill('adopted')]) {
    expect(adopted).toMatchObject({ builtIn: false, archived: false });
  }
});

test('only a launch with a new catalogue writes it, not one with a new cache', async () => {
  const app = await launch();
  async function launchWritesCatalogue() {
    app.services.sql.startLog();
    await app.store.open();
    return app.services.sql.writes.some(({ sql }) =>
      /INTO "(exercises|variations|skills)/.test(sql),
    );
  }

  await markInstalled(app, { catalogue: CATALOGUE_VERSION - 1, cache: CACHE_VERSION });
  expect(await launchWritesCatalogue()).toBe(true);
  expect(await launchWritesCatalogue()).toBe(false);
  await markInstalled(app, { catalogue: CATALOGUE_VERSION, cache: CACHE_VERSION - 1 });
  expect(await launchWritesCatalogue()).toBe(false);
});
