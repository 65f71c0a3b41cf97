export const SIDES = ['near', 'far'] as const;
export const LIMBS = ['nearArm', 'farArm', 'nearLeg', 'farLeg'] as const;

const PAIRS = {
  shoulders: 'Shoulder',
  elbows: 'Elbow',
  wrists: 'Wrist',
  hands: 'Hand',
  fingers: 'Finger',
  knees: 'Knee',
  ankles: 'Ankle',
  heels: 'Heel',
  feet: 'Foot',
  toes: 'Toe',
  tiptoes: 'Tiptoe',
} as const;
const MIDLINE = ['head', 'neck', 'chest', 'waist', 'hips', 'nape', 'collar', 'sternum'] as const;

export type Side = (typeof SIDES)[number];
export type LimbName = (typeof LIMBS)[number];
type Pair = keyof typeof PAIRS;
export type Part = `${Side}${(typeof PAIRS)[Pair]}` | (typeof MIDLINE)[number];

/** One part, or both of a pair. */
export type PartName = Part | Pair;

const isPair = (name: PartName): name is Pair => name in PAIRS;

/** The near one comes first. */
export function partsNamed(name: PartName): Part[] {
  return isPair(name) ? SIDES.map((side) => `${side}${PAIRS[name]}` as const) : [name];
}

const pairs = Object.keys(PAIRS) as Pair[];

/** Pairs come first, so that what is said of one part overrides what is said of both. */
export const PART_NAMES: PartName[] = [...pairs, ...pairs.flatMap(partsNamed), ...MIDLINE];
