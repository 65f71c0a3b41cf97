import type { Angle, Apparatus, ArmPose, LegPose, Pose } from './format';
import { overlay } from './inherit';
import type { LimbName, Part, Side } from './parts';
import { mix } from './space';

export type Trunk = Record<
  | 'x'
  | 'y'
  | 'z'
  | 'lean'
  | 'roll'
  | 'spin'
  | 'spine'
  | 'sideBend'
  | 'twist'
  | 'head'
  | 'look'
  | 'shrug'
  | 'protract',
  number
>;

export const LIMB_JOINTS = ['raise', 'out', 'turn', 'bend'] as const;
export type LimbJoint = (typeof LIMB_JOINTS)[number];

export interface Limb extends Record<LimbJoint, number> {
  /** The wrist's or ankle's angle while it is free. */
  flex: number;
  /** From 0, where the hand or foot follows its limb, to 1, where it lies at `pitch` and `yaw`. */
  planted: number;
  pitch: number;
  yaw: number;
  /** From 0 to 1: the hand closes, or the toes bend to lie flat. */
  curl: number;
}

/** A pose as plain numbers, so that two can be blended. */
export interface Posture extends Record<LimbName, Limb> {
  trunk: Trunk;
}

const POINTED = 62;
const PALM_PITCH: Partial<Record<string, number>> = { flat: 0, fingertips: 62, wall: -90 };
const GRIPPED: Apparatus['kind'][] = [
  'bar',
  'rings',
  'dipBars',
  'parallettes',
  'pole',
  'wheel',
  'barbell',
  'dumbbell',
  'kettlebell',
  'handle',
];

const degrees = (angle: Angle = 0) => (typeof angle === 'number' ? angle : Number(angle.slice(1)));

export function limbPose(pose: Pose, name: LimbName): ArmPose & LegPose {
  return overlay<ArmPose & LegPose>(
    (name.endsWith('Arm') ? pose.arms : pose.legs) ?? {},
    pose[name],
  );
}

/** The posture as written, before the solver has moved it onto its supports. */
export function roughPosture(pose: Pose, supported: Part[], apparatus: Apparatus[]): Posture {
  const lean = degrees(pose.lean);
  const grips = apparatus.some(({ kind }) => GRIPPED.includes(kind));

  const joints = (limb: ArmPose | LegPose) => ({
    raise: limb.aim === undefined ? degrees(limb.raise) : limb.aim + lean,
    out: degrees(limb.out),
    turn: degrees(limb.turn),
    bend: degrees(limb.bend),
  });

  function arm(side: Side): Limb {
    const limb = limbPose(pose, `${side}Arm`);
    const emptyHand = supported.includes(`${side}Hand`) ? 'flat' : 'open';
    const hand = limb.hand ?? (grips ? 'grip' : emptyHand);
    return {
      ...joints(limb),
      flex: limb.wrist ?? 0,
      planted: Number(hand in PALM_PITCH),
      pitch: PALM_PITCH[hand] ?? 0,
      yaw: limb.fingers ?? 0,
      curl: Number(hand === 'grip'),
    };
  }

  function leg(side: Side): Limb {
    const limb = limbPose(pose, `${side}Leg`);
    const onToes = supported.includes(`${side}Toe`);
    return {
      ...joints(limb),
      flex: limb.ankle ?? (onToes || supported.includes(`${side}Heel`) ? 0 : POINTED),
      planted: Number(typeof limb.sole === 'number' || supported.includes(`${side}Foot`)),
      pitch: limb.sole ?? 0,
      yaw: 0,
      curl: Number(onToes),
    };
  }

  const { spin = 0, spine = 0, sideBend = 0, twist = 0 } = pose;
  const { head = 0, look = 0, shrug = 0, protract = 0 } = pose;
  const shape = { spin, spine, sideBend, twist, head, look, shrug, protract };
  return {
    trunk: { x: 0, y: 0, z: 0, lean, roll: degrees(pose.roll), ...shape },
    nearArm: arm('near'),
    farArm: arm('far'),
    nearLeg: leg('near'),
    farLeg: leg('far'),
  };
}

export function blendPostures(a: Posture, b: Posture, share: number): Posture {
  function blend<Key extends string>(from: Record<Key, number>, to: Record<Key, number>) {
    const result = { ...from };
    for (const key in from) result[key] = mix(from[key], to[key], share);
    return result;
  }
  return {
    trunk: blend(a.trunk, b.trunk),
    nearArm: blend(a.nearArm, b.nearArm),
    farArm: blend(a.farArm, b.farArm),
    nearLeg: blend(a.nearLeg, b.nearLeg),
    farLeg: blend(a.farLeg, b.farLeg),
  };
}
