import { finalize, map, throwError } from 'rxjs';
import { launch, settle } from '../../../test/support/app';
import { editActiveSession } from '../../actions/active-session';
import { startSession } from '../../actions/start-session';
import { observeActiveSession } from '../../data/sessions';
import { answerSoFar, readAhead, takeAnswers } from './read-ahead';

let app, running;

function observeTitle(db, suffix) {
  running += 1;
  return observeActiveSession(db).pipe(
    map(({ title }) => title + suffix),
    finalize(() => (running -= 1)),
  );
}

async function rename(title) {
  await editActiveSession(app, (session) => ({ ...session, title }));
  await settle(app);
}

beforeEach(async () => {
  [app, running] = [await launch(), 0];
  await startSession(app, { from: 'empty' });
  await rename('A');
});

test('a screen takes over the early read, which stays current and ends with the screen', async () => {
  await readAhead(app.store, observeTitle, '!');
  expect(answerSoFar(app.store, observeTitle, ['!']).data).toBe('A!');
  await rename('B');

  const seen = [];
  const screen = takeAnswers(app.store, observeTitle, ['!']).subscribe(({ data }) =>
    seen.push(data),
  );
  await rename('C');
  expect([seen, running]).toEqual([['B!', 'C!'], 1]);

  screen.unsubscribe();
  expect([answerSoFar(app.store, observeTitle, ['!']).status, running]).toEqual(['loading', 0]);
});

test('an early read answers for its own arguments only, and gives way to the next', async () => {
  await Promise.all(['!', '?'].map((suffix) => readAhead(app.store, observeTitle, suffix)));
  expect(answerSoFar(app.store, observeTitle, ['!']).status).toBe('loading');
  expect([answerSoFar(app.store, observeTitle, ['?']).data, running]).toEqual(['A?', 1]);
});

test('a failed read does not keep its screen from opening', async () => {
  const failing = () => throwError(() => new Error('disk I/O error'));
  await readAhead(app.store, failing);
  expect(answerSoFar(app.store, failing, []).status).toBe('failed');
});
