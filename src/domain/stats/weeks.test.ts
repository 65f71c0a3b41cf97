import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { rangeStart, usefulRange, weeksWithin } from './ranges';

const TODAY = '2027-01-08';
const on = (...days) => days.map((day) => ({ day }));

/** A process has one time zone, so each runs `test/support/weeks-in-zone.ts` in its own. */
async function weeksIn(zone) {
  const script = ['--import', 'tsx', 'test/support/weeks-in-zone.ts'];
  const env = { ...process.env, TZ: zone };
  return JSON.parse((await promisify(execFile)(process.execPath, script, { env })).stdout);
}

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
test.concurrent.each([
  ['Europe/London', 60],
  ['America/Los_Angeles', -420],
  ['America/Santiago', -240],
  ['Australia/Lord_Howe', 630],
  ['Pacific/Kiritimati', 840],
])('weeks are right across a year’s end and the clock changes in %s', async (zone, offset) => {
  const { julyOffset, sunday, monday } = await weeksIn(zone);
  expect(julyOffset).toBe(offset);

  const dayAfter = (first, days) =>
    new Date(Date.parse(first) + days * 864e5).toISOString().slice(0, 10);
  const weeksFrom = (first) =>
    Array.from({ length: 52 }, (_, week) => ({
      day: dayAfter(first, week * 7),
      days: Array.from({ length: 14 }, (_, nth) => dayAfter(first, week * 7 + Math.floor(nth / 2))),
    }));
  expect(sunday.slice(-52)).toEqual(weeksFrom('2026-01-11'));
  expect(monday.slice(-52)).toEqual(weeksFrom('2026-01-12'));
});

test('a range ends today', () => {
  const starts = ['4 weeks', '3 months', '1 year'].map((range) => rangeStart(range, TODAY));
  expect(starts).toEqual(['2026-12-12', '2026-10-09', '2026-01-09']);
});

test('four weeks are four bars, empty ones included, and none from before the log began', () => {
  const weeks = (items) =>
    weeksWithin(items, items[0].day, { range: '4 weeks', today: TODAY, weekStartsOn: 1 }).map(
      ({ day, items }) => `${day} ${items.length}`,
    );
  expect(weeks(on('2026-12-13', '2026-12-14', '2027-01-03'))).toEqual([
    '2026-12-14 1',
    '2026-12-21 0',
    '2026-12-28 1',
    '2027-01-04 0',
  ]);
  expect(weeks(on('2027-01-01'))).toEqual(['2026-12-28 1', '2027-01-04 0']);
  expect(weeks(on('2027-01-05', '2027-01-12'))).toEqual(['2027-01-04 1', '2027-01-11 1']);
});

test('the first range shown is long enough for a line', () => {
  expect(usefulRange(on('2020-01-01', '2026-12-01', TODAY), TODAY)).toBe('3 months');
  expect(usefulRange(on('2026-05-01', TODAY), TODAY)).toBe('1 year');
  expect(usefulRange(on('2024-05-01', '2024-06-01'), TODAY)).toBe('All');
});
