import { addOpenSets, launch } from '../../../test/support/app';
import {
  addExercise,
  addVariation,
  damageOwnRows,
  oneStepSkill,
  put,
  stored,
  storedCatalogue,
} from '../../../test/support/own-exercises';
import { block, reps, routine, workout } from '../../../test/support/workouts';
import { archivedMovements } from '../../domain/catalogue/browse';
import { movementName } from '../../domain/catalogue/movement-name';
import { searchMovements } from '../../domain/catalogue/search';
import { savePastSession } from '../past-sessions';
import { editPreferences, saveVariationNote } from '../preferences';
import { bringBack, planRemoval, removeEntry } from './remove-entry';

let app, exerciseId, variationId;

beforeEach(async () => {
  app = await launch();
  ({ exerciseId, variationId } = await addExercise(app));
});

const listed = async () =>
  searchMovements(await storedCatalogue(app), '')
    .filter(({ variation }) => !variation.builtIn)
    .map(movementName);
const archived = async () => archivedMovements(await storedCatalogue(app)).map(movementName);
const train = (id, set) => savePastSession(app, workout([block(id, [set])]));

test('an exercise that nothing refers to is deleted without a trace', async () => {
  await saveVariationNote(app, variationId, 'Blue towel');
  await saveVariationNote(app, 'dip.standard', 'Narrow bars');
  await editPreferences(app, () => ({ importMatches: [{ name: 'Towels', variationId }] }));
  expect(await planRemoval(app, { exerciseId })).toBe('delete');
  await removeEntry(app, { exerciseId }, 'delete');

  const collections = ['exercises', 'variations', 'keyed'];
  const left = JSON.stringify(await Promise.all(collections.map((name) => stored(app, name))));
  expect(left).not.toMatch(new RegExp(`${exerciseId}|${variationId}`));
  expect(left).toContain('Narrow bars');
});

test.each([
  ['a done set', () => train(variationId, reps(5))],
  ['an unticked set of a finished workout', () => train(variationId, reps(5, 0, { done: false }))],
  ['the active workout', () => addOpenSets(app, variationId, [reps(5)])],
  ['a routine', () => put(app, 'routines', routine([{ variationId }]))],
  ['a skill', () => put(app, 'skills', oneStepSkill(variationId, { archived: true }))],
  [
    'a routine that cannot be read',
    async () => {
      await put(app, 'routines', routine([{ variationId }]));
      damageOwnRows('routines');
      await app.store.open();
    },
  ],
])('one that %s refers to is archived instead, and can be brought back', async (_, refer) => {
  await refer();
  expect(await planRemoval(app, { exerciseId })).toBe('archive');
  await removeEntry(app, { exerciseId }, 'delete');
  expect([await listed(), await archived()]).toEqual([[], ['Towel climb']]);
  await expect(addExercise(app)).rejects.toThrow('under Archived');
  await expect(planRemoval(app, { exerciseId })).rejects.toThrow('stays archived');

  await bringBack(app, variationId);
  expect([await listed(), await archived()]).toEqual([['Towel climb'], []]);
});

test('variations of a bundled exercise are deleted or archived one by one', async () => {
  const used = await addVariation(app, 'pull-up', 'towel');
  const unused = await addVariation(app, 'pull-up', 'door frame');
  await train(used, reps(5));
  for (const id of [used, unused]) {
    await removeEntry(app, { exerciseId: 'pull-up', variationId: id }, 'delete');
  }
  expect(await archived()).toEqual(['Pull-up (towel)']);
  await bringBack(app, used);
  expect(await listed()).toEqual(['Pull-up (towel)', 'Towel climb']);
});

test('bundled entries and an exercise’s last variation stay', async () => {
  const remove = (ids) => removeEntry(app, ids, 'delete');
  await expect(remove({ exerciseId, variationId })).rejects.toThrow('needs one variation');
  await expect(remove({ exerciseId: 'dip' })).rejects.toThrow('comes with Rung');
  await expect(remove({ exerciseId: 'dip', variationId: 'dip.standard' })).rejects.toThrow(
    'comes with Rung',
  );
});
