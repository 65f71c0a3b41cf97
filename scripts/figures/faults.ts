import { apparatusSolids } from '../../src/domain/figures/apparatus';
import type { Figure } from '../../src/domain/figures/format';
import { measure } from '../../src/domain/figures/goals';
import { type Moment, positionsThrough, solveMotion } from '../../src/domain/figures/motion';
import { SIDES } from '../../src/domain/figures/parts';
import type { Skeleton } from '../../src/domain/figures/skeleton';
import type { Solid } from '../../src/domain/figures/solids';
import { DEGREE, dot } from '../../src/domain/figures/space';
import { distanceTo } from './distance';

/** What is wrong, and by how many units or degrees. */
type Fault = [what: string, by: number];

const MISS = 0.5;
const GAP = 1;
/** Flesh gives a little. */
const SINK = 1.2;

function missedGoals({ goals, skeleton }: Moment): Fault[] {
  return goals
    .map(({ name, weights, axis, target }): Fault => [
      `${name} is missed`,
      Math.abs(measure(skeleton, weights, axis) - target),
    ])
    .filter(([, by]) => !(by <= MISS));
}

function looseContacts({ supported, skeleton }: Moment, solids: Solid[]): Fault[] {
  return supported
    .map((part): Fault => {
      const { at, radius } = skeleton.parts[part];
      return [
        `${part} is off its support`,
        Math.min(at[1], ...solids.map((solid) => distanceTo(solid, at))) - radius,
      ];
    })
    .filter(([, by]) => by > GAP);
}

function collisions({ parts }: Skeleton, solids: Solid[]): Fault[] {
  const obstacles = solids.filter((solid) => solid.blocks);
  return Object.entries(parts)
    .flatMap(([part, { at, radius }]): Fault[] => [
      [`${part} is through the floor`, radius - at[1]],
      ...obstacles.map((solid): Fault => [
        `${part} is inside a wall or box`,
        radius - distanceTo(solid, at),
      ]),
    ])
    .filter(([, by]) => by > SINK);
}

/** The same angle, within half a turn of `middle`. */
const near = (angle: number, middle: number) => angle - 360 * Math.round((angle - middle) / 360);

/** The ranges are those of a supple gymnast. */
function strainedJoints({ posture, parts }: Skeleton): Fault[] {
  const { trunk } = posture;
  const ranges: [string, number, number, number][] = [
    ['spine', trunk.spine, -100, 90],
    ['sideBend', trunk.sideBend, -50, 50],
    ['twist', trunk.twist, -80, 80],
    ['head', trunk.head, -70, 70],
    ['look', trunk.look, -90, 90],
    ['shrug', trunk.shrug, -3, 5],
    ['protract', trunk.protract, -4, 4],
  ];
  for (const side of SIDES) {
    const arm = posture[`${side}Arm`];
    const leg = posture[`${side}Leg`];
    const shin = parts[`${side}Ankle`].axes;
    const foot = parts[`${side}Foot`].axes.forward;
    ranges.push(
      [`${side} elbow`, arm.bend, 0, 160],
      [`${side} knee`, leg.bend, 0, 160],
      [`${side} hip`, near(leg.raise - trunk.spine / 2, 60), -50, 160],
      [`${side} hip's out`, leg.out, -35, 90],
      [`${side} hip's turn`, leg.turn, -90, 60],
      [`${side} ankle`, Math.atan2(-dot(foot, shin.up), dot(foot, shin.forward)) / DEGREE, -50, 90],
    );
    // An arm passes from behind the back to overhead only when it is held wide.
    if (Math.abs(arm.out) < 25)
      ranges.push([`${side} shoulder`, near(arm.raise + trunk.spine / 2, 50), -110, 210]);
  }
  return ranges
    .map(([joint, value, least, most]): Fault => [
      `${joint} is out of range`,
      Math.max(least - value, value - most),
    ])
    .filter(([, by]) => by > 0.01);
}

/** Each fault in a figure's geometry, in its key poses or between them, where it is worst. */
export function findFaults(figure: Figure): string[] {
  const motion = solveMotion(figure);
  const worst = new Map<string, { by: number; position: number }>();
  for (const position of [...positionsThrough(figure, 8), figure.still]) {
    const moment = motion(position);
    const solids = apparatusSolids(figure, moment.skeleton);
    const faults = [
      ...missedGoals(moment),
      ...looseContacts(moment, solids),
      ...collisions(moment.skeleton, solids),
      ...strainedJoints(moment.skeleton),
    ];
    for (const [what, by] of faults) {
      if (!(by <= (worst.get(what)?.by ?? 0))) worst.set(what, { by, position });
    }
  }
  return [...worst].map(
    ([what, { by, position }]) => `${what} by ${by.toFixed(1)} at pose ${position}`,
  );
}
