// The app imports only this file's types. Tests and the contact sheets check the poses against it.
import { z } from 'zod';
import { PART_NAMES } from './parts';

const number = z.number();
const size = number.positive().optional();
const part = z.enum(PART_NAMES);
const point = z.tuple([number, number, number.optional()]);

/** A number is exact. "~40" is a guess, which the solver may change. */
const angle = z.union([number, z.string().regex(/^~-?\d+(\.\d+)?$/)]);

const limb = { raise: angle, aim: number, out: angle, turn: angle, bend: angle };
const hand = z.enum(['open', 'grip', 'flat', 'fingertips', 'wall']);
const arm = z.strictObject({ ...limb, hand, wrist: number, fingers: number }).partial();
const leg = z.strictObject({ ...limb, ankle: number, sole: number.nullable() }).partial();

const coordinate = z.union([number, z.null(), z.literal('slide')]);
const pin = z.tuple([coordinate, coordinate, coordinate.optional()]);

const pose = z
  .strictObject({
    lean: angle,
    roll: angle,
    spin: number,
    spine: number,
    sideBend: number,
    twist: number,
    head: number,
    look: number,
    shrug: number,
    protract: number,
    arms: arm,
    nearArm: arm.nullable(),
    farArm: arm.nullable(),
    legs: leg,
    nearLeg: leg.nullable(),
    farLeg: leg.nullable(),
    on: z.partialRecord(part, pin.nullable()),
    reach: z.partialRecord(part, z.union([pin, part]).nullable()),
    balance: part.nullable(),
  })
  .partial();

const place = z.union([
  point,
  part,
  z.strictObject({ part, offset: point.optional(), local: point.optional() }),
]);

function piece<const Kind extends string, Shape extends z.ZodRawShape>(
  kinds: Kind[],
  shape: Shape,
) {
  return z.strictObject({
    kind: z.literal(kinds),
    layer: z.enum(['behind', 'held', 'front']).optional(),
    ...shape,
  });
}

const apparatus = z.discriminatedUnion('kind', [
  piece(['wall'], { x: number }),
  piece(['pole'], { x: number, z: number.optional() }),
  piece(['bar'], { at: point, width: size }),
  piece(['dipBars', 'parallettes'], { at: point }),
  piece(['box', 'bench'], { at: point, length: size, width: size }),
  piece(['ramp'], { from: point, to: point }),
  piece(['pad'], { from: place, to: place, width: size }),
  piece(['frame'], { through: z.array(place).min(2) }),
  piece(['rings'], { from: point.optional(), at: part.optional() }),
  piece(['band', 'strap', 'rope', 'cable', 'lever'], { from: place, to: place }),
  piece(['arrow'], { from: place, to: place, via: place.optional() }),
  piece(['roller', 'anchor', 'plate'], { at: place, radius: size }),
  piece(['slider'], { at: part }),
  piece(['wheel', 'kettlebell'], { at: place.optional() }),
  piece(['barbell'], { at: place.optional(), radius: size }),
  piece(['handle'], { at: place.optional(), width: size }),
  piece(['dumbbell'], {
    at: place.optional(),
    grip: z.enum(['across', 'hammer', 'upright']).optional(),
  }),
]);

const closeUp = z.strictObject({
  hand: z.enum([
    'overhand',
    'underhand',
    'falseGrip',
    'turnedOut',
    'fiveFingers',
    'twoFingers',
    'oneFinger',
    'diamond',
  ]),
  at: z.tuple([number, number]),
});

const view = z.enum(['side', 'angled', 'quarter', 'front', 'back', 'above']);

export const figureSchema = z
  .strictObject({
    extends: z.string(),
    view: z.union([view, z.tuple([number, number])]),
    tempo: z.enum(['reps', 'hold', 'negative', 'loop']),
    still: number.nonnegative(),
    closeUp,
    apparatus: z.array(apparatus),
    add: z.array(apparatus),
    base: pose,
    poses: z
      .array(pose.extend({ from: z.int().nonnegative().optional() }))
      .min(2)
      .max(6),
  })
  .partial();

export type Angle = z.infer<typeof angle>;
export type Point = z.infer<typeof point>;
export type Pin = z.infer<typeof pin>;
export type Place = z.infer<typeof place>;
export type ArmPose = z.infer<typeof arm>;
export type LegPose = z.infer<typeof leg>;
export type Pose = z.infer<typeof pose>;
export type Apparatus = z.infer<typeof apparatus>;
export type CloseUp = z.infer<typeof closeUp>;
export type HandName = CloseUp['hand'];
export type ViewName = z.infer<typeof view>;

/** A figure as it is written in a pose file. */
export type FigureSource = z.infer<typeof figureSchema>;

/** A figure with its defaults, and all that it extends, filled in. */
export interface Figure extends Required<
  Pick<FigureSource, 'view' | 'tempo' | 'still' | 'apparatus'>
> {
  poses: Pose[];
  closeUp?: CloseUp;
}
