import type { Figure, Pose } from './format';
import { type FixedGoal, measure, pinsByPart, poseGoals } from './goals';
import { LIMBS, type Part } from './parts';
import { blendPostures, LIMB_JOINTS, limbPose, type Posture, roughPosture } from './posture';
import { type Freedom, type Joint, settle } from './settle';
import { buildSkeleton, type Skeleton } from './skeleton';
import { mix } from './space';

/** The solved body at one instant, with what was asked of it. */
export interface Moment {
  skeleton: Skeleton;
  goals: FixedGoal[];
  supported: Part[];
}

interface KeyMoment extends Moment {
  free: Joint[];
}

/** Position 0 is the first key pose, 1 the second, and 0.5 halfway between them. */
type Motion = (position: number) => Moment;

const JOINTS: Joint[] = [
  { name: 'lean' },
  { name: 'roll' },
  ...LIMBS.flatMap((limb) => LIMB_JOINTS.map((name) => ({ limb, name }))),
];

const angleOf = (posture: Posture, joint: Joint) =>
  joint.limb ? posture[joint.limb][joint.name] : posture.trunk[joint.name];

function solveKey(figure: Figure, pose: Pose, earlier: FixedGoal[]): KeyMoment {
  const supported = [...pinsByPart(pose.on).keys()];
  const rough = buildSkeleton(roughPosture(pose, supported, figure.apparatus));
  const goals = poseGoals(pose, rough, figure.apparatus, earlier);
  const pinned = [...supported, ...pinsByPart(pose.reach).keys()].map(
    (part) => rough.parts[part].limb,
  );

  const free = JOINTS.filter((joint) => {
    if (!joint.limb) return typeof pose[joint.name] === 'string';
    const written = limbPose(pose, joint.limb)[joint.name];
    if (written !== undefined) return typeof written === 'string';
    return (joint.name === 'out' || joint.name === 'turn') && pinned.includes(joint.limb);
  });
  // An aimed limb keeps its direction in the room while the trunk leans.
  const aimed = JOINTS.filter(
    (joint) => joint.name === 'raise' && limbPose(pose, joint.limb).aim !== undefined,
  );
  const skeleton = settle(
    rough.posture,
    goals.filter((goal): goal is FixedGoal => goal.target !== undefined),
    free.map((joint) => ({
      joints: joint.name === 'lean' ? [joint, ...aimed] : [joint],
      looseness: 1,
    })),
  );
  const fixed = goals.map((goal) => ({
    ...goal,
    target: goal.target ?? measure(skeleton, goal.weights, goal.axis),
  }));
  return { skeleton, supported, free, goals: fixed };
}

/** Blends two key poses, then puts the body back on the supports that both have. */
function solveBetween(from: KeyMoment, to: KeyMoment, share: number): Moment {
  const [start, end] = [from.skeleton.posture, to.skeleton.posture];
  const goals = from.goals.flatMap((goal) => {
    const later = to.goals.find(({ name }) => name === goal.name);
    return later ? [{ ...goal, target: mix(goal.target, later.target, share) }] : [];
  });
  // A joint that is exact and the same in both poses never gives, so what is straight stays so.
  const freedoms = JOINTS.flatMap((joint): Freedom[] => {
    if (from.free.includes(joint) || to.free.includes(joint))
      return [{ joints: [joint], looseness: 1 }];
    return angleOf(start, joint) === angleOf(end, joint)
      ? []
      : [{ joints: [joint], looseness: 0.02 }];
  });
  return {
    skeleton: settle(blendPostures(start, end, share), goals, freedoms),
    goals,
    supported: from.supported.filter((part) => to.supported.includes(part)),
  };
}

export function solveMotion(figure: Figure): Motion {
  const keys: KeyMoment[] = [];
  function key(index: number): KeyMoment {
    const pose = figure.poses[index];
    if (!pose) throw new RangeError(`The figure has no pose ${index}.`);
    return (keys[index] ??= solveKey(figure, pose, index > 0 ? key(index - 1).goals : []));
  }
  return (position) => {
    const index = Math.floor(position);
    return index === position
      ? key(index)
      : solveBetween(key(index), key(index + 1), position - index);
  };
}

/** Positions from the first key pose to the last, `steps` to each move. */
export function positionsThrough(figure: Figure, steps: number): number[] {
  return Array.from({ length: (figure.poses.length - 1) * steps + 1 }, (_, index) => index / steps);
}
