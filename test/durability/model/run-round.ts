import { createNodeServices } from '../../../dev/node/node-services';
import { createStore } from '../../../src/data/store';
import { DAY, HOUR, MINUTE } from '../../support/workouts';
import { compareWithModel } from './compare';
import { dataCommands } from './data-commands';
import { exerciseCommands } from './exercise-commands';
import { historyCommands } from './history-commands';
import { planCommands } from './plan-commands';
import { workoutCommands } from './workout-commands';
import { createDice, emptyModel } from './world';

const FAULT = 'a statement failed on purpose';

function createApp(path, now?) {
  const services = createNodeServices({ path, now });
  return { services, store: createStore(services.openSql) };
}

/**
 * Each has a weight, and a function that runs one action and then, unless that rejected, changes
 * the model to match. It returns nothing when there is nothing to do it to.
 */
export const commands = {
  ...workoutCommands,
  ...historyCommands,
  ...exerciseCommands,
  ...planCommands,
  ...dataCommands,
  restart: [
    3,
    async (world) => {
      await world.app.store.close();
      world.app = createApp(world.path, world.app.services.clock.now());
    },
  ],
  'change clock': [
    6,
    async ({ app: { services }, dice }) => {
      const step = dice.pick([MINUTE, HOUR, DAY, 40 * DAY]);
      services.clock.set(services.clock.now() + dice.between(-4, 6) * step);
    },
  ],
};

const lots = Object.entries(commands).flatMap(([name, [weight]]) => Array(weight * 10).fill(name));

/** Resolves to the command's name, or to "failed" if a statement that was made to fail stopped it. */
async function act(world, trail) {
  const { dice } = world;
  const { sql, clock } = world.app.services;
  if (dice.chance(0.06)) {
    const matching = dice.pick(['.', 'SELECT', 'INSERT|UPDATE|DELETE', 'COMMIT']);
    const after = matching === 'COMMIT' ? 0 : dice.between(0, dice.pick([0, 2, 12]));
    sql.failNext({
      matching,
      after,
      times: dice.pick([1, 1, 2, 99]),
      message: FAULT,
      rollsBack: dice.chance(0.5),
    });
  }
  clock.advance(dice.between(0, 40) * 1000);
  try {
    let running;
    while (!running) {
      const name = dice.pick(lots);
      running = commands[name][1](world);
      if (running) trail.push(name);
    }
    await running;
    return trail.at(-1);
  } catch (error) {
    if (!error.message.includes(FAULT)) throw error;
    trail.push('(failed)');
    return 'failed';
  } finally {
    sql.failNext({ times: 0 });
  }
}

/** One trainee from a fresh install, compared with the model after every action. */
export async function runRound(path, seed, actions) {
  let made = 0;
  const newId = () => `m${++made}`;
  const app = createApp(path);
  const world = {
    app,
    path,
    newId,
    dice: createDice(seed),
    model: emptyModel(),
    backups: [],
    ticks: 0,
  };
  const [trail, outcomes] = [[], []];
  try {
    while (outcomes.length < actions) {
      outcomes.push(await act(world, trail));
      await compareWithModel(world);
    }
    return outcomes;
  } catch (cause) {
    const last = trail.slice(-6).join(', ');
    throw new Error(`MODEL_SEED=${seed}, action ${outcomes.length}, after: ${last}`, { cause });
  } finally {
    await world.app.store.close();
  }
}
