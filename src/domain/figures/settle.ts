import { type FixedGoal, measure } from './goals';
import type { LimbName } from './parts';
import { blendPostures, type LimbJoint, type Posture } from './posture';
import { buildSkeleton, type Hinge, type Skeleton } from './skeleton';
import { cross, DEGREE, minus, pitch, WORLD } from './space';

export type Joint =
  { limb: LimbName; name: LimbJoint } | { limb?: undefined; name: 'lean' | 'roll' };

/** Joints that the solver may turn, all by the same angle. The looser, the more of the work they do. */
export interface Freedom {
  joints: Joint[];
  looseness: number;
}

const POSITION = ['x', 'y', 'z'] as const;
const POSITION_LOOSENESS = 10_000;
const TOLERANCE = 0.02;
const MOST_ROUNDS = 40;

/**
 * Moves the body, and turns its free joints as little as it can, until the goals are met. This is
 * inverse kinematics by damped least squares, so a goal out of reach gives the nearest pose.
 */
export function settle(start: Posture, goals: FixedGoal[], freedoms: Freedom[]): Skeleton {
  const posture = blendPostures(start, start, 0);
  const carried = goals.map(({ weights }) => weights.reduce((sum, [, weight]) => sum + weight, 0));
  const shifts = POSITION.map((name, axis) => ({
    looseness: POSITION_LOOSENESS,
    effects: goals.map((goal, row) => (goal.axis === axis ? (carried[row] ?? 0) : 0)),
    apply: (amount: number) => void (posture.trunk[name] += amount),
  }));

  for (let round = 0; ; round++) {
    const skeleton = buildSkeleton(posture);
    const errors = goals.map((goal) => goal.target - measure(skeleton, goal.weights, goal.axis));
    if (round === MOST_ROUNDS || errors.every((error) => Math.abs(error) < TOLERANCE))
      return skeleton;

    // The first round only carries the body to its supports, so that distance bends no joint.
    const turns = (round === 0 ? [] : freedoms).map(({ joints, looseness }) => ({
      looseness,
      effects: goals.map((goal) =>
        joints.reduce((sum, joint) => sum + effect(skeleton, joint, goal), 0),
      ),
      apply(amount: number) {
        for (const joint of joints) {
          if (joint.limb) posture[joint.limb][joint.name] += amount / DEGREE;
          else posture.trunk[joint.name] += amount / DEGREE;
          if (joint.name === 'bend') posture[joint.limb].bend = Math.abs(posture[joint.limb].bend);
        }
      },
    }));

    const moves = [...shifts, ...turns];
    const damping = round === 0 ? 1 : 0.02 + 0.5 * inner(errors, errors);
    const equations = moves.map((move) => [
      ...moves.map(
        (other) =>
          inner(move.effects, other.effects) + (other === move ? damping / move.looseness : 0),
      ),
      inner(move.effects, errors),
    ]);
    solveEquations(equations).forEach((amount, index) => moves[index]?.apply(amount));
  }
}

function hingeOf(skeleton: Skeleton, joint: Joint): Hinge {
  if (joint.limb) return skeleton[joint.limb].hinges[joint.name];
  const { at } = skeleton.parts.hips;
  if (joint.name === 'lean') return { at, axis: [0, 0, -1] };
  return { at, axis: pitch(WORLD, skeleton.posture.trunk.lean).forward };
}

/** How far one radian at the joint moves what the goal measures. */
function effect(skeleton: Skeleton, joint: Joint, goal: FixedGoal): number {
  const hinge = hingeOf(skeleton, joint);
  return goal.weights.reduce((sum, [part, weight]) => {
    const marker = skeleton.parts[part];
    if (joint.limb && joint.limb !== marker.limb) return sum;
    return sum + weight * cross(hinge.axis, minus(marker.swung ?? marker.at, hinge.at))[goal.axis];
  }, 0);
}

function inner(a: number[], b: number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += (a[index] ?? 0) * (b[index] ?? 0);
  return sum;
}

/** Gauss–Jordan elimination, in place. Damping makes the matrix positive definite, so no row swaps. */
function solveEquations(rows: number[][]): number[] {
  rows.forEach((pivot, column) => {
    for (const row of rows) {
      const factor = (row[column] ?? 0) / (pivot[column] ?? 1);
      if (row === pivot || factor === 0) continue;
      for (let index = column; index < row.length; index++) {
        row[index] = (row[index] ?? 0) - factor * (pivot[index] ?? 0);
      }
    }
  });
  return rows.map((row, index) => (row[rows.length] ?? 0) / (row[index] ?? 1));
}
