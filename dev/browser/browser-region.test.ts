import { regionOf } from './browser-region';

it.each([
  ['en-GB', { decimalSeparator: '.', dateOrder: 'dmy', uses24HourClock: true, usesMetric: true }],
  [
    'en-US',
    { groupingSeparator: ',', dateOrder: 'mdy', uses24HourClock: false, usesMetric: false },
  ],
  ['de', { decimalSeparator: ',', groupingSeparator: '.', dateOrder: 'dmy', weekStartsOn: 1 }],
  ['ja-JP', { dateOrder: 'ymd' }],
])('knows how %s writes numbers and dates', (language, expected) => {
  expect(regionOf(language)).toMatchObject(expected);
});
