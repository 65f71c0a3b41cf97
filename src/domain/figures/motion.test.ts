import fc from 'fast-check';
import { completeFigure } from './inherit';
import { solveMotion } from './motion';
import { positionAfter } from './tempo';

const pushUp = completeFigure({
  base: { on: { hands: [0, 0], toes: [null, 0] } },
  poses: [
    { lean: '~70', arms: { aim: 0 } },
    { lean: '~86', arms: { raise: '~-20', bend: 118 } },
  ],
});

test('an aimed arm keeps its direction while the solver leans the trunk', () => {
  const { parts } = solveMotion(pushUp)(0).skeleton;
  expect(parts.nearShoulder.at[0]).toBeCloseTo(parts.nearWrist.at[0]);
});

test('hands and toes stay put and the body stays straight all through a push-up', () => {
  const motion = solveMotion(pushUp);
  const start = motion(0).skeleton.parts;
  const slope = (from, to) => Math.atan2(to.at[1] - from.at[1], to.at[0] - from.at[0]);
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1, noNaN: true }), (position) => {
      const { parts } = motion(position).skeleton;
      for (const part of ['nearHand', 'farHand', 'nearToe', 'farToe']) {
        expect(parts[part].at).toEqual(start[part].at.map((value) => expect.closeTo(value, 1)));
      }
      expect(slope(parts.nearAnkle, parts.hips)).toBeCloseTo(slope(parts.hips, parts.neck));
    }),
    { seed: 1 },
  );
});

test('a balanced planche leans until the hands are under the waist', () => {
  const base = { lean: 90, arms: { raise: '~90' }, on: { hands: [0, 0] }, balance: 'hands' };
  const { parts } = solveMotion(completeFigure({ base, poses: [{}, {}] }))(0).skeleton;
  expect(parts.hips.at[0]).toBeLessThan(0);
  expect(parts.waist.at[0]).toBeGreaterThan(0);
});

describe('tempo', () => {
  const play = (change) =>
    Array.from({ length: 1000 }, (_, tick) => positionAfter({ ...pushUp, ...change }, tick * 20));

  test.each(['reps', 'hold', 'negative', 'loop'])(
    '%s opens on the still and covers every pose',
    (tempo) => {
      const positions = play({ tempo, still: 0.25 });
      expect([positions[0], Math.min(...positions), Math.max(...positions)]).toEqual([
        0.25,
        expect.closeTo(0, 1),
        expect.closeTo(1, 1),
      ]);
    },
  );

  test('a hold spends most of its time held', () => {
    expect(play({ tempo: 'hold' }).filter((position) => position === 1).length).toBeGreaterThan(
      500,
    );
  });
});
