import { acceptTap, ignoreSecondTap } from './second-tap';

const at = (pageX, pageY) => ({ pageX, pageY });

beforeAll(() => jest.useFakeTimers());
afterEach(() => jest.advanceTimersByTime(1000));

test('two quick taps both count, as on a stepper', () => {
  expect([at(100, 120), at(100, 120)].map(acceptTap)).toEqual([true, true]);
});

test.each([
  ['under the finger is ignored', at(100, 120), at(106, 112), 150, false],
  ['elsewhere counts', at(100, 120), at(350, 220), 150, true],
  ['a moment later counts', at(100, 120), at(100, 120), 320, true],
  ['by keyboard counts', at(0, 0), undefined, 150, true],
])('after a tap that swaps the screen, a press %s', (_, first, second, afterMs, counts) => {
  acceptTap(first);
  ignoreSecondTap();
  jest.advanceTimersByTime(afterMs);
  expect(acceptTap(second)).toBe(counts);
});
