import type { LimbName, Part, Side } from './parts';
import type { Limb, LimbJoint, Posture, Trunk } from './posture';
import {
  type Axes,
  between,
  blendAxes,
  cross,
  DEGREE,
  length,
  offset,
  pitch,
  roll,
  scale,
  step,
  unit,
  type Vector,
  WORLD,
  yaw,
} from './space';

export interface Bone {
  at: Vector;
  axes: Axes;
}

/** A named part of the body, as a ball. */
export interface Marker extends Bone {
  radius: number;
  limb?: LimbName;
  /** The point that the joints swing: the wrist or ankle, where the hand or foot is planted. */
  swung?: Vector;
}

export interface Hinge {
  at: Vector;
  axis: Vector;
}

interface LimbBones {
  upper: Bone;
  lower: Bone;
  end: Vector;
  hinges: Record<LimbJoint, Hinge>;
}

export interface Skeleton extends Record<LimbName, LimbBones> {
  posture: Posture;
  parts: Record<Part, Marker>;
}

const SPINE = 28;
const ARM = { upper: 17, lower: 15, fromMidline: 8.8, bends: -1 };
const LEG = { upper: 23, lower: 23, fromMidline: 4.2, bends: 1 };
const SIGN = { near: 1, far: -1 };

const trunkAxes = (trunk: Trunk) => yaw(roll(pitch(WORLD, trunk.lean), trunk.roll), trunk.spin);

/** A far limb has mirrored axes, so that the same angles give a symmetrical pose. */
const mirror = (axes: Axes, side: Side): Axes => ({ ...axes, side: scale(axes.side, SIGN[side]) });

/** The spine from the hips (0) to the shoulders (1). It keeps its length as it curves. */
export function spineAt(trunk: Trunk, share: number): Bone {
  const axes = trunkAxes(trunk);
  const curve = Math.hypot(trunk.spine, trunk.sideBend) * DEGREE;
  const rise = SPINE * (1 - curve ** 2 / 24) * share;
  const bow = (-SPINE * DEGREE * share * (1 - share)) / 2;
  const bent = roll(pitch(axes, trunk.spine * (share - 0.5)), trunk.sideBend * (share - 0.5));
  return {
    at: offset([trunk.x, trunk.y, trunk.z], axes, bow * trunk.spine, rise, bow * trunk.sideBend),
    axes: yaw(bent, trunk.twist * share),
  };
}

function limbBones(at: Vector, base: Axes, limb: Limb, side: Side, build: typeof ARM): LimbBones {
  const raised = pitch(mirror(base, side), -limb.raise);
  const upper = yaw(roll(raised, -limb.out), -limb.turn);
  const lower = pitch(upper, limb.bend * build.bends);
  const middle = step(at, upper.up, -build.upper);
  return {
    upper: { at, axes: upper },
    lower: { at: middle, axes: lower },
    end: step(middle, lower.up, -build.lower),
    hinges: {
      raise: { at, axis: base.side },
      out: { at, axis: scale(raised.forward, -SIGN[side]) },
      turn: { at, axis: scale(upper.up, SIGN[side]) },
      bend: { at: middle, axis: scale(upper.side, -SIGN[side] * build.bends) },
    },
  };
}

/** Marks points of a hand or foot, whose `forward` runs to the fingers or toes. */
function extremity(name: LimbName, joint: Vector, axes: Axes, planted: number) {
  return (forward: number, up: number, radius: number): Marker => {
    const at = offset(joint, axes, forward, up);
    return { at, axes, radius, limb: name, swung: between(at, joint, planted) };
  };
}

export function buildSkeleton(posture: Posture): Skeleton {
  const { trunk } = posture;
  const axes = trunkAxes(trunk);
  const hips = spineAt(trunk, 0);
  const neck = spineAt(trunk, 1);
  const chest = spineAt(trunk, 0.74);
  const surface = (bone: Bone, forward: number, up: number) => ({
    at: offset(bone.at, bone.axes, forward, up),
    axes: bone.axes,
    radius: 0,
  });
  const parts = {
    nape: surface(neck, -5, 2.5),
    collar: surface(neck, 6, 2.5),
    sternum: surface(chest, 6.8, 0),
    hips: { ...hips, radius: 5.6 },
    waist: { ...spineAt(trunk, 0.4), radius: 5 },
    chest: { ...chest, radius: 6 },
    neck: { ...neck, radius: 4.6 },
    head: {
      at: offset(neck.at, pitch(neck.axes, trunk.head * 0.55), 0.8, 11.5),
      axes: yaw(pitch(neck.axes, trunk.head), trunk.look),
      radius: 5.8,
    },
  } as Record<Part, Marker>;

  function arm(side: Side): LimbBones {
    const limb = `${side}Arm` as const;
    const pose = posture[limb];
    const at = offset(
      neck.at,
      neck.axes,
      trunk.protract,
      trunk.shrug,
      ARM.fromMidline * SIGN[side],
    );
    const bones = limbBones(at, yaw(axes, trunk.twist), pose, side, ARM);
    const free = pitch(bones.lower.axes, 90 + pose.flex);
    const planted = pitch(yaw(mirror(WORLD, side), pose.yaw), pose.pitch);
    const mark = extremity(limb, bones.end, blendAxes(free, planted, pose.planted), pose.planted);
    parts[`${side}Shoulder`] = { ...bones.upper, radius: 3.55 };
    parts[`${side}Elbow`] = { ...bones.lower, radius: 2.3, limb };
    parts[`${side}Wrist`] = mark(0, 0, 1.7);
    parts[`${side}Hand`] = mark(3 * (1 - pose.planted), -1.8 * pose.planted, 0);
    parts[`${side}Finger`] = mark(7 - 3 * pose.curl, -0.8 * pose.planted, 1);
    return bones;
  }

  function leg(side: Side): LimbBones {
    const limb = `${side}Leg` as const;
    const pose = posture[limb];
    const at = step(hips.at, hips.axes.side, LEG.fromMidline * SIGN[side]);
    const bones = limbBones(at, axes, pose, side, LEG);
    const level = levelAxes(bones.lower.axes, side);
    const foot = blendAxes(
      pitch(bones.lower.axes, pose.flex),
      pitch(level, pose.pitch),
      pose.planted,
    );
    const mark = extremity(limb, bones.end, foot, pose.planted);
    const ball = mark(6.2, -2.1, 1.5);
    const toes = blendAxes(foot, level, pose.curl);
    parts[`${side}Knee`] = { ...bones.lower, radius: 3.3, limb };
    parts[`${side}Ankle`] = { at: bones.end, axes: bones.lower.axes, radius: 2, limb };
    parts[`${side}Heel`] = mark(-1, -1.7, 1.9);
    parts[`${side}Foot`] = mark(2.5, -3.6, 0);
    parts[`${side}Toe`] = ball;
    parts[`${side}Tiptoe`] = { ...ball, at: offset(ball.at, toes, 2.8, -0.5), radius: 1 };
    return bones;
  }

  return {
    posture,
    parts,
    nearArm: arm('near'),
    farArm: arm('far'),
    nearLeg: leg('near'),
    farLeg: leg('far'),
  };
}

/** A foot flat on the floor, pointing the way that its knee does. */
function levelAxes(shin: Axes, side: Side): Axes {
  const heading = cross(WORLD.up, scale(shin.side, SIGN[side]));
  const forward = length(heading) > 0.01 ? unit(heading) : shin.forward;
  return mirror({ forward, up: WORLD.up, side: cross(forward, WORLD.up) }, side);
}
