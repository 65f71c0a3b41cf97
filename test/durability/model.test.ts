import { databasePath } from '../support/app';
import { commands, runRound } from './model/run-round';

const ACTIONS = Number(process.env.MODEL_ACTIONS ?? 1000);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const ACTIONS_PER_ROUND = 250;

test(
  `${ACTIONS} random actions, with restarts, clock changes and failing statements, match the model`,
  async () => {
    const outcomes = [];
    for (let seed = SEED; outcomes.length < ACTIONS; seed++) {
      outcomes.push(...(await runRound(`${databasePath()}${seed}`, seed, ACTIONS_PER_ROUND)));
      // The stand-ins answer at once, so nothing else gives RxDB's timers a turn to free memory.
      await new Promise((resolve) => setTimeout(resolve));
    }

    const count = (name) => outcomes.filter((outcome) => outcome === name).length;
    if (process.env.MODEL_ACTIONS) {
      console.log(
        [...Object.keys(commands), 'failed'].map((name) => `${name}: ${count(name)}`).join(', '),
      );
    }
    expect(['tick', 'finish', 'restart', 'failed'].filter((name) => count(name) === 0)).toEqual([]);
  },
  ACTIONS * 100,
);
