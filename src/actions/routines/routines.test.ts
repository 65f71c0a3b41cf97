import { launch, logSets, look, settle } from '../../../test/support/app';
import {
  block,
  catalogue,
  DAY,
  MONDAY_NOON,
  newId,
  reps,
  routine,
  workout,
} from '../../../test/support/workouts';
import { observeDueRoutine } from '../../data/routines';
import { observeRecentSessions } from '../../data/sessions';
import { describeSetPlan } from '../../domain/routines/describe-routine';
import { routineFromSession } from '../../domain/routines/from-session';
import { valuesOf } from '../../domain/sessions/sets';
import { judgeSet } from '../../domain/skills/criterion';
import { toShown } from '../../domain/units/weight';
import { logBodyWeight } from '../body-weight';
import { savePastSession } from '../past-sessions';
import { changeSettings } from '../preferences';
import { startSession } from '../start-session';
import { deleteRoutine, duplicateRoutine, readRoutines, saveRoutine } from './edit-routines';
import { importSteps } from './import-steps';

const PULL_UP = 'pull-up.standard';
const named = (name, createdAt = 0) => routine([{ variationId: PULL_UP }], { name, createdAt });
const doneOn = ({ id }, daysAgo) =>
  workout([block(PULL_UP, [reps(5)])], {
    sourceRoutineId: id,
    startedAt: MONDAY_NOON - daysAgo * DAY,
  });
const start = async (app, { id }) =>
  (await startSession(app, { from: 'routine', routineId: id })).session;

describe('the due routine', () => {
  test('is the first never done, then the one done longest ago, and never an empty one', async () => {
    const app = await launch();
    const due = async () => (await look(app, observeDueRoutine))?.name;
    await saveRoutine(app, routine([]));
    expect(await due()).toBeUndefined();

    const [push, legs] = [named('Push', 1), named('Legs', 2)];
    for (const one of [legs, push]) await saveRoutine(app, one);
    expect(await due()).toBe('Push');
    await savePastSession(app, doneOn(push, 9));
    expect(await due()).toBe('Legs');
    await savePastSession(app, doneOn(legs, 5));
    expect(await due()).toBe('Push');
    await savePastSession(app, doneOn(push, 1));
    expect(await due()).toBe('Legs');
  });

  test('is not read again when a set is ticked', async () => {
    const app = await launch();
    const [done, neverDone] = [named('Push'), named('Legs')];
    for (const one of [done, neverDone]) await saveRoutine(app, one);
    await savePastSession(app, doneOn(done, 1));
    const reads = () =>
      app.services.sql.statements.filter(({ sql }) => /^SELECT.*sourceRoutineId/s.test(sql));

    app.services.sql.startLog();
    const watching = app.store.observe(observeDueRoutine).subscribe();
    await settle(app);
    expect(reads()).toHaveLength(2);
    await start(app, done);
    await logSets(app, PULL_UP, [reps(5), reps(6)]);
    await settle(app);
    watching.unsubscribe();
    expect(reads()).toHaveLength(2);
  });
});

test('deleting a routine leaves its workouts', async () => {
  const app = await launch();
  const plan = named('Push');
  await saveRoutine(app, plan);
  await savePastSession(app, doneOn(plan, 1));
  await deleteRoutine(app, plan.id);
  expect(await readRoutines(app)).toEqual([]);
  expect(await look(app, observeRecentSessions, 3)).toHaveLength(1);
});

test('duplicates get names of their own that still fit', async () => {
  const app = await launch();
  const [short, long] = [named('Push'), named('x'.repeat(60))];
  const names = [];
  for (const source of [short, short, long]) {
    await saveRoutine(app, source);
    names.push((await duplicateRoutine(app, source.id)).name);
  }
  expect(names).toEqual(['Push copy', 'Push copy 2', `${'x'.repeat(58)} 2`]);
});

describe('importing steps', () => {
  test('appends them with their criteria as targets, in at least three sets', async () => {
    const app = await launch();
    const plan = named('Pull');
    await saveRoutine(app, plan);
    await importSteps(app, catalogue.findSkill('front-lever').steps.slice(-2), {
      routineId: plan.id,
    });
    expect((await readRoutines(app))[0].items).toMatchObject([
      { variationId: PULL_UP },
      { variationId: 'front-lever.half-lay', targetSets: 3, targetHoldSec: 10, restSec: 90 },
      { variationId: 'front-lever.full', targetSets: 3, targetHoldSec: 6 },
    ]);
  });

  test.each([
    ['kg', 20],
    ['lb', 42.5],
  ])(
    'gives a weighted step a load in %s that plates make and the step accepts',
    async (unit, load) => {
      const app = await launch();
      await changeSettings(app, { unit });
      await logBodyWeight(app, { day: '2026-06-01', weightKg: 77 });
      await savePastSession(app, workout([block(PULL_UP, [reps(12)])]));
      const { step } = catalogue.findStep('weighted-pull-up:plus-25');
      const [set] = (await start(app, await importSteps(app, [step], { newName: 'Heavy' })))
        .blocks[0].sets;
      expect(toShown(set.weightKg, unit)).toBe(load);
      expect(judgeSet(set, step, catalogue.movement(PULL_UP).variation, 77)).toBe('counts');
    },
  );
});

describe('a workout saved as a routine', () => {
  const band = { name: 'Thin red', colour: 'red' };
  const [warmUp, drop] = [reps(10, 40, { kind: 'warmup' }), reps(12, 60, { kind: 'drop' })];
  const source = workout([
    block('back-squat.barbell', [warmUp, reps(5, 100), reps(7, 100, { kind: 'failure' }), drop], {
      restSec: 180,
      note: 'Belt',
    }),
    block(PULL_UP, [reps(6, -15, { band })], { groupId: 'pair', restSec: 0 }),
    block('pistol-squat.standard', [reps(4, null, { sides: { left: 5, right: 4 } })], {
      groupId: 'pair',
      restSec: 60,
    }),
  ]);
  const saved = routineFromSession(source, 0, { catalogue, defaultRestSec: 90, newId });
  const shape = ({ blocks }) =>
    blocks.map(({ variationId, groupId, restSec, note, sets }) => [
      variationId,
      groupId,
      restSec,
      note,
      sets.map(valuesOf),
    ]);

  test.each([[[]], [[source]]])('starts as that workout again (%#)', async (history) => {
    const app = await launch();
    for (const session of history) await savePastSession(app, session);
    await saveRoutine(app, saved);
    expect(shape(await start(app, saved))).toEqual(shape(source));
  });

  test('shows what its items carry', () => {
    expect(saved.items[0]).toMatchObject({
      targetSets: 3,
      targetReps: 5,
      targetRepsMax: 7,
      targetWeightKg: 100,
    });
    expect(saved.items.map(({ setPlan }) => describeSetPlan(setPlan))).toEqual([
      ['1 warm-up', '1 drop set', '1 set to failure'],
      ['Band: Thin red'],
      ['Left and right'],
    ]);
  });

  test('keeps all of that when its targets are edited', async () => {
    const app = await launch();
    const items = saved.items.map((item) => ({ ...item, targetReps: 3, targetsEditedAt: 1 }));
    await saveRoutine(app, { ...saved, items });
    expect((await start(app, saved)).blocks.map(({ sets }) => sets.map(valuesOf))).toEqual([
      [warmUp, reps(3, 100), reps(3, 100, { kind: 'failure' }), drop],
      [reps(3, -15, { band })],
      [reps(3, null, { sides: { left: 3, right: 3 } })],
    ]);
  });
});
