import { launch, logSets, look, settle } from '../../../test/support/app';
import { standingIn, train } from '../../../test/support/skills';
import { block, DAY, hold, HOUR, MONDAY_NOON, reps } from '../../../test/support/workouts';
import { observeActiveGoals, observeStandingsOn, observeEarnings } from '../../data/skills';
import { finishSession } from '../active-session';
import { deleteSession, savePastSession } from '../past-sessions';
import { markSteps, putDecisions, removeGoal, setGoal } from './progress';

const PULL_UP = 'pull-up.standard';
const setsOf = (counts, ...more) => counts.map((count) => reps(count, ...more));
const EIGHTS = setsOf([8, 8, 8]);
const daysAgo = (days) => ({ startedAt: MONDAY_NOON - days * DAY });

let app;
beforeEach(async () => {
  app = await launch({ now: MONDAY_NOON });
});

const threeByEight = async () => (await standingIn(app, 'pull-up')).masteries[5];
const activeGoals = async () => (await look(app, observeActiveGoals)).map(({ skill }) => skill.id);
const finish = () => finishSession(app, { endedAt: app.services.clock.now(), tickOpenSets: false });

describe('auto-mastery of 3 × 8', () => {
  it.each([
    ['8, 9, 8', setsOf([8, 9, 8]), 6],
    ['12, 12, 7', setsOf([12, 12, 7]), 5],
    ['a warm-up and two sets', [reps(8, null, { kind: 'warmup' }), reps(8), reps(8)], 5],
    ['two sets and an unticked one', [reps(8), reps(8), reps(8, null, { done: false })], 5],
    ['3 × 8 at −30 kg', setsOf([8, 8, 8], -30), 0],
  ])('after %s', async (_, sets, reached) => {
    await train(app, PULL_UP, sets);
    expect(await standingIn(app, 'pull-up')).toMatchObject({ reached, goalStatus: null });
  });

  it('needs the sets in one workout, and that workout finished', async () => {
    await train(app, PULL_UP, setsOf([8, 8]));
    await logSets(app, PULL_UP, setsOf([8, 8]));
    await logSets(app, PULL_UP, setsOf([8]));
    expect(await threeByEight()).toBeNull();
    await finish();
    expect(await threeByEight()).toMatchObject({ source: 'auto' });
  });

  it('dates from the earliest workout that supports it, and goes with the last', async () => {
    const later = await train(app, PULL_UP, EIGHTS, daysAgo(2));
    const earlier = await train(app, PULL_UP, EIGHTS, daysAgo(400));
    expect(await threeByEight()).toMatchObject({
      masteredOn: earlier.day,
      evidence: { sessionId: earlier.id },
    });
    await deleteSession(app, earlier.id);
    expect(await threeByEight()).toMatchObject({ masteredOn: later.day });
    await deleteSession(app, later.id);
    expect(await threeByEight()).toBeNull();
  });
});

it('counts assistance on a step that is itself assisted', async () => {
  await train(
    app,
    'iron-cross.band-assisted',
    [10, 10, 10].map((seconds) => hold(seconds, -25)),
  );
  expect((await standingIn(app, 'iron-cross')).reached).toBe(3);
});

it.each([
  [80, 2],
  [90, 1],
  [null, 0],
])('measures +20 kg against a body weight of %s', async (bodyWeightKg, reached) => {
  await train(app, PULL_UP, setsOf([5, 5, 5], 20), { bodyWeightKg });
  expect((await standingIn(app, 'weighted-pull-up')).reached).toBe(reached);
});

