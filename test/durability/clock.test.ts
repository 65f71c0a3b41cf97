import { completeSet, finishSession } from '../../src/actions/active-session';
import { beginHold, stopHold } from '../../src/actions/hold-timer';
import { markSteps } from '../../src/actions/skills/progress';
import { watchRest } from '../../src/actions/watch-rest';
import { allSets } from '../../src/domain/sessions/sets';
import { holdSecond } from '../../src/domain/timers/hold';
import { activeSession, addOpenSets, launch, logSets, settle } from '../support/app';
import { standingIn } from '../support/skills';
import { userData } from '../support/transfer';
import { catalogue, DAY, hold, HOUR, reps } from '../support/workouts';
import { expectTrueToRules } from './support/derived';

let stopWatching, shownRest;
afterEach(() => stopWatching?.());

async function launchWatched(options?) {
  stopWatching?.();
  const app = await launch(options);
  const [onRestOver, onPermissions, onAlertFailed] = [jest.fn(), jest.fn(), console.error];
  const onRest = (rest) => (shownRest = rest);
  stopWatching = watchRest(app, { onRest, onRestOver, onPermissions, onAlertFailed });
  await settle(app);
  return app;
}

async function pass(app, seconds) {
  await settle(app);
  app.services.clock.advance(seconds * 1000);
  await settle(app);
}

const setBack = ({ services: { clock } }, ms) => clock.set(clock.now() - ms);

async function startPlank(app) {
  await addOpenSets(app, 'plank.standard', [hold(30)]);
  await beginHold(app, (await activeSession(app)).blocks[0].id);
}

describe('when the clock is set back', () => {
  test.each([20_000, 3 * HOUR])('by %i ms, a rest ends when it was going to', async (ms) => {
    const app = await launchWatched();
    await logSets(app, 'dip.standard', [reps(5)]);
    await pass(app, 30);
    setBack(app, ms);
    await pass(app, 58);
    expect(app.services.restAlerts.pending.endsAt - app.services.clock.now()).toBe(3000);
    await pass(app, 3);
    expect([shownRest, app.services.haptics.vibrations]).toEqual([null, 1]);
  });

  test('in the phone’s settings, a rest that was over stays over, and the next is whole', async () => {
    const app = await launchWatched();
    await logSets(app, 'dip.standard', [reps(5)]);
    await pass(app, 100);
    app.services.presence.setForeground(false);
    setBack(app, HOUR);
    app.services.presence.setForeground(true);
    await pass(app, 1);
    expect(shownRest).toBeNull();

    setBack(app, HOUR);
    await logSets(app, 'dip.standard', [reps(5)]);
    await pass(app, 10);
    expect(shownRest.endsAt - app.services.clock.now()).toBe(80_000);
  });

  test('on a full disk, the rest is dropped and saving is tried once', async () => {
    const app = await launchWatched();
    await logSets(app, 'dip.standard', [reps(5)]);
    app.services.sql.setFaults({ diskFull: true });
    app.services.sql.startLog();
    setBack(app, HOUR);
    await pass(app, 1);
    await pass(app, 5);
    expect([shownRest, app.services.sql.writes.length]).toEqual([null, 1]);
  });

  test('a hold keeps its count, to the second', async () => {
    const app = await launchWatched();
    await startPlank(app);
    await pass(app, 25);
    setBack(app, DAY);
    await pass(app, 11);
    expect((await stopHold(app, app.services.clock.now())).outcome.timedSec).toBe(30);
  });

  test('while the app is closed, a rest or a hold starts afresh', async () => {
    const first = await launchWatched();
    await startPlank(first);
    await logSets(first, 'dip.standard', [reps(5)]);
    await settle(first);
    const now = first.services.clock.now() - DAY;
    const app = await launchWatched({ now });
    expect(shownRest.endsAt - now).toBe(90_000);
    expect(holdSecond((await activeSession(app)).timers.hold, now)).toBe(-5);
  });

  test('every set and workout is kept, in the order it was done', async () => {
    const app = await launch();
    const [first, second] = await addOpenSets(app, 'dip.standard', [reps(5), reps(6)]);
    await completeSet(app, first);
    setBack(app, 400 * DAY);
    expect(await completeSet(app, second)).toMatchObject([{ metric: 'maxReps' }]);
    const { startedAt, endedAt } = await finishSession(app);
    expect(endedAt).toBe(startedAt);
    await logSets(app, 'dip.standard', [reps(7)]);
    await finishSession(app);

    const later = await launch();
    expect((await userData(later)).sessions.flatMap(allSets).map((set) => set.reps)).toEqual([
      7, 5, 6,
    ]);
    await expectTrueToRules(later);
  });

  test('a step can be unmastered although its workout now lies ahead', async () => {
    const app = await launch();
    const [{ skill, step, number }] = catalogue.stepsUsing('pull-up.negative');
    await logSets(app, step.variationId, Array(step.criterionSets).fill(reps(step.criterionValue)));
    await finishSession(app);
    expect((await standingIn(app, skill.id)).reached).toBe(number);
    setBack(app, HOUR);
    await markSteps(app, [step.id], false);
    expect((await standingIn(app, skill.id)).reached).toBe(0);
  });
});
