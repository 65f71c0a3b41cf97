import { planFor } from '../../../../test/support/transfer';

const sheet = (...rows) =>
  `Date,Exercise,Reps,Notes,Workout notes\n${rows.map((row) => `2026-03-02,${row}\n`).join('')}`;

/** The workout of these rows, after `edit` has changed it as the trainee would. */
async function imported(rows, edit?) {
  const [stored] = (await planFor(sheet(...rows))).sessions;
  edit?.(stored);
  return stored;
}

const again = (stored, rows, differences?) =>
  planFor(
    sheet(...rows),
    { differences },
    { knownSessions: new Map([[stored.importKey, stored]]) },
  );

/** The workout's notes, and then each exercise's. */
const notesAfter = ({ updates: [{ session }] }) => [
  session.notes,
  ...session.blocks.map(({ note }) => note),
];

test('notes added to the file join the trainee’s own, unasked and once', async () => {
  const stored = await imported(['Dip,8'], (own) => (own.notes = 'Slowly better'));
  const plan = await again(stored, ['Dip,8,Rings,Slow']);
  expect(plan.updates).toMatchObject([{ added: 0, addedLines: ['Slow', 'Rings'] }]);
  expect(notesAfter(plan)).toEqual(['Slowly better\nSlow', 'Rings']);
  expect((await again(plan.updates[0].session, ['Dip,8,Rings,Slow'])).updates).toEqual([]);
});

test('a line changed in the file is asked about, and the trainee’s own stay', async () => {
  const stored = await imported(['Dip,8,"Rigns\nDeep"'], (own) => (own.blocks[0].note += '\nMine'));
  const answering = (differences) => again(stored, ['Dip,8,"Rings\nDeep"'], differences);
  expect(await answering()).toMatchObject({ addedLines: ['Rings'], goneLines: ['Rigns'] });
  expect(notesAfter(await answering('follow'))).toEqual(['', 'Rings\nDeep\nMine']);
  expect(notesAfter(await answering('add'))).toEqual(['', 'Rigns\nRings\nDeep\nMine']);
  expect((await answering('keep')).updates).toEqual([]);
});

test('a line changed in both places is kept in both forms', async () => {
  const stored = await imported(['Dip,8,,Tired'], (own) => (own.notes = 'Tired, ill'));
  const plan = await again(stored, ['Dip,8,,Very tired'], 'follow');
  expect(notesAfter(plan)).toEqual(['Tired, ill\nVery tired', '']);
});

test('notes deleted in the app do not come back with a new set', async () => {
  const stored = await imported(
    ['Dip,8,Rings,Tired'],
    (own) => (own.notes = own.blocks[0].note = ''),
  );
  expect(notesAfter(await again(stored, ['Dip,8/7,Rings,Tired']))).toEqual(['', '']);
});

test('a note whose exercise goes, or has gone, joins the workout’s', async () => {
  const noted = await imported(
    ['Dip,8,Rings', 'Plank,60'],
    (own) => (own.blocks[0].note += '\nElbow'),
  );
  expect(notesAfter(await again(noted, ['Plank,60'], 'follow'))).toEqual(['Elbow', '']);
  const cut = await imported(['Dip,8', 'Plank,60'], (own) => own.blocks.shift());
  expect(notesAfter(await again(cut, ['Dip,8,Elbow', 'Plank,60']))).toEqual(['Elbow', '']);
});

test('notes that find no room are listed', async () => {
  const tooLong = [{ line: 2, reason: expect.stringContaining('5000 characters') }];
  expect((await planFor(sheet(`Dip,8,${'x'.repeat(5001)}`))).skipped).toMatchObject(tooLong);
  const full = await imported(['Dip,8'], (own) => (own.notes = 'x'.repeat(5000)));
  expect(await again(full, ['Dip,8,,More'])).toMatchObject({ updates: [], skipped: tooLong });
});
