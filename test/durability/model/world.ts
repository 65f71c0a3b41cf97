import assert from 'node:assert';
import { createRandom } from '../../../dev/sample/random';
import { bundledCatalogue } from '../../../src/catalogue/bundled-catalogue';

/** Few, so that sets meet each other: counted, timed, lifted, assisted, and steps of skills. */
const BUNDLED = [
  'pull-up.standard',
  'pull-up.negative',
  'pull-up.band-assisted',
  'plank.standard',
  'deadlift.barbell',
];

/** What the trainee has stored, as plain lists. An entry has only the fields that are modelled. */
export const emptyModel = () => ({
  sessions: [],
  exercises: [],
  variations: [],
  skills: [],
  routines: [],
  progress: [],
  weights: [],
  imports: [],
  preferences: { settings: { unit: 'kg', defaultRestSec: 90 }, bands: [], variationNotes: {} },
});

export const copyOf = (value) => JSON.parse(JSON.stringify(value));

export function remove(list, isDoomed) {
  list.splice(0, list.length, ...list.filter((entry) => !isDoomed(entry)));
}

export function createDice(seed) {
  const { between, chance } = createRandom(seed);
  return {
    between,
    chance,
    pick: (list) => list[between(0, list.length - 1)],
    some: (min, max, make) => Array.from({ length: between(min, max) }, make),
  };
}

export const withBundled = (model) => ({
  ...model,
  exercises: [...model.exercises, ...bundledCatalogue.exercises],
  variations: [...model.variations, ...bundledCatalogue.variations],
  skills: [...model.skills, ...bundledCatalogue.skills],
});

export function exerciseOf(model, variationId) {
  const { exercises, variations } = withBundled(model);
  const { exerciseId } = variations.find(({ id }) => id === variationId);
  return exercises.find(({ id }) => id === exerciseId);
}

export const activeIn = (model) => model.sessions.find(({ status }) => status === 'active');
export const finishedIn = (model) => model.sessions.filter(({ status }) => status === 'finished');

/** The blocks, routine items and steps that are on any of these variations. */
export function usesOf({ sessions, routines, skills }, variationIds) {
  return [...sessions, ...routines, ...skills]
    .flatMap(({ blocks, items, steps }) => blocks ?? items ?? steps)
    .filter(({ variationId }) => variationIds.includes(variationId));
}

export const anyVariation = ({ dice, model }) =>
  dice.pick([...BUNDLED, ...model.variations.slice(-3).map(({ id }) => id)]);

const TRAINED_SKILLS = bundledCatalogue.skills.filter(({ steps }) =>
  steps.some(({ variationId }) => BUNDLED.includes(variationId)),
);

export const anySkill = ({ dice, model }) => dice.pick([...TRAINED_SKILLS, ...model.skills]);

export function anyValues({ dice, model }, variationId) {
  const { type, usesBodyWeight } = exerciseOf(model, variationId);
  return {
    kind: dice.pick(['work', 'work', 'work', 'warmup', 'drop', 'failure']),
    reps: type === 'hold' ? null : dice.between(1, 14),
    holdSec: type === 'hold' ? dice.between(1, 14) * 5 : null,
    weightKg: dice.pick([null, null, 0, 10, 20, 20.04, 40, ...(usesBodyWeight ? [-30, -15] : [])]),
  };
}

export function anyBlock(world, doneShare) {
  const { dice, newId } = world;
  const variationId = anyVariation(world);
  const anySet = () => ({
    id: newId(),
    ...anyValues(world, variationId),
    done: dice.chance(doneShare),
  });
  const plain = { restSec: null, targets: null, note: '', groupId: null, routineItemId: null };
  return { ...plain, id: newId(), variationId, sets: dice.some(1, 5, anySet) };
}

/** Makes a command that needs one of `list`, and is passed over while there is none. */
export const onOne = (list, command) => (world) => {
  const chosen = world.dice.pick(list(world.model));
  return chosen && command(world, chosen);
};

/** Resolves to whether the action went through, having checked that against what the rules say. */
export async function allowedUnless(isForbidden, action) {
  const refused = await action.then(
    () => false,
    (error) => error.name === 'Refusal' || Promise.reject(error),
  );
  assert.equal(refused, isForbidden, 'The action was wrongly allowed or refused');
  return !refused;
}
