import { act, render, screen } from '@testing-library/react-native';
import { AnimatedFigure } from './animated-figure';

const pushUp = (paused) => (
  <AnimatedFigure figureId="push-up.standard" label="Push-up" height={180} paused={paused} />
);

async function movesWithin(milliseconds) {
  const before = JSON.stringify(screen.toJSON());
  await act(() => jest.advanceTimersByTime(milliseconds));
  return JSON.stringify(screen.toJSON()) !== before;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('is a named image that moves until it is paused', async () => {
  await render(pushUp(false));
  expect(screen.getByRole('img', { name: 'Push-up' })).toBeOnTheScreen();
  expect(await movesWithin(400)).toBe(true);

  await screen.rerender(pushUp(true));
  expect(await movesWithin(400)).toBe(false);
});
