import { activeSession, addOpenSets, launch, logSets, look } from '../../test/support/app';
import {
  block,
  DAY,
  hold,
  HOUR,
  MINUTE,
  MONDAY_NOON,
  reps,
  workout,
} from '../../test/support/workouts';
import { observeJudgedSession, observeNewRecords } from '../data/history/live-queries';
import { observeHistories } from '../data/history/queries';
import { observeRecentSessions } from '../data/sessions';
import { headlineOf } from '../domain/records/headline';
import { editSet } from '../domain/sessions/edit-sets';
import { forgottenEnd } from '../domain/sessions/finish';
import { allSets } from '../domain/sessions/sets';
import { dayOf } from '../domain/time/day';
import { untick } from '../domain/timers/rest';
import { completeSet, discardSession, editActiveSession, finishSession } from './active-session';
import { deleteSession, savePastSession } from './past-sessions';

const NEGATIVE = 'pull-up.negative';

const newRecords = async (app) =>
  (await look(app, observeNewRecords, dayOf(app.services.clock.now()))).map(({ value }) => value);
const recordsOf = async (app, { id }) =>
  (await look(app, observeJudgedSession, id)).records.map(({ value }) => value);
const mostReps = async (app) =>
  headlineOf((await look(app, observeHistories, [NEGATIVE])).get(NEGATIVE).bests.repsByLoad).value;

async function launchAfterFiveNegatives() {
  const app = await launch();
  await savePastSession(app, workout([block(NEGATIVE, [reps(5)])]));
  return app;
}

describe('ticking', () => {
  test('keeps records apart for each variation', async () => {
    const app = await launchAfterFiveNegatives();
    expect(await logSets(app, 'pull-up.standard', [reps(3)])).toEqual([[]]);
    expect(await logSets(app, NEGATIVE, [reps(6)])).toMatchObject([
      [{ metric: 'maxReps', value: 6, beaten: { value: 5 } }],
    ]);
  });

  test('is one write, and reads no other session', async () => {
    const app = await launchAfterFiveNegatives();
    const [setId] = await addOpenSets(app, NEGATIVE, [reps(6)]);
    app.services.sql.startLog();

    await completeSet(app, setId);

    const verbs = app.services.sql.statements.map(({ sql }) => sql.split(' ')[0]);
    expect(verbs).toEqual(['BEGIN', 'INSERT', 'COMMIT']);
  });

  test.each([reps(null), reps(0), hold(0), reps(null, 20)])('refuses an empty set', async (set) => {
    const app = await launch();
    await expect(logSets(app, NEGATIVE, [set])).rejects.toThrow('at least 1 rep or 1 second');
    expect(allSets(await activeSession(app))).toMatchObject([{ done: false }]);
  });

  test.each([
    ['back-squat.barbell', [reps(5, 60), reps(4, 60), reps(5, 60), reps(3, 70)]],
    [NEGATIVE, [reps(5, 60), reps(4), reps(5, 60), reps(3, 70)]],
  ])('fills only the blanks of the later rows of %s', async (variationId, expected) => {
    const app = await launch();
    const [first] = await addOpenSets(app, variationId, [
      reps(5, 60),
      reps(4),
      reps(null),
      reps(3, 70),
    ]);
    await completeSet(app, first);
    expect(allSets(await activeSession(app))).toMatchObject(expected);
  });

  test('twice at once announces the record once', async () => {
    const app = await launchAfterFiveNegatives();
    const [setId] = await addOpenSets(app, NEGATIVE, [reps(6)]);
    const results = await Promise.all([completeSet(app, setId), completeSet(app, setId)]);
    expect(results.map((records) => records.length)).toEqual([1, 0]);
  });

  test('judges sets in the order they were ticked, even if the clock is set back', async () => {
    const app = await launchAfterFiveNegatives();
    const [six, seven] = await addOpenSets(app, NEGATIVE, [reps(6), reps(7)]);
    await completeSet(app, seven);
    app.services.clock.set(MONDAY_NOON - HOUR);
    expect(await completeSet(app, six)).toEqual([]);

    const finished = await finishSession(app);
    expect(await recordsOf(app, finished)).toEqual([7]);
    expect(finished.endedAt).toBe(finished.startedAt);
  });

  test('and every other edit survive a restart', async () => {
    const app = await launch();
    const [first, second] = await addOpenSets(app, NEGATIVE, [reps(5), reps(5)]);
    await completeSet(app, first);
    await editActiveSession(
      app,
      editSet(second, (set) => ({ ...set, reps: 4 })),
    );
    expect(allSets(await activeSession(await launch()))).toMatchObject([
      { reps: 5, done: true },
      { reps: 4, done: false },
    ]);
  });
});

