import { completeFigure } from './inherit';

const parent = completeFigure({
  still: 0,
  apparatus: [{ kind: 'barbell' }],
  base: { arms: { bend: 10 } },
  poses: [{ lean: 1, arms: { aim: 5 } }, { lean: 2 }],
});

test("a figure's base overrides the poses it extends, and its own poses override both", () => {
  const { poses, still } = completeFigure({ base: { lean: 3 }, poses: [{}, { lean: 4 }] }, parent);
  expect(poses).toEqual([
    { lean: 3, arms: { aim: 5, bend: 10 } },
    { lean: 4, arms: { bend: 10 } },
  ]);
  expect(still).toBe(0);
});

test('poses can be reordered, and a raise replaces an inherited aim', () => {
  const { poses } = completeFigure(
    { poses: [{ from: 1 }, { from: 0, arms: { raise: 7 } }] },
    parent,
  );
  expect(poses).toEqual([parent.poses[1], { lean: 1, arms: { raise: 7, bend: 10 } }]);
});

test('apparatus is replaced or added to', () => {
  const kinds = (source) => completeFigure(source, parent).apparatus.map(({ kind }) => kind);
  expect(kinds({ apparatus: [{ kind: 'rings' }] })).toEqual(['rings']);
  expect(kinds({ add: [{ kind: 'rings' }] })).toEqual(['barbell', 'rings']);
});
