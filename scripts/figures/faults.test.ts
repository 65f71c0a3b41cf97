import { completeFigure } from '../../src/domain/figures/inherit';
import { findFaults } from './faults';

const standing = completeFigure({ base: { on: { feet: [0, 0] } }, poses: [{}, {}] });
const faultsOf = (change) => findFaults(completeFigure(change, standing));

test('a standing figure has no faults', () => {
  expect(findFaults(standing)).toEqual([]);
});

test.each([
  ['nearFoot is off its support by 10.0', { base: { on: { feet: [0, 10] } } }],
  [
    'nearHand is off its support',
    { apparatus: [{ kind: 'bar', at: [6, 140] }], base: { on: { feet: null, hands: [0, 140] } } },
  ],
  ['nearHand y is missed', { base: { reach: { hands: [0, 150] }, arms: { raise: '~170' } } }],
  ['balance over feet is missed', { base: { lean: 20, balance: 'feet' } }],
  ['head is inside a wall or box', { apparatus: [{ kind: 'wall', x: 2 }] }],
  ['nearKnee is inside a wall or box', { apparatus: [{ kind: 'box', at: [0, 30] }] }],
  ['near elbow is out of range by 20.0', { base: { arms: { bend: -20 } } }],
  ['far knee is out of range by 15.0', { base: { legs: { bend: -15 } } }],
  ['near shoulder is out of range', { base: { arms: { raise: -125 } } }],
  ['near hip is out of range', { base: { lean: -70, legs: { aim: 0 } } }],
  ['near ankle is out of range', { base: { lean: 60 } }],
  ['spine is out of range', { base: { spine: 120 } }],
])('finds that %s', (fault, change) => {
  expect(faultsOf(change)).toContainEqual(expect.stringContaining(fault));
});

test('finds a foot that swings through the floor between two sound poses', () => {
  const swing = (...raises) =>
    faultsOf({
      base: { on: { farFoot: null } },
      poses: raises.map((raise) => ({ farLeg: { raise } })),
    });
  expect([...swing(-45, -45), ...swing(45, 45)]).toEqual([]);
  expect(swing(-45, 45)).toContainEqual(
    expect.stringMatching(/farTiptoe is through the floor .* 0\.\d+$/),
  );
});
