import { regionOf } from '../../../dev/browser/browser-region';
import { createFormat } from './format';

test.each([
  ['en-GB', '2,492 sets', '8 Jan', '31 Dec 2026'],
  ['en-US', '2,492 sets', 'Jan 8', 'Dec 31, 2026'],
  ['de-DE', '2.492 sets', '8 Jan', '31 Dec 2026'],
  ['sv-SE', '2\u00A0492 sets', 'Jan 8', '2026-12-31'],
])('counts and days in %s', (locale, sets, thisYear, lastYear) => {
  const format = createFormat('kg', regionOf(locale));
  expect([format.count(1, 'set'), format.count(2492, 'set')]).toEqual(['1 set', sets]);
  expect(format.day('2027-01-08', '2027-02-01')).toBe(thisYear);
  expect(format.day('2026-12-31', '2027-02-01')).toBe(lastYear);
});
