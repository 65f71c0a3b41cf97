import { type Camera, nearness } from './camera';
import type { Layer, Shape } from './drawing';
import { type LimbName, type Side, SIDES } from './parts';
import { ball, type Blob, sweep } from './silhouette';
import { type Bone, type Marker, type Skeleton, spineAt } from './skeleton';
import { between, dot, minus, mix, offset, step, type Vector } from './space';

/** The thickness of a blob that ends a garment in a straight edge. */
const HEM = 0.5;

const around = ({ at, radius }: Marker) => ball(at, radius);

/** A ball some way down a bone, set forwards or back to shape a muscle. */
const muscle = ({ at, axes }: Bone, down: number, radius: number, forward = 0) =>
  ball(offset(at, axes, forward, -down), radius);

function blob({ at, axes }: Bone, radii: Vector, forward = 0, up = 0): Blob {
  return { at: offset(at, axes, forward, up), axes, radii };
}

/** A limb is judged against the end of the trunk that it grows from. Arms win a close call. */
export function limbOrder(camera: Camera, skeleton: Skeleton, limb: LimbName): number {
  const { upper, lower, end } = skeleton[limb];
  const middle = between(upper.at, between(lower.at, end, 0.3), 0.55);
  const isArm = limb.endsWith('Arm');
  const root = skeleton.parts[isArm ? 'neck' : 'hips'];
  const gap = minus(middle, root.at);
  // The trunk recedes just as far as a limb that lies alongside it.
  const alongside = (isArm ? Math.min : Math.max)(0, dot(gap, root.axes.up));
  return nearness(camera, step(gap, root.axes.up, -alongside)) + (isArm ? 2 : 0);
}

function armShapes(camera: Camera, skeleton: Skeleton, side: Side, shaded: boolean): Shape[] {
  const { upper, lower } = skeleton[`${side}Arm`];
  const { curl } = skeleton.posture[`${side}Arm`];
  const { parts } = skeleton;
  const elbow = around(parts[`${side}Elbow`]);
  const wrist = parts[`${side}Wrist`];
  const finger = parts[`${side}Finger`].at;
  const path =
    sweep(camera, [around(parts[`${side}Shoulder`]), muscle(upper, 8.5, 3.05, 0.1), elbow]) +
    sweep(camera, [elbow, muscle(lower, 4.2, 2.5), ball(wrist.at, 1.5)]) +
    sweep(camera, [
      ball(wrist.at, 1.5),
      ball(between(wrist.at, finger, 0.45), mix(1.6, 2.1, curl)),
      ball(between(wrist.at, finger, mix(1, 0.78, curl)), mix(0.95, 2.3, curl)),
    ]);
  if (shaded) return [{ paint: 'skinFar', path }];
  return [
    { paint: 'outline', path },
    { paint: 'skin', path },
  ];
}

function legShapes(camera: Camera, skeleton: Skeleton, side: Side, shaded: boolean): Shape[] {
  const { upper, lower } = skeleton[`${side}Leg`];
  const part = (name: 'Knee' | 'Ankle' | 'Heel' | 'Toe' | 'Tiptoe') =>
    around(skeleton.parts[`${side}${name}`]);
  // The thigh starts thin inside the shorts, so that its outline fades out towards the hip.
  const skin = [
    [muscle(upper, 3, 3.6), muscle(upper, 12, 4.6, 0.2), part('Knee')],
    [part('Knee'), muscle(lower, 6.5, 3.5, -0.6), muscle(lower, 17, 2.15, -0.1), part('Ankle')],
    [part('Ankle'), part('Toe')],
    [part('Heel'), part('Toe')],
    [part('Toe'), part('Tiptoe')],
  ]
    .map((blobs) => sweep(camera, blobs))
    .join('');
  const hem = blob(upper, [4.75, HEM, 4.7], 0.2, -13);
  const shorts = sweep(camera, [
    blob(upper, [5.7, 5, 4.4]),
    blob(upper, [5.4, 3, 4.8], 0.1, -6.5),
    hem,
  ]);
  if (shaded)
    return [
      { paint: 'skinFar', path: skin },
      { paint: 'shortsFar', path: shorts },
    ];
  return [
    { paint: 'outline', path: skin + sweep(camera, [muscle(upper, 5, 4.6), hem]) },
    { paint: 'skin', path: skin },
    { paint: 'shorts', path: shorts },
  ];
}

