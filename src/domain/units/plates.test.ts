import { loadPlates } from './plates';

test.each([
  [102.5, 'kg', 20, [25, 15, 1.25], 0],
  [185, 'lb', 45, [45, 25], 0],
  [17.5, 'kg', null, [15, 2.5], 0],
  [61, 'kg', 20, [20], 1],
  [15, 'kg', 20, [], -5],
])('%d %s on a bar of %p', (weight, unit, bar, plates, remainder) => {
  expect(loadPlates(weight, unit, bar)).toEqual({ plates, remainder });
});

test('every step of 5 lb can be loaded on a bar exactly', () => {
  for (let weight = 45; weight <= 1100; weight += 5) {
    const { plates, remainder } = loadPlates(weight, 'lb', 45);
    expect([45 + 2 * plates.reduce((sum, plate) => sum + plate, 0), remainder]).toEqual([
      weight,
      0,
    ]);
  }
});
