import { activeSession, addOpenSets, launch } from '../../test/support/app';
import { hold } from '../../test/support/workouts';
import { allSets } from '../domain/sessions/sets';
import { cueAt } from '../domain/timers/hold';
import { beginHold, stopHold } from './hold-timer';

async function launchTiming(variationId) {
  const app = await launch();
  await addOpenSets(app, variationId, [hold(10)]);
  await beginHold(app, (await activeSession(app)).blocks[0].id);
  return app;
}

async function stopAfter(app, seconds) {
  app.services.clock.advance(seconds * 1000);
  const { outcome } = await stopHold(app, app.services.clock.now());
  const session = await activeSession(app);
  return { ...outcome, ...session.timers, set: allSets(session)[0] };
}

test('a hold survives a restart, loses the lead-in and the reach, and starts the rest', async () => {
  await launchTiming('front-lever.tuck');
  expect(await stopAfter(await launch(), 5 + 14.9)).toMatchObject({
    timedSec: 14,
    set: { holdSec: 12, done: true },
    hold: null,
    rest: { durationSec: 90 },
  });
});

test('each side is timed, with time to switch, and the weaker one counts', async () => {
  const app = await launchTiming('side-plank.standard');
  expect(await stopAfter(app, 5 + 32)).toMatchObject({ set: { done: false }, rest: null });
  expect((await stopAfter(app, 4)).kind).toBe('not-begun');
  expect((await stopAfter(app, 1 + 27)).set).toMatchObject({
    sides: { left: 30, right: 25 },
    holdSec: 25,
    done: true,
  });
});

test('a hold that is broken off on the right side goes on from there', async () => {
  const app = await launchTiming('side-plank.standard');
  await stopAfter(app, 5 + 32);
  expect((await stopAfter(app, 5 + 1)).kind).toBe('too-short');
  await beginHold(app, (await activeSession(app)).blocks[0].id);
  expect((await stopAfter(app, 5 + 22)).set.sides).toEqual({ left: 30, right: 20 });
});

test.each([
  [5 + 2, 'too-short'],
  [2 * 3600, 'too-long'],
])('stopping after %d s logs nothing', async (seconds, kind) => {
  const result = await stopAfter(await launchTiming('front-lever.tuck'), seconds);
  expect(result).toMatchObject({ kind, hold: null, set: { holdSec: 10, done: false } });
});

test('beeps count in, and mark the start, the interval, the target and the best', () => {
  const seconds = Array.from({ length: 21 }, (_, index) => index - 5);
  const cues = seconds.map((second) => [
    second,
    cueAt(second, { targetSec: 10, bestSec: 12, everySec: 5 }),
  ]);
  expect(cues.filter(([, cue]) => cue).join(' ')).toBe(
    '-3,count -2,count -1,count 0,start 5,mark 10,target 12,best 15,mark',
  );
});