function trunkShapes(camera: Camera, { posture, parts }: Skeleton): Shape[] {
  const belt = spineAt(posture.trunk, 0.23);
  const shirt = sweep(camera, [
    blob(belt, [5.55, HEM, 7.8]),
    blob(parts.waist, [5.4, 3, 7.5], 0.2),
    blob(parts.chest, [6.5, 4, 9], 0.3),
    blob(parts.neck, [5.5, 4.8, 9], -0.1, -0.8),
  ]);
  const seat = sweep(camera, [
    blob(parts.hips, [5.7, 5.6, 8.5]),
    blob(belt, [5.4, 2, 7.6], 0, 0.4),
  ]);
  return [
    { paint: 'outline', path: shirt },
    { paint: 'shorts', path: seat },
    { paint: 'shirt', path: shirt },
  ];
}

function headShapes(camera: Camera, { parts: { head, neck } }: Skeleton): Shape[] {
  const throat = sweep(camera, [blob(neck, [2.8, 1.3, 3.2], 0.3, 3.5), muscle(head, 2, 2.5, -0.9)]);
  const hair: Shape = {
    paint: 'hair',
    path: sweep(camera, [
      blob(head, [4.9, 4.9, 4.9], -0.7, 1),
      blob(head, [3, 2.6, 3.8], 2.3, 3.3),
    ]),
  };
  const face: Shape = {
    paint: 'skin',
    path:
      sweep(camera, [
        blob(head, [4.4, 4.2, 4.6], 0.7, -0.3),
        blob(head, [2.3, 2.1, 2.7], 2.4, -3.9),
      ]) + sweep(camera, [muscle(head, -0.2, 0.7, 4.3), muscle(head, 1.6, 0.8, 5.1)]),
  };
  const facesAway = nearness(camera, head.axes.forward) < -0.45;
  return [
    { paint: 'outline', path: hair.path + face.path },
    { paint: 'skin', path: throat },
    ...(facesAway ? [face, hair] : [hair, face]),
  ];
}

/** In a symmetrical pose seen from the side, one limb covers its twin. */
function linesUp(
  camera: Camera,
  { parts }: Skeleton,
  joints: ('Elbow' | 'Finger' | 'Knee' | 'Tiptoe')[],
): boolean {
  return joints.every((joint) => {
    const gap = minus(parts[`near${joint}`].at, parts[`far${joint}`].at);
    return Math.hypot(dot(gap, camera.forward), dot(gap, camera.up)) < 0.3;
  });
}

/** The limbs on the `shaded` side are drawn darker. */
export function drawBody(camera: Camera, skeleton: Skeleton, shaded: Side | null): Layer[] {
  const limbs = (kind: 'Arm' | 'Leg', shapesOf: typeof armShapes, covered: boolean) =>
    SIDES.filter((side) => !covered || side !== shaded).map((side) => ({
      order: limbOrder(camera, skeleton, `${side}${kind}`),
      shapes: shapesOf(camera, skeleton, side, side === shaded),
    }));
  const headLead = nearness(camera, minus(skeleton.parts.head.at, skeleton.parts.neck.at));
  const headOrder = headLead < -4 ? -0.1 : Math.max(0.1, headLead * 0.8);
  return [
    { order: 0, shapes: trunkShapes(camera, skeleton) },
    { order: headOrder, shapes: headShapes(camera, skeleton) },
    ...limbs('Leg', legShapes, linesUp(camera, skeleton, ['Knee', 'Tiptoe'])),
    ...limbs('Arm', armShapes, linesUp(camera, skeleton, ['Elbow', 'Finger'])),
  ];
}
