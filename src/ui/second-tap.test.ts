import { acceptTap, coveredSpot, noteTouch } from './second-tap';

beforeAll(() => jest.useFakeTimers());
afterEach(() => jest.advanceTimersByTime(1000));

function tap({ x = 100, y = 120, control = 'one', kind, afterMs = 150, heldMs = 60 } = {}) {
  const event = () => ({
    timeStamp: jest.now(),
    currentTarget: control,
    nativeEvent: x ? { pageX: x, pageY: y } : undefined,
  });
  jest.advanceTimersByTime(afterMs);
  noteTouch(event());
  jest.advanceTimersByTime(heldMs);
  return acceptTap(event(), kind);
}

const [tick, step] = [{ kind: 'tick' }, { kind: 'step' }];

test.each([
  ['on a box that was just ticked', tick, tick],
  ['on what the first brought up', {}, { x: 106, y: 112, control: 'other' }],
  ['on a stepper that the first brought up', tick, { ...step, control: 'other' }],
  ['on what took a stepper’s place', step, { control: 'other' }],
  ['that is slow to lift', {}, { afterMs: 280, heldMs: 120 }],
])('a second tap %s is ignored', (_, first, second) => {
  expect([tap(first), tap(second)]).toEqual([true, false]);
});

test.each([
  ['on the same stepper', step, step],
  ['on the next row’s box', tick, { ...tick, y: 170, control: 'other', afterMs: 20 }],
  ['a moment later', tick, { ...tick, afterMs: 300 }],
  ['by keyboard', { x: null }, { x: null }],
])('a second tap %s counts', (_, first, second) => {
  expect([tap(first), tap(second)]).toEqual([true, true]);
});

test('a tap covers its spot for a moment, but a tick or a step renders nothing', () => {
  const covers = [];
  coveredSpot.subscribe((spot) => covers.push(spot));
  [tick, { ...step, x: 200 }, { x: 300 }].forEach(tap);
  jest.advanceTimersByTime(300);
  expect(covers).toEqual([{ pageX: 300, pageY: 120 }, null]);
});