describe('a goal', () => {
  it('is achieved by 8/8/8, and reopened when that is corrected to 8/8/3', async () => {
    await setGoal(app, 'pull-up');
    const session = await train(app, PULL_UP, EIGHTS);
    const { steps, achievedGoals } = await look(app, observeEarnings, session.id);
    expect(steps.map(({ step }) => step.id)).toEqual(['pull-up:first-rep', 'pull-up:standard']);
    expect(achievedGoals).toMatchObject([{ id: 'pull-up' }]);
    expect(await standingIn(app, 'pull-up')).toMatchObject({
      goalStatus: 'achieved',
      achievedOn: session.day,
    });
    expect(await activeGoals()).toEqual([]);

    await savePastSession(app, { ...session, blocks: [block(PULL_UP, setsOf([8, 8, 3]))] });
    expect(await standingIn(app, 'pull-up')).toMatchObject({ reached: 5, achievedOn: null });
    expect(await activeGoals()).toEqual(['pull-up']);
  });

  it('is announced by the workout that achieved it, and by no later one', async () => {
    await setGoal(app, 'pull-up');
    await train(app, PULL_UP, EIGHTS, daysAgo(3));
    const { id } = await train(app, PULL_UP, EIGHTS);
    expect(await look(app, observeEarnings, id)).toEqual({ steps: [], achievedGoals: [] });
  });

  it('exists once per skill, and is archived with its steps kept when removed', async () => {
    await markSteps(app, ['planche:lean'], true);
    for (const skillId of ['planche', 'crow', 'planche']) {
      app.services.clock.advance(HOUR);
      await setGoal(app, skillId);
    }
    expect(await activeGoals()).toEqual(['planche', 'crow']);
    await removeGoal(app, 'planche');
    expect(await activeGoals()).toEqual(['crow']);
    expect(await standingIn(app, 'planche')).toMatchObject({ goalStatus: 'archived', reached: 1 });
  });
});

describe('marking by hand', () => {
  it('counts to the highest step, meets prerequisites and survives a restart', async () => {
    await markSteps(app, ['push-up:standard'], true);
    app = await launch();
    expect(await standingIn(app, 'push-up')).toMatchObject({
      reached: 5,
      current: { number: 6 },
      masteries: [null, null, null, null, { source: 'manual' }, null],
    });
    const { prerequisites } = await standingIn(app, 'handstand');
    expect(prerequisites.map(({ met }) => met)).toEqual([false, false, true]);
  });

  it('lets only a workout finished after an unmastering master the step again', async () => {
    await setGoal(app, 'pull-up');
    await train(app, PULL_UP, EIGHTS);
    await markSteps(app, ['pull-up:standard'], false);
    await train(app, PULL_UP, EIGHTS, daysAgo(5));
    expect(await standingIn(app, 'pull-up')).toMatchObject({ reached: 5, goalStatus: 'active' });

    const { id } = await train(app, PULL_UP, EIGHTS, daysAgo(-1));
    expect(await threeByEight()).toMatchObject({ evidence: { sessionId: id } });
  });

  it('brings the evidence back with Undo, but not by marking again', async () => {
    await train(app, PULL_UP, EIGHTS);
    const earned = await threeByEight();
    const beforeUnmastering = await markSteps(app, ['pull-up:standard'], false);
    const beforeMarking = await markSteps(app, ['pull-up:standard', 'row:upright'], true);
    expect(await threeByEight()).toMatchObject({ source: 'manual' });

    await putDecisions(app, beforeMarking);
    expect(await threeByEight()).toBeNull();
    expect((await standingIn(app, 'row')).reached).toBe(0);
    await putDecisions(app, beforeUnmastering);
    expect(await threeByEight()).toEqual(earned);
  });
});

it('answers once for a workout’s current steps, however many sets are ticked', async () => {
  await markSteps(app, ['pull-up:first-rep'], true);
  const answers = [];
  const subscription = app.store
    .observe((db) => observeStandingsOn(db, [PULL_UP]))
    .subscribe(({ data }) => answers.push(data.get('pull-up').current.step.id));
  await logSets(app, PULL_UP, EIGHTS);
  await settle(app);
  subscription.unsubscribe();
  expect(answers).toEqual(['pull-up:standard']);
});
