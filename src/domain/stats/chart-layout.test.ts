import fc from 'fast-check';
import { inKg } from '../../../test/support/workouts';
import { shiftDay } from '../time/day';
import { layOut } from './chart-layout';
import { dateTicks, spreadByDate } from './time-axis';
import { describeTick, valueAxis } from './value-axis';

const WIDTH = 300;
const HEIGHT = 180;
const datum = (days, value, key) => ({ key, day: shiftDay('2017-01-01', days), value });

function laidOut(data, kind = 'line') {
  const values = data.map(({ value }) => value);
  const axis = valueAxis(values, { whole: false, fromZero: kind === 'bar' });
  return layOut(data, { kind, axis, width: WIDTH, height: HEIGHT });
}

test.each([
  ['two near values', [5, 6], { whole: true }, [4, 5, 6, 7]],
  ['equal values', [20, 20], { whole: true }, [19, 20, 21]],
  ['only zeros', [0, 0], { whole: true, fromZero: true }, [0, 1]],
  ['assistance and added weight', [-30, 12.5], {}, [-30, -20, -10, 0, 10, 20]],
  ['bars of assistance', [-40, -25], { fromZero: true }, [-40, -30, -20, -10, 0]],
  ['pounds', [135, 225], {}, [100, 150, 200, 250]],
  ['body weights', [73.3, 74.6], {}, [73, 73.5, 74, 74.5, 75]],
])('the axis has round values for %s', (_, values, options, ticks) => {
  expect(valueAxis(values, options).ticks).toEqual(ticks);
});

test('large volumes are abbreviated', () => {
  const axis = valueAxis([13_900], { whole: true, fromZero: true });
  expect(axis.ticks.map((tick) => describeTick(tick, axis, inKg))).toEqual([
    '0',
    '5k',
    '10k',
    '15k',
  ]);
});

test('spacing follows the dates, and parts those that are too near', () => {
  const days = (...offsets) => offsets.map((offset) => shiftDay('2026-03-01', offset));
  expect(spreadByDate(days(0, 10, 40), 200, 14)).toEqual([0, 50, 200]);
  expect(spreadByDate(days(0, 0, 20, 40, 40), 200, 14)).toEqual([0, 14, 100, 186, 200]);
  expect(spreadByDate(days(0, 0), 200, 14)).toEqual([0, 200]);
  expect(spreadByDate(days(0), 200, 14)).toEqual([100]);
});

test('thinning 2,000 sessions keeps both ends and every peak, and labels the years', () => {
  const peaks = [137, 900, 1501];
  const data = Array.from({ length: 2000 }, (_, at) =>
    datum(Math.floor(at * 1.82), peaks.includes(at) ? 30 : 5 + (at % 7), at),
  );
  const { points } = laidOut(data);
  expect(points.length).toBeLessThanOrEqual(48);
  expect(points.map(({ datum }) => datum.key)).toEqual(expect.arrayContaining([0, ...peaks, 1999]));
  const labels = dateTicks(points, 54, inKg).map(({ label }) => label);
  expect(labels).toEqual(['2017', '2019', '2021', '2023', '2025']);
});

test('any data stay inside the plot and apart, under labels that do not touch', () => {
  const anyDay = fc.oneof(fc.nat(3), fc.nat(100), fc.nat(4000));
  const anyValue = fc.integer({ min: -800, max: 2000 }).map((quarters) => quarters / 4);
  const anyData = fc.array(fc.tuple(anyDay, anyValue), {
    minLength: 1,
    maxLength: 150,
    size: 'max',
  });
  const property = fc.property(anyData, fc.constantFrom('line', 'bar'), (pairs, kind) => {
    const data = pairs.sort(([a], [b]) => a - b).map(([days, value], at) => datum(days, value, at));
    const { points, smallestGap } = laidOut(data, kind);
    const outside = points.filter(({ x, y }) => !(x > 0 && x < WIDTH && y >= 0 && y <= HEIGHT));
    expect(outside).toEqual([]);
    expect(smallestGap).toBeGreaterThan(2);
    const ticks = dateTicks(points, 54, inKg);
    expect(ticks.length).toBeGreaterThan(0);
    expect(ticks.filter(({ x }, at) => x - ticks[at - 1]?.x < 36)).toEqual([]);
  });
  fc.assert(property, { seed: 5, numRuns: 100 });
});
