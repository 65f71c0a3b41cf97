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
  // The whole Nordic curl is shown by a bare name, which leaves its step open.
  const ids = catalogue.variations
    .map(({ id }) => id)
    .filter((id) => id !== 'nordic-curl.standard');
  const plan = await planFor(sheet(ids.map((id) => `${movementName(catalogue.movement(id))};5;`)));
  const unitOf = (id) => (catalogue.movement(id).exercise.type === 'hold' ? 's' : '');
  expect(outline(plan)).toEqual(ids.map((id) => `${id}: 5${unitOf(id)}`));
});

test.each([
  ['Handstand Hold', 'Handstand (unspecified)'],
  ['Front Lever Hold', 'Front lever (unspecified)'],
  ['frontlever holds', 'Front lever (unspecified)'],
  ['FL', 'Front lever (unspecified)'],
  ['Planche', 'Planche (unspecified)'],
  ['L-Sit Hold (Weighted)', 'L-sit (unspecified)'],
  ['Hollow Body Hold', 'Hollow hold (unspecified)'],
  ['Muscle Up', 'Bar muscle-up (unspecified)'],
  ['Nordic Hamstrings Curls', 'Nordic curl (unspecified)'],
  ['Full Front Lever Hold', 'Front lever (full)'],
  ['Freestanding handstand', 'Handstand (freestanding)'],
  ['Wall handstand', 'Handstand (chest to wall)'],
  ['Long-lever Copenhagen plank', 'Copenhagen plank (full)'],
  ['Handstand Push Up', 'Handstand push-up (wall)'],
])('%s is imported as %s', async (text, name) => {
  const { names } = await planFor(sheet([`${text};5;`]));
  expect(movementName(names[0].movement)).toBe(name);
});

test('of the exercises that have easier steps, only these finish a skill by their bare name', async () => {
  const stepped = catalogue.exercises.filter(({ id }) => catalogue.variationsOf(id).length > 1);
  const { names } = await planFor(sheet(stepped.map(({ name }) => `${name};5;`)));
  const finishing = names.filter(({ movement }) =>
    catalogue
      .stepsUsing(movement.variation.id)
      .some(({ skill, step }) => step === skill.steps.at(-1)),
  );
  expect(finishing.map(({ name }) => name.text).sort()).toEqual([
    'Dip',
    'One-arm chin-up',
    'Pistol squat',
    'Pull-up',
    'Ring muscle-up',
  ]);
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
