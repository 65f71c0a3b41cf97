import { createPhone } from '../../test/phone/phone';

function regionOf(settings) {
  const phone = createPhone('ios');
  Object.assign(phone.region, settings);
  return phone.startServices().region;
}

test.each([
  ['GB', 1, 'dmy'],
  ['US', 0, 'mdy'],
  ['BR', 0, 'dmy'],
  ['JP', 0, 'ymd'],
  ['SE', 1, 'ymd'],
  ['EG', 6, 'dmy'],
  ['', 1, 'dmy'],
])('in "%s" the week starts on day %d and dates are %s', (country, weekStartsOn, dateOrder) => {
  expect(regionOf({ country })).toMatchObject({ weekStartsOn, dateOrder });
});

test("separators, the clock and units follow the phone's settings, not its country", () => {
  const separators = { decimalSeparator: ',', groupingSeparator: '.' };
  const region = regionOf({ country: 'US', separators, uses24HourClock: true, usesMetric: false });
  expect(region).toMatchObject({ ...separators, uses24HourClock: true, usesMetric: false });
});
