import * as weighing from '../../../src/actions/body-weight';
import { deleteSession, savePastSession } from '../../../src/actions/past-sessions';
import { dayOf } from '../../../src/domain/time/day';
import { DAY, HOUR, workout } from '../../support/workouts';
import { anyBlock, anyValues, copyOf, finishedIn, onOne, remove } from './world';

export const weightOn = ({ weights }, day) =>
  weights.findLast((entry) => entry.day <= day)?.weightKg ?? null;

function putWeight({ weights }, entry) {
  remove(weights, ({ day }) => day === entry.day);
  weights.push({ ...entry });
  weights.sort((a, b) => (a.day < b.day ? -1 : 1));
}

/** Within the last three years, and now and then the very start of another workout. */
export function anyPastTime({ app, dice, model }) {
  const shared = dice.chance(0.1) && dice.pick(model.sessions)?.startedAt;
  return shared || app.services.clock.now() - dice.between(0, dice.pick([5, 1100])) * DAY;
}

function anySchedule(world) {
  const startedAt = anyPastTime(world);
  return { startedAt, endedAt: startedAt + HOUR, day: dayOf(startedAt) };
}

const anyEntry = (world) => ({
  day: dayOf(anyPastTime(world)),
  weightKg: world.dice.between(60, 90),
});

export const historyCommands = {
  'log past workout': [
    6,
    async (world) => {
      const { app, dice, model, newId } = world;
      const details = {
        id: newId(),
        bodyWeightKg: dice.pick([null, 64, 80]),
        ...anySchedule(world),
      };
      const session = workout(
        dice.some(1, 3, () => anyBlock(world, 0.9)),
        details,
      );
      await savePastSession(app, session);
      model.sessions.push(copyOf(session));
    },
  ],
  'edit past workout': [
    6,
    onOne(finishedIn, async (world, session) => {
      const { app, dice } = world;
      const draft = { ...copyOf(session), ...(dice.chance(0.5) && anySchedule(world)) };
      remove(draft.blocks, () => dice.chance(0.2));
      for (const { sets, variationId } of draft.blocks) {
        remove(sets, () => dice.chance(0.1));
        for (const set of sets)
          if (dice.chance(0.3)) Object.assign(set, anyValues(world, variationId));
      }
      draft.blocks.push(...dice.some(0, 1, () => anyBlock(world, 0.9)));
      await savePastSession(app, draft);
      Object.assign(session, copyOf(draft));
    }),
  ],
  'delete workout': [
    4,
    onOne(finishedIn, async ({ app, model }, session) => {
      await deleteSession(app, session.id);
      remove(model.sessions, (one) => one === session);
    }),
  ],
  'log body weight': [
    2,
    async (world) => {
      const entry = anyEntry(world);
      await weighing.logBodyWeight(world.app, entry);
      putWeight(world.model, entry);
    },
  ],
  'edit body weight': [
    1,
    onOne(
      ({ weights }) => weights,
      async (world, old) => {
        const entry = anyEntry(world);
        await weighing.editBodyWeight(world.app, old.day, entry);
        remove(world.model.weights, (one) => one === old);
        putWeight(world.model, entry);
      },
    ),
  ],
  'delete body weight': [
    1,
    onOne(
      ({ weights }) => weights,
      async ({ app, model }, old) => {
        await weighing.deleteBodyWeight(app, old.day);
        remove(model.weights, (one) => one === old);
      },
    ),
  ],
  'fill body weights': [
    1,
    async ({ app, model }) => {
      await weighing.fillMissingBodyWeights(app);
      for (const session of model.sessions) {
        session.bodyWeightKg ??= weightOn(model, session.day) ?? model.weights[0]?.weightKg ?? null;
      }
    },
  ],
  'give a workout its body weight': [
    1,
    onOne(
      ({ sessions }) => sessions,
      async ({ app, model }, session) => {
        await weighing.giveSessionBodyWeight(app, session.id, 75);
        session.bodyWeightKg = 75;
        if (!weightOn(model, session.day)) putWeight(model, { day: session.day, weightKg: 75 });
      },
    ),
  ],
};
