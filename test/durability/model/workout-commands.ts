import assert from 'node:assert';
import * as live from '../../../src/actions/active-session';
import { beginHold, stopHold } from '../../../src/actions/hold-timer';
import { startSession } from '../../../src/actions/start-session';
import { editDetails, removeBlock } from '../../../src/domain/sessions/edit-blocks';
import { editSet, removeSet } from '../../../src/domain/sessions/edit-sets';
import { dayOf } from '../../../src/domain/time/day';
import { untick } from '../../../src/domain/timers/rest';
import { nameRecord } from '../support/derived';
import { judge } from '../support/naive-rules';
import { weightOn } from './history-commands';
import { activeIn, anyBlock, anyValues, copyOf, exerciseOf, finishedIn, remove } from './world';

const placedSets = ({ blocks }) =>
  blocks.flatMap((block) => block.sets.map((set, index) => ({ block, set, index })));

/** The model numbers its ticks, so their order owes nothing to the clock. */
function tick(world, { block, set, index }) {
  if (set.done) return;
  Object.assign(set, { done: true, doneAt: ++world.ticks });
  const { kind, reps, holdSec, weightKg } = set;
  for (const later of block.sets.slice(index)) {
    if (later.done || later.kind !== kind || later.weightKg !== null) continue;
    if (later.reps === null && later.holdSec === null)
      Object.assign(later, { reps, holdSec, weightKg });
    else if (!exerciseOf(world.model, block.variationId).usesBodyWeight) later.weightKg = weightKg;
  }
}

/** `outline` is each block's variation and number of rows. The rows' values are taken as given. */
async function start({ app, model }, source, outline) {
  const { started, session } = await startSession(app, source);
  assert.equal(started, !activeIn(model));
  if (!started) return;
  const { id, title, blocks } = copyOf(session);
  assert.deepEqual(
    blocks.map(({ variationId, sets }) => [variationId, sets.length]),
    outline,
  );
  assert(placedSets(session).every(({ set }) => !set.done));
  const startedAt = app.services.clock.now();
  const day = dayOf(startedAt);
  const bodyWeightKg = weightOn(model, day);
  model.sessions.push({
    id,
    status: 'active',
    title,
    notes: '',
    startedAt,
    day,
    bodyWeightKg,
    blocks,
  });
}

const during = (command) => (world) => {
  const session = activeIn(world.model);
  return session && command(world, session);
};

const onSet = (suits, command) =>
  during((world, session) => {
    const placed = world.dice.pick(placedSets(session).filter(suits));
    return placed && command(world, placed);
  });

export const workoutCommands = {
  'start empty': [3, (world) => start(world, { from: 'empty' }, [])],
  clone: [
    3,
    (world) => {
      const source = world.dice.pick(finishedIn(world.model));
      const outline = source?.blocks.map(({ variationId, sets }) => [variationId, sets.length]);
      return source && start(world, { from: 'clone', sessionId: source.id }, outline);
    },
  ],
  'start routine': [
    2,
    (world) => {
      const routine = world.dice.pick(world.model.routines);
      const outline = routine?.items.map(({ variationId, targetSets }) => [
        variationId,
        targetSets,
      ]);
      return routine && start(world, { from: 'routine', routineId: routine.id }, outline);
    },
  ],
  'add exercise': [
    10,
    during(async (world, session) => {
      const block = anyBlock(world, 0);
      await live.editActiveSession(world.app, (old) => ({
        ...old,
        blocks: [...old.blocks, block],
      }));
      session.blocks.push(copyOf(block));
    }),
  ],
  tick: [
    45,
    onSet(
      ({ set }) => !set.done,
      async (world, placed) => {
        const { app, model } = world;
        const { variationId } = placed.block;
        const values = anyValues(world, variationId);
        const type = editSet(placed.set.id, (set) => ({ ...set, ...values }));
        const announced = await live.completeSet(app, placed.set.id, type);
        Object.assign(placed.set, values);
        tick(world, placed);
        const { records } = judge(model.sessions, variationId, exerciseOf(model, variationId));
        assert.deepEqual(
          announced.map(nameRecord),
          records.filter((one) => one.includes(` ${placed.set.id} `)),
        );
      },
    ),
  ],
  untick: [
    4,
    onSet(
      ({ set }) => set.done,
      async ({ app }, { set }) => {
        await live.editActiveSession(app, (session) => untick(session, set.id));
        Object.assign(set, { done: false, doneAt: undefined });
      },
    ),
  ],
  'correct set': [
    6,
    onSet(Boolean, async (world, { block, set }) => {
      const values = anyValues(world, block.variationId);
      await live.editActiveSession(
        world.app,
        editSet(set.id, (old) => ({ ...old, ...values })),
      );
      Object.assign(set, values);
    }),
  ],
  'remove set': [
    2,
    onSet(Boolean, async ({ app }, placed) => {
      await live.editActiveSession(app, removeSet(placed));
      placed.block.sets.splice(placed.index, 1);
    }),
  ],
  'remove exercise from workout': [
    1,
    onSet(Boolean, async ({ app, model }, { block }) => {
      await live.editActiveSession(app, removeBlock(block.id));
      remove(activeIn(model).blocks, (one) => one === block);
    }),
  ],
  'edit details': [
    2,
    during(async ({ app, dice, newId }, session) => {
      const details = {
        title: newId(),
        notes: `💪 ${newId()}`,
        bodyWeightKg: dice.pick([null, 70]),
      };
      await live.editActiveSession(app, editDetails(details));
      Object.assign(session, details);
    }),
  ],
  'change rest': [
    3,
    during(({ app, dice }) =>
      dice.pick([live.skipRest, live.minimiseRest, live.adjustRest])(app, dice.pick([-15, 15])),
    ),
  ],
  'begin hold': [
    4,
    onSet(
      ({ block }) => block.variationId === 'plank.standard',
      ({ app }, { block }) => beginHold(app, block.id),
    ),
  ],
  'stop hold': [
    4,
    during(async (world, session) => {
      const { app } = world;
      const { hold } = (await live.readActiveSession(app)).timers;
      const { outcome } = await stopHold(app, app.services.clock.now());
      const placed = placedSets(session).find(({ set }) => set.id === hold?.setId);
      if (outcome.kind !== 'held' || !placed) return;
      placed.set.holdSec = outcome.heldSec;
      tick(world, placed);
    }),
  ],
  finish: [
    6,
    during(async ({ app, dice }, session) => {
      const tickOpenSets = dice.chance(0.5);
      const { sourceRoutineId, clonedFromSessionId } = await live.finishSession(app, {
        tickOpenSets,
      });
      for (const { set } of placedSets(session))
        set.done ||= tickOpenSets && (set.reps ?? set.holdSec) > 0;
      const endedAt = Math.max(session.startedAt, app.services.clock.now());
      Object.assign(session, { status: 'finished', endedAt, sourceRoutineId, clonedFromSessionId });
    }),
  ],
  discard: [
    1,
    during(async ({ app, model }, session) => {
      await live.discardSession(app);
      remove(model.sessions, (one) => one === session);
    }),
  ],
};
