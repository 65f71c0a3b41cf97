import { explainFailure } from './explain-failure';

test.each([
  ['database or disk is full', /out of storage.*is safe\.$/],
  ['disk I/O error', /Try again.*is safe\.$/],
  ['database disk image is malformed', /is damaged.*restore it\.$/],
])('explains "%s"', (message, advice) => {
  expect(explainFailure(new Error(message))).toMatch(advice);
});
