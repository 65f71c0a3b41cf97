import { activeSession, launch } from '../../test/support/app';
import {
  block,
  DAY,
  MONDAY_NOON,
  newId,
  reps,
  routine,
  workout,
} from '../../test/support/workouts';
import { putAll } from '../data/documents';
import { addExercise } from '../domain/sessions/add-exercise';
import { valuesOf } from '../domain/sessions/sets';
import { editActiveSession, readHistoriesBefore } from './active-session';
import { logBodyWeight } from './body-weight';
import { savePastSession } from './past-sessions';
import { startSession } from './start-session';

const SQUAT = 'back-squat.barbell';
const daysAgo = (days) => MONDAY_NOON - days * DAY;
const rowsOf = (session) => session.blocks.map(({ sets }) => sets.map(valuesOf));
const warmUp = reps(10, 40, { kind: 'warmup' });

async function launchWith(sessions, routines = []) {
  const app = await launch();
  for (const session of sessions) await savePastSession(app, session);
  await app.store.write((db) => putAll(db.routines, routines));
  return app;
}

async function add(app, variationId) {
  const { session } = await startSession(app, { from: 'empty' });
  const position = { sessionId: session.id, startedAt: session.startedAt };
  const histories = await readHistoriesBefore(app, position, [variationId]);
  await editActiveSession(app, addExercise(variationId, histories.get(variationId), newId));
  return rowsOf(await activeSession(app)).at(-1);
}

async function startRoutine(plan, sessions = []) {
  const app = await launchWith(sessions, [plan]);
  return (await startSession(app, { from: 'routine', routineId: plan.id })).session;
}

test('two starts at once make one session', async () => {
  const app = await launch();
  const starts = await Promise.all([1, 2].map(() => startSession(app, { from: 'empty' })));
  expect(starts.map(({ started }) => started)).toEqual([true, false]);
  expect(await app.store.read((db) => db.sessions.count().exec())).toBe(1);
});

test("a clone has the source's rows, today's body weight, no notes and nothing done", async () => {
  const sets = [warmUp, reps(5, 100, { rpe: 9, doneAt: 1 }), reps(4, 100, { done: false })];
  const source = workout([block(SQUAT, sets, { note: 'Belt', restSec: 180 })], {
    title: 'Legs',
    notes: 'Tired',
    bodyWeightKg: 80,
  });
  const app = await launchWith([source]);
  await logBodyWeight(app, { day: '2026-06-14', weightKg: 78 });

  const { session } = await startSession(app, { from: 'clone', sessionId: source.id });

  expect(session).toMatchObject({ title: 'Legs', notes: '', bodyWeightKg: 78 });
  expect(session.startedAt).toBe(MONDAY_NOON);
  expect(session.blocks).toMatchObject([{ note: '', restSec: 180 }]);
  expect(session.blocks[0].sets).toEqual(
    rowsOf(source)[0].map((row) => ({ ...row, id: expect.any(String), done: false })),
  );
});

describe('an added exercise', () => {
  test('has one blank row the first time', async () => {
    expect(await add(await launch(), SQUAT)).toEqual([reps(null)]);
  });

  test('repeats the latest workout by date that has done sets of it', async () => {
    const app = await launchWith([
      workout([block(SQUAT, [reps(1, 1, { done: false })])], { startedAt: daysAgo(1) }),
      workout([block(SQUAT, [warmUp, reps(5, 100)])], { startedAt: daysAgo(2) }),
      workout([block(SQUAT, [reps(5, 90)])], { startedAt: daysAgo(400) }),
    ]);
    expect(await add(app, SQUAT)).toEqual([warmUp, reps(5, 100)]);
  });

  test('matches a second block with the second block of last time', async () => {
    const app = await launchWith([
      workout([block(SQUAT, [reps(3, 120)]), block(SQUAT, [reps(8, 80)])]),
    ]);
    expect(await add(app, SQUAT)).toEqual([reps(3, 120)]);
    expect(await add(app, SQUAT)).toEqual([reps(8, 80)]);
  });
});

describe('a routine', () => {
  const item = { variationId: SQUAT, targetSets: 2, targetReps: 8, targetWeightKg: 60 };

  test('gives its name, and its targets when there is no history', async () => {
    const session = await startRoutine(routine([item]));
    expect(session.title).toBe('Pull day');
    expect(rowsOf(session)).toEqual([[reps(8, 60), reps(8, 60)]]);
  });

  test('fills its target sets from previous work sets, never from warm-ups', async () => {
    const session = await startRoutine(routine([item]), [
      workout([block(SQUAT, [warmUp, reps(9, 65)])]),
    ]);
    expect(rowsOf(session)).toEqual([[reps(9, 65), reps(9, 65)]]);
  });

  test('prefers its own last workout to a later, heavier one', async () => {
    const light = routine([item]);
    const session = await startRoutine(light, [
      workout([block(SQUAT, [reps(10, 60), reps(9, 60)])], {
        startedAt: daysAgo(5),
        sourceRoutineId: light.id,
      }),
      workout([block(SQUAT, [reps(3, 120)])]),
    ]);
    expect(rowsOf(session)).toEqual([[reps(10, 60), reps(9, 60)]]);
  });

  test.each([
    ['all targets edited after', daysAgo(1), daysAgo(1), reps(8, 60)],
    ['only the reps edited after', daysAgo(1), daysAgo(9), reps(8, 100)],
    ['targets edited before', daysAgo(9), daysAgo(9), reps(5, 100)],
  ])('with %s the last workout', async (_, targetsEditedAt, weightEditedAt, row) => {
    const session = await startRoutine(routine([{ ...item, targetsEditedAt, weightEditedAt }]), [
      workout([block(SQUAT, [reps(5, 100)])], { startedAt: daysAgo(5) }),
    ]);
    expect(rowsOf(session)).toEqual([[row, row]]);
  });
});

test("a workout takes its day and title from the phone's clock, also after a flight", async () => {
  const app = await launch();
  app.services.clock.wallTime = () => new Date(2027, 0, 9, 7);
  const { session } = await startSession(app, { from: 'empty' });
  expect(session).toMatchObject({
    day: '2027-01-09',
    title: 'Morning workout',
    startedAt: app.services.clock.now(),
  });
  expect(session).not.toHaveProperty('wallTime');
});