describe('a record goes', () => {
  test.each([
    ['unticked', (app, id) => editActiveSession(app, (session) => untick(session, id))],
    [
      'corrected',
      (app, id) =>
        editActiveSession(
          app,
          editSet(id, (set) => ({ ...set, reps: 5 })),
        ),
    ],
    ['discarded', discardSession],
  ])('when its set is %s', async (_, takeBack) => {
    const app = await launchAfterFiveNegatives();
    const [[record]] = await logSets(app, NEGATIVE, [reps(6)]);
    expect(await newRecords(app)).toEqual([6]);
    await takeBack(app, record.setEntryId);
    expect(await newRecords(app)).toEqual([]);
  });

  test('when its workout is deleted', async () => {
    const app = await launchAfterFiveNegatives();
    await logSets(app, NEGATIVE, [reps(6)]);
    const finished = await finishSession(app);
    expect(await mostReps(app)).toBe(6);
    await deleteSession(app, finished.id);
    expect(await mostReps(app)).toBe(5);
  });

  test('when a better workout is dated before it', async () => {
    const app = await launchAfterFiveNegatives();
    await logSets(app, NEGATIVE, [reps(6)]);
    const finished = await finishSession(app);
    await savePastSession(
      app,
      workout([block(NEGATIVE, [reps(9)])], { startedAt: MONDAY_NOON - 900 * DAY }),
    );
    expect(await recordsOf(app, finished)).toEqual([]);
  });

  test('when the active session started before it and does better', async () => {
    const app = await launchAfterFiveNegatives();
    const later = workout([block(NEGATIVE, [reps(6)])], { startedAt: MONDAY_NOON + HOUR });
    await savePastSession(app, later);
    expect(await recordsOf(app, later)).toEqual([6]);
    expect(await logSets(app, NEGATIVE, [reps(6)])).toMatchObject([[{ value: 6 }]]);
    expect(await recordsOf(app, later)).toEqual([]);
  });

  test('from the new ones after seven days', async () => {
    const app = await launchAfterFiveNegatives();
    await logSets(app, NEGATIVE, [reps(6)]);
    await finishSession(app);
    app.services.clock.advance(6 * DAY);
    expect(await newRecords(app)).toEqual([6]);
    app.services.clock.advance(DAY);
    expect(await newRecords(app)).toEqual([]);
  });
});

describe('finishing', () => {
  test('twice at once finishes once', async () => {
    const app = await launch();
    await logSets(app, NEGATIVE, [reps(5)]);
    const [first, second] = await Promise.all([finishSession(app), finishSession(app)]);
    expect(second).toBeNull();
    expect(await look(await launch(), observeRecentSessions, 9)).toEqual([first]);
  });

  test.each([
    [false, [true, false, false], 5],
    [true, [true, true, false], 9],
  ])('with open sets ticked: %s', async (tickOpenSets, done, best) => {
    const app = await launch();
    const [first] = await addOpenSets(app, NEGATIVE, [reps(5), reps(9), reps(0)]);
    await completeSet(app, first);
    const finished = await finishSession(app, { tickOpenSets });
    expect(allSets(finished).map((set) => set.done)).toEqual(done);
    expect(await mostReps(app)).toBe(best);
  });

  test("offers the last set's time after three idle hours, and keeps the starting day", async () => {
    const app = await launch({ now: new Date(2026, 5, 15, 23, 30).getTime() });
    const { clock } = app.services;
    await logSets(app, NEGATIVE, [reps(5)]);
    const [session, doneAt] = [await activeSession(app), clock.now()];
    expect(forgottenEnd(session, doneAt + 3 * HOUR - MINUTE)).toBeNull();
    clock.advance(3 * HOUR);
    expect(forgottenEnd(session, clock.now())).toBe(doneAt);
    expect((await finishSession(app)).day).toBe('2026-06-15');
  });
});
