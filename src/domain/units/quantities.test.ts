import fc from 'fast-check';
import { BRITAIN, inKg, inLb } from '../../../test/support/workouts';
import { createFormat } from '../format/format';
import { readQuantity, REPS, setWeightQuantity, stepQuantity, writeQuantity } from './quantities';
import { compareWeights, toShown, toStoredKg } from './weight';

const addedKg = setWeightQuantity('kg', true);
const addedLb = setWeightQuantity('lb', true);

describe('pounds', () => {
  test.each([
    [135, 61.2],
    [225, 102.1],
    [1.25, 0.6],
    [-45, -20.4],
  ])('%d lb is stored as %d kg and reads back as typed', (pounds, kg) => {
    expect(toStoredKg(pounds, 'lb')).toBe(kg);
    expect(toShown(kg, 'lb')).toBe(pounds);
  });

  test('every quarter pound in range reads back', () => {
    for (let pounds = addedLb.min; pounds <= addedLb.max; pounds += 0.25) {
      expect(toShown(toStoredKg(pounds, 'lb'), 'lb')).toBe(pounds);
    }
  });

  test('twelve steps take 45 lb to 75 lb', () => {
    let stored = toStoredKg(45, 'lb');
    for (let step = 0; step < 12; step++) stored = stepQuantity(stored, addedLb, 1);
    expect(inLb.weight(stored)).toBe('75 lb');
  });
});

describe('kilograms', () => {
  test('keep two decimals and show no trailing zeros', () => {
    expect(inKg.weight(toStoredKg(21.25, 'kg'))).toBe('21.25 kg');
    expect(inKg.weight(toStoredKg(20, 'kg'))).toBe('20 kg');
  });

  test('are equal when at most 0.05 apart', () => {
    expect(compareWeights(toStoredKg(225, 'lb'), 102.06)).toBe(0);
    expect(compareWeights(100.05, 100)).toBe(0);
    expect(compareWeights(100.06, 100)).toBeGreaterThan(0);
  });
});

describe('typing', () => {
  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ['-20', -20],
    ['−20', -20],
    ['+20', 20],
    [' .5 ', 0.5],
    ['7.', 7],
    ['0', 0],
    ['-0', 0],
    ['', null],
    ['−', null],
  ])('%j reads as %j', (text, value) => {
    expect(readQuantity(text, addedKg, inKg)).toEqual({ value });
  });

  test.each(['600', '-201', 'abc', '1e2', '1.2.3', '0x10', '1 2'])('%j is refused', (text) => {
    expect(readQuantity(text, addedKg, inKg).error).toBe('Enter a number from −200 to 500 kg.');
  });

  test("the limits are given in the trainee's unit", () => {
    expect(readQuantity('1200', addedLb, inLb).error).toContain('−441 to 1102.25 lb');
  });

  test('only an exercise that moves the body takes assistance', () => {
    expect(readQuantity('-5', setWeightQuantity('kg', false), inKg).error).toContain('0 to 500 kg');
  });

  test('reps are whole numbers up to 999', () => {
    expect(readQuantity('999', REPS, inKg)).toEqual({ value: 999 });
    expect(readQuantity('1000', REPS, inKg).error).toContain('0 to 999');
    expect(readQuantity('5.5', REPS, inKg).error).toContain('whole number');
  });

  test('whatever a field shows can be typed back, with either decimal mark', () => {
    const german = createFormat('kg', {
      ...BRITAIN,
      decimalSeparator: ',',
      groupingSeparator: '.',
    });
    const hundredths = fc.integer({ min: -20_000, max: 50_000 });
    const property = fc.property(hundredths, fc.constantFrom(inKg, german), (count, format) => {
      const text = writeQuantity(count / 100, addedKg, format);
      expect(readQuantity(text, addedKg, format)).toEqual({ value: count / 100 });
    });
    fc.assert(property, { seed: 1 });
  });
});
