import { activeSession, addOpenSets, launch, logSets, look } from '../../../test/support/app';
import {
  addExercise,
  addVariation,
  oneStepSkill,
  put,
  stored,
  storedCatalogue,
} from '../../../test/support/own-exercises';
import { block, reps, routine, workout } from '../../../test/support/workouts';
import { observeHistories } from '../../data/history/queries';
import { movementName } from '../../domain/catalogue/movement-name';
import { allSets } from '../../domain/sessions/sets';
import { savePastSession } from '../past-sessions';
import { createExercise, editExercise } from './save-exercise';
import { saveVariation } from './save-variation';

let app, exerciseId, variationId;

beforeEach(async () => {
  app = await launch();
  ({ exerciseId, variationId } = await addExercise(app, { name: '  Towel climb ' }));
});

const history = async () => (await look(app, observeHistories, [variationId])).get(variationId);
const train = (sets, more) => savePastSession(app, workout([block(variationId, sets)], more));

test('a new exercise has a standard variation, and is there after a restart', async () => {
  const catalogue = await storedCatalogue(await launch());
  expect(catalogue.findExercise(exerciseId)).toMatchObject({ name: 'Towel climb', builtIn: false });
  expect(catalogue.variationsOf(exerciseId)).toMatchObject([{ id: variationId, name: 'standard' }]);
});

test('a name that exists is refused', async () => {
  await expect(addExercise(app, { name: 'towel-climbs' })).rejects.toThrow('“Towel climb” already');
  await expect(editExercise(app, exerciseId, { name: 'Dips' })).rejects.toThrow('“Dip” already');
  await expect(addVariation(app, 'pull-up', 'Negatives')).rejects.toThrow('“Negative” already');
});

test('bundled entries are read-only, and a copy keeps their figures but not their other names', async () => {
  await expect(editExercise(app, 'pull-up', { name: 'Mine' })).rejects.toThrow('Duplicate to edit');
  const ids = { exerciseId: 'pull-up', variationId: 'pull-up.negative' };
  await expect(saveVariation(app, ids, { name: 'mine' })).rejects.toThrow('Duplicate to edit');

  const { exercise } = await createExercise(app, { name: 'Pull-up copy' }, 'pull-up');
  const { variationsOf } = await storedCatalogue(app);
  expect(variationsOf(exercise.id)).toEqual(
    variationsOf('pull-up').map((original) => ({
      ...original,
      id: expect.not.stringContaining('pull-up'),
      exerciseId: exercise.id,
      figureId: original.id,
      aliases: [],
      builtIn: false,
    })),
  );
});

test('renaming keeps the records', async () => {
  await train([reps(5), reps(6)]);
  const before = await history();
  await editExercise(app, exerciseId, { name: 'Rope haul' });
  await saveVariation(app, { exerciseId, variationId }, { name: 'legless' });
  expect(movementName((await storedCatalogue(app)).movement(variationId))).toBe(
    'Rope haul (legless)',
  );
  expect(await history()).toEqual(before);
});

test('marking a variation assisted lets its assisted sets master a step', async () => {
  await put(app, 'skills', oneStepSkill(variationId));
  await train([reps(8, -20)]);
  expect((await history()).earned).toEqual({});
  await saveVariation(app, { exerciseId, variationId }, { name: 'Standard', assisted: true });
  expect((await history()).earned).toHaveProperty('own-step');
  expect(movementName((await storedCatalogue(app)).movement(variationId))).toBe('Towel climb');
});

describe('switching between counted and timed', () => {
  test.each([
    ['a finished workout', () => train([reps(5)])],
    ['a warm-up', () => train([reps(5, null, { kind: 'warmup' })])],
    ['the active workout', () => logSets(app, variationId, [reps(5)])],
  ])('is refused once a set is done in %s, though weighted is still allowed', async (_, log) => {
    await log();
    await expect(editExercise(app, exerciseId, { type: 'hold' })).rejects.toThrow('logged sets');
    await editExercise(app, exerciseId, { type: 'weighted' });
    expect((await storedCatalogue(app)).findExercise(exerciseId).type).toBe('weighted');
  });

  test('carries routines, steps and unticked sets over, and no other exercise’s', async () => {
    const targets = { targetReps: 20, targetRepsMax: 30, setPlan: [reps(20)] };
    const before = routine([
      { variationId, ...targets },
      { variationId: 'dip.standard', ...targets },
    ]);
    await put(app, 'routines', before);
    await put(app, 'skills', oneStepSkill(variationId));
    await train([reps(15, null, { done: false })]);
    await addOpenSets(app, variationId, [reps(15)]);

    await editExercise(app, exerciseId, { type: 'hold' });

    expect((await stored(app, 'routines'))[0].items).toMatchObject([
      {
        targetReps: null,
        targetRepsMax: null,
        targetHoldSec: 20,
        setPlan: [{ reps: null, holdSec: 20 }],
      },
      before.items[1],
    ]);
    const { step } = (await storedCatalogue(app)).findStep('own-step');
    expect(step).toMatchObject({ criterionType: 'hold', criterionValue: 8 });
    const timed = { reps: null, holdSec: 15, done: false };
    expect((await stored(app, 'sessions')).flatMap(allSets)).toMatchObject([timed, timed]);
  });

  test('keeps a long hold within the limit for reps', async () => {
    await editExercise(app, exerciseId, { type: 'hold' });
    await put(app, 'routines', routine([{ variationId, targetHoldSec: 1200 }]));
    await editExercise(app, exerciseId, { type: 'reps' });
    const [{ items }] = await stored(app, 'routines');
    expect(items).toMatchObject([{ targetReps: 999, targetHoldSec: null }]);
  });
});

describe('when it no longer moves the body', () => {
  const turnOff = () => editExercise(app, exerciseId, { usesBodyWeight: false });

  test('its estimate leaves the body out', async () => {
    await train([reps(6, 20)], { bodyWeightKg: 80 });
    expect((await history()).bests.e1rm.value).toBeCloseTo(120);
    await turnOff();
    expect((await history()).bests.e1rm.value).toBeCloseTo(24);
  });

  test('sets done with assistance forbid it', async () => {
    await train([reps(6, -20)]);
    await expect(turnOff()).rejects.toThrow('logged with assistance');
    expect((await storedCatalogue(app)).findExercise(exerciseId).usesBodyWeight).toBe(true);
  });

  test('assistance that was only planned is cleared', async () => {
    const banded = reps(5, -20, { band: { name: 'Red', colour: 'red' } });
    await put(app, 'routines', routine([{ variationId, targetWeightKg: -20, setPlan: [banded] }]));
    await addOpenSets(app, variationId, [banded, reps(5, 10)]);
    await turnOff();
    const [{ items }] = await stored(app, 'routines');
    expect(items[0]).toEqual(expect.objectContaining({ targetWeightKg: null, setPlan: [reps(5)] }));
    expect(allSets(await activeSession(app)).map(({ weightKg }) => weightKg)).toEqual([null, 10]);
  });
});
