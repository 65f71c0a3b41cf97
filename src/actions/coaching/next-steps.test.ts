import { activeSession, launch, logSets } from '../../../test/support/app';
import { copy } from '../../../test/support/trainee';
import { catalogue, HOUR, newId, reps, routine } from '../../../test/support/workouts';
import { getOffers } from '../../data/coaching';
import { putAll } from '../../data/documents';
import { editBlocks, removeBlock } from '../../domain/sessions/edit-blocks';
import { addWarmUp, editSet } from '../../domain/sessions/edit-sets';
import { groupWithNext } from '../../domain/sessions/groups';
import { valuesOf } from '../../domain/sessions/sets';
import { swapVariation } from '../../domain/sessions/swap-variation';
import { completeSet, editActiveSession, finishSession } from '../active-session';
import { logBodyWeight } from '../body-weight';
import { readRoutines, saveRoutine } from '../routines/edit-routines';
import { markSteps } from '../skills/progress';
import { startSession } from '../start-session';
import { moveUp, updateRoutine } from './next-steps';

const eights = (variationId, more = {}) => ({ variationId, targetReps: 8, ...more });
const fives = (variationId, more = {}) => ({ variationId, targetReps: 5, ...more });
const stepIds = ({ choices }) => choices.map(({ step }) => step.id);

async function withRoutine(items) {
  const app = await launch();
  const plan = routine(items);
  await saveRoutine(app, plan);
  const start = async () =>
    (await startSession(app, { from: 'routine', routineId: plan.id })).session;
  return {
    app,
    start,
    items: async () => (await readRoutines(app))[0].items,
    take: ({ item, choices }, index = 0) => moveUp(app, plan.id, item.id, choices[index]),
    swap: (block, variationId) =>
      editActiveSession(app, swapVariation(block.id, { variationId }, catalogue, newId)),
    async train(during = async () => {}) {
      await during((await start()).blocks);
      app.services.clock.advance(HOUR);
      const finished = await finishSession(app, { tickOpenSets: true });
      return app.store.read((db) => getOffers(db, finished, app.services));
    },
  };
}

describe('moving up', () => {
  test('changes nothing until it is taken, and is offered again until then', async () => {
    const { train, take, items } = await withRoutine([eights('push-up.wall', { note: 'Slowly' })]);
    await train();
    expect(await items()).toMatchObject([{ variationId: 'push-up.wall' }]);
    await take((await train()).moveUps[0]);
    expect(await items()).toMatchObject([
      { variationId: 'push-up.incline', targetReps: 5, targetRepsMax: 8, note: 'Slowly' },
    ]);
  });

  test('goes past the highest mastered step, never to one below it', async () => {
    const { app, train } = await withRoutine([eights('push-up.wall')]);
    await markSteps(app, ['push-up:standard'], true);
    expect((await train()).moveUps.map(stepIds)).toEqual([['push-up:diamond']]);
  });

  test('drops the mastered step when the routine has the next one', async () => {
    const { train, take, items } = await withRoutine([
      eights('push-up.wall'),
      fives('push-up.incline'),
    ]);
    await take((await train()).moveUps[0]);
    expect(await items()).toMatchObject([fives('push-up.incline')]);
  });

  test('replaces the easier of two neighbouring steps that were both passed', async () => {
    const { train, take, items } = await withRoutine([
      eights('push-up.wall'),
      eights('push-up.incline'),
    ]);
    await take((await train()).moveUps[0]);
    expect((await items()).map((item) => item.variationId)).toEqual([
      'push-up.low-incline',
      'push-up.incline',
    ]);
  });

  test('leaves alone a lift that gave way to the step for a day', async () => {
    const { train, swap } = await withRoutine([eights('back-squat.barbell')]);
    expect((await train(([squats]) => swap(squats, 'push-up.wall'))).moveUps).toEqual([]);
  });

  test('is offered once for a skill and its copy', async () => {
    const { app, train } = await withRoutine([eights('push-up.wall')]);
    const original = catalogue.findSkill('push-up');
    const steps = original.steps.map((step) => ({ ...step, id: `my-${step.id}` }));
    await app.store.write((db) =>
      putAll(db.skills, [{ ...original, id: 'mine', builtIn: false, steps }]),
    );
    expect((await train()).moveUps.map(stepIds)).toEqual([['my-push-up:incline']]);
  });

  test('is not undone by an update after a day back on the step just mastered', async () => {
    const { app, train, take, swap } = await withRoutine([eights('push-up.wall')]);
    await take((await train()).moveUps[0]);
    app.services.clock.advance(HOUR);
    expect((await train(([block]) => swap(block, 'push-up.wall'))).update).toBeNull();
  });

  test('after a first pull-up, builds on the reps that were done', async () => {
    const { train, take, items } = await withRoutine([
      { variationId: 'pull-up.standard', targetReps: 2 },
    ]);
    await take((await train()).moveUps[0]);
    expect(await items()).toMatchObject([{ targetReps: 2, targetRepsMax: 8 }]);
    expect((await train()).moveUps).toEqual([]);
  });

  test('at the end of a skill, offers once the skills whose prerequisites are all met', async () => {
    const { train, take, start } = await withRoutine([eights('pull-up.standard')]);
    const [offer] = (await train()).moveUps;
    expect(offer.choices.map(({ skill }) => skill.id)).toEqual([
      'archer-pull-up',
      'weighted-pull-up',
    ]);
    expect((await train()).moveUps).toEqual([]);
    await take(offer, 1);
    expect(valuesOf((await start()).blocks[0].sets[0])).toEqual(reps(5, 2.5));
  });

  test('lets only a skill of the same category replace a line, and none that is there', async () => {
    const { app, train } = await withRoutine([
      eights('push-up.diamond'),
      { variationId: 'support-hold.parallel-bars', targetHoldSec: 10 },
    ]);
    await markSteps(app, ['arch:hold'], true);
    const [{ choices, alsoOpened }] = (await train()).moveUps;
    expect([choices, alsoOpened].map((steps) => steps.map(({ skill }) => skill.id))).toEqual([
      ['one-arm-push-up'],
      ['bridge'],
    ]);
  });

  test('also offers a skill that branches off at the mastered step', async () => {
    const { train } = await withRoutine([eights('hip-hinge.single-leg')]);
    expect((await train()).moveUps[0].choices.map(({ skill }) => skill.id)).toEqual([
      'nordic',
      'slide',
    ]);
  });

  test('keeps a weighted line on weighted steps, at the load it has reached', async () => {
    const { app, train, take, items } = await withRoutine([
      fives('pull-up.standard', { targetWeightKg: 15 }),
    ]);
    await logBodyWeight(app, { day: '2026-06-01', weightKg: 80 });
    const { moveUps } = await train();
    expect(moveUps.map(stepIds)).toEqual([['weighted-pull-up:plus-25']]);
    await take(moveUps[0]);
    expect(await items()).toMatchObject([{ targetWeightKg: 15 }]);
  });
});

