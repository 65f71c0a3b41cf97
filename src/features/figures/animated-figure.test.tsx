import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { MotionProvider } from '../../ui/motion';
import { AnimatedFigure } from './animated-figure';

// React Native's Jest preset cannot run `import()`.
jest.mock('../../ui/load-on-demand', () => ({
  loadOnDemand: () => ({ useModule: () => jest.requireActual('./figure-player') }),
}));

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

test('keeps still under reduce-motion', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(true);
  await render(<MotionProvider>{pushUp(false)}</MotionProvider>);
  expect(await movesWithin(400)).toBe(false);
});
