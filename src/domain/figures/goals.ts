import type { Apparatus, Pin, Pose } from './format';
import { type Part, PART_NAMES, type PartName, partsNamed } from './parts';
import type { Skeleton } from './skeleton';

type Axis = 0 | 1 | 2;
type Weights = [Part, number][];

/** Asks that a weighted sum of the parts' positions along one axis equals `target`. */
interface Goal {
  name: string;
  weights: Weights;
  axis: Axis;
  /** Missing where the part stays wherever this pose puts it. */
  target?: number;
}

export type FixedGoal = Required<Goal>;

const AXES = [0, 1, 2] as const;

function shared(name: PartName, total: number): Weights {
  return partsNamed(name).map((part, _, all) => [part, total / all.length]);
}

/** Each body segment's share of the mass, divided between the joints at its ends. */
export const MASS: Weights = [
  ...shared('head', 0.07),
  ...shared('chest', 0.29),
  ...shared('waist', 0.1),
  ...shared('hips', 0.22),
  ...shared('shoulders', 0.05),
  ...shared('elbows', 0.045),
  ...shared('wrists', 0.025),
  ...shared('knees', 0.135),
  ...shared('ankles', 0.065),
];

export function measure({ parts }: Skeleton, weights: Weights, axis: Axis): number {
  return weights.reduce((sum, [part, weight]) => sum + parts[part].at[axis] * weight, 0);
}

/** Gives each single part its pin. A pair shares one, mirrored for the far side. */
export function pinsByPart(pins: Pose['reach'] = {}): Map<Part, Pin | Part> {
  const result = new Map<Part, Pin | Part>();
  for (const name of PART_NAMES) {
    const pin = pins[name];
    if (pin === undefined) continue;
    partsNamed(name).forEach((part, index) => {
      if (pin === null) result.delete(part);
      else if (typeof pin === 'string') result.set(part, partsNamed(pin)[index] ?? (pin as Part));
      else if (index === 1 && typeof pin[2] === 'number')
        result.set(part, [pin[0], pin[1], -pin[2]]);
      else result.set(part, pin);
    });
  }
  return result;
}

/** `earlier` holds the previous pose's goals, which say where an open coordinate stays. */
export function poseGoals(
  pose: Pose,
  { parts }: Skeleton,
  apparatus: Apparatus[],
  earlier: FixedGoal[],
): Goal[] {
  function pinGoals(part: Part, pin: Pin | Part, radius: number): Goal[] {
    if (typeof pin === 'string') {
      const weights = [...shared(part, 1), ...shared(pin, -1)];
      return ([0, 1] as const).map((axis) => ({
        name: `${part} to ${pin} ${'xy'[axis]}`,
        weights,
        axis,
        target: 0,
      }));
    }
    const onWall = apparatus.some((piece) => piece.kind === 'wall' && piece.x === pin[0]);
    const clearance = onWall
      ? ([Number(pin[0]) < 0 ? radius : -radius, 0, 0] as const)
      : ([0, radius, 0] as const);
    return AXES.filter((axis) => pin[axis] !== 'slide').map((axis) => {
      const name = `${part} ${'xyz'[axis]}`;
      const given = pin[axis];
      const target =
        typeof given === 'number'
          ? given + clearance[axis]
          : earlier.find((goal) => goal.name === name)?.target;
      return { name, weights: shared(part, 1), axis, target };
    });
  }

  const goals = [
    ...[...pinsByPart(pose.on)].flatMap(([part, pin]) => pinGoals(part, pin, parts[part].radius)),
    ...[...pinsByPart(pose.reach)].flatMap(([part, pin]) => pinGoals(part, pin, 0)),
  ];
  if (pose.balance) {
    const weights = [...MASS, ...shared(pose.balance, -1)];
    goals.push({ name: `balance over ${pose.balance}`, weights, axis: 0, target: 0 });
  }
  return goals;
}