describe('updating the routine', () => {
  const THREE = [fives('push-up.wall'), fives('squat.full'), fives('dip.standard')];

  test('is not offered for a workout that followed it', async () => {
    expect((await (await withRoutine(THREE)).train()).update).toBeNull();
  });

  test('names each difference, and makes the next workout match', async () => {
    const { app, train, swap, start } = await withRoutine(THREE);
    const { update } = await train(async ([pushUp, squat, dip]) => {
      await editActiveSession(app, removeBlock(dip.id));
      await editActiveSession(
        app,
        editBlocks((all) => groupWithNext(all, pushUp.id, newId)),
      );
      await completeSet(app, pushUp.sets[0].id);
      await swap(pushUp, 'push-up.incline');
      await editActiveSession(app, addWarmUp(squat.id, 'warm-up'));
      await editActiveSession(
        app,
        editSet('warm-up', (set) => ({ ...set, reps: 10 })),
      );
      await logSets(app, 'lunge.standard', [reps(10)]);
    });
    expect(update.differences).toEqual([
      'Swap Push-up (wall) for Push-up (incline)',
      'Keep today’s warm-ups for Squat (full)',
      'Add Lunge',
      'Remove Dip',
      'Keep today’s order and pairs',
    ]);
    await updateRoutine(app, update);
    const { blocks } = await start();
    expect(
      blocks.map(({ variationId, sets, groupId }) => [variationId, sets.length, !!groupId]),
    ).toEqual([
      ['push-up.incline', 3, true],
      ['squat.full', 4, true],
      ['lunge.standard', 1, false],
    ]);
  });

  test('does not undo a move up from the same Summary', async () => {
    const { app, train, take, items } = await withRoutine([eights('push-up.wall')]);
    const { moveUps, update } = await train(() => logSets(app, 'lunge.standard', [reps(10)]));
    await take(moveUps[0]);
    await updateRoutine(app, update);
    expect((await items()).map((item) => item.variationId)).toEqual([
      'push-up.incline',
      'lunge.standard',
    ]);
  });

  test('is not offered for an easier day below the highest mastered step', async () => {
    const { app, train, swap } = await withRoutine([fives('push-up.diamond')]);
    await markSteps(app, ['push-up:standard'], true);
    expect((await train(([block]) => swap(block, 'push-up.incline'))).update).toBeNull();
  });
});

test("a programme's copy starts each line at the current step, and a second gets its own name", async () => {
  const app = await launch();
  await markSteps(app, ['pull-up:standard', 'push-up:standard', 'dip:l-sit'], true);
  await copy(app, 'foundations');
  const [{ name, items }] = await copy(app, 'foundations');
  expect(name).toBe('Foundations 2');
  expect(items.map((item) => item.variationId)).toEqual(
    expect.arrayContaining(['pull-up.l-sit', 'push-up.diamond', 'dip.l-sit', 'squat.assisted']),
  );
  expect(await activeSession(app)).toBeNull();
});
