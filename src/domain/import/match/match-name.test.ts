import { outline, planFor } from '../../../../test/support/transfer';
import { catalogue } from '../../../../test/support/workouts';
import { movementName } from '../../catalogue/movement-name';
import { matchName } from './match-name';

test.each([
  ['PULLUPS', 'pull-up.standard'],
  ['Negative Pull Up', 'pull-up.negative'],
  ['Squat (Barbell)', 'back-squat.barbell'],
  ['Squat (Bodyweight)', 'squat.full'],
  ['Crunch (Weighted)', 'crunch.standard'],
  ['Inverted Row', 'australian-pull-up.standard'],
  ['tuck front lever hold', 'front-lever.tuck'],
  ['Dead lift', 'deadlift.barbell'],
  ['Squat', undefined],
  ['Push-up+', undefined],
  ['V-sit', undefined],
  ['Plancha', undefined],
  ['Bicep Curl (Band)', undefined],
  ['Seated Dip Machine', undefined],
  ['Pull Up Hold', undefined],
])('%s is %s', (text, variationId) => {
  expect(matchName({ text, origin: null }, catalogue)?.variation.id).toBe(variationId);
});

const sheet = (rows) =>
  `Date;Exercise;Reps;kg\n${rows.map((row) => `2026-03-01;${row}\n`).join('')}`;

test('every bundled variation is found by the name that the app shows', async () => {
  const ids = catalogue.variations.map(({ id }) => id);
  const plan = await planFor(sheet(ids.map((id) => `${movementName(catalogue.movement(id))};5;`)));
  const unitOf = (id) => (catalogue.movement(id).exercise.type === 'hold' ? 's' : '');
  expect(outline(plan)).toEqual(ids.map((id) => `${id}: 5${unitOf(id)}`));
});

test('"assisted" makes a weight negative only on an exercise known to move the body', async () => {
  const plan = await planFor(sheet(['Dip (Assisted);5;20', 'Sissy Squat (Assisted);5;20']));
  expect(outline(plan)).toEqual(['dip.standard: 5@-20', 'Sissy Squat (Assisted): 5@20']);
});

test('help with no weight gets an assisted variation where the exercise has none', async () => {
  const plan = await planFor(sheet(['Ring Dip (Band);5;']));
  expect(plan.variations).toMatchObject([{ exerciseId: 'ring-dip', assisted: true }]);
});

test('a new exercise never takes a name that the catalogue has', async () => {
  expect(outline(await planFor(sheet(['Squat;5;100'])))).toEqual(['Squat (imported): 5@100']);
});
