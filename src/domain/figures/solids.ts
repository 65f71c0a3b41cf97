import { type Camera, project } from './camera';
import type { Paint } from './drawing';
import type { Apparatus } from './format';
import { ball, hoop, sweep, wrap } from './silhouette';
import { type Axes, axesAlong, minus, offset, type Vector } from './space';

interface Finish {
  paint: Paint;
  /** `nearest` is in front of or behind the body, whichever it really is. */
  layer?: Apparatus['layer'] | 'nearest';
  /** May run out of the picture, as a post or a strap does. */
  cropped?: boolean;
  /** The body must stay out of it. */
  blocks?: boolean;
}

type Form =
  | { form: 'rod' | 'drum'; from: Vector; to: Vector; radius: number }
  | { form: 'slab'; at: Vector; axes: Axes; half: Vector }
  | { form: 'hoop'; at: Vector; radius: number; hole: number };

/** All apparatus is built from these. A rod has round ends and a drum flat ones. */
export type Solid = Form & Finish;

export const STEEL: Finish = { paint: 'apparatus' };
export const POST: Finish = { paint: 'backdrop', cropped: true };

export function rod(from: Vector, to: Vector, radius: number, finish: Finish): Solid {
  return { form: 'rod', from, to, radius, ...finish };
}

export function drum(from: Vector, to: Vector, radius: number, finish: Finish): Solid {
  return { form: 'drum', from, to, radius, ...finish };
}

export function slab(at: Vector, axes: Axes, half: Vector, finish: Finish): Solid {
  return { form: 'slab', at, axes, half, ...finish };
}

/** An upright from a point down to the floor. */
export function post(top: Vector, finish = POST): Solid {
  return drum(top, [top[0], 0, top[2]], 1.3, finish);
}

function corners(at: Vector, axes: Axes, [x, y, z]: Vector): Vector[] {
  return [-x, x].flatMap((forward) =>
    [-y, y].flatMap((up) => [-z, z].map((side) => offset(at, axes, forward, up, side))),
  );
}

/** Balls that together reach as far as the solid does. */
export function extremes(solid: Solid): { at: Vector; radius: number }[] {
  if (solid.form === 'hoop') return [solid];
  if (solid.form === 'slab')
    return corners(solid.at, solid.axes, solid.half).map((at) => ({ at, radius: 0 }));
  return [solid.from, solid.to].map((at) => ({ at, radius: solid.radius }));
}

export function solidPath(camera: Camera, solid: Solid): string {
  switch (solid.form) {
    case 'hoop':
      return hoop(project(camera, solid.at), solid.radius, solid.hole);
    case 'slab':
      return wrap(
        extremes(solid).map(({ at }) => project(camera, at)),
        1.8,
      );
    case 'rod':
      return sweep(camera, [ball(solid.from, solid.radius), ball(solid.to, solid.radius)]);
    case 'drum': {
      const axes = axesAlong(minus(solid.to, solid.from));
      const radii = [solid.radius, 0.6, solid.radius] as const;
      return sweep(
        camera,
        [solid.from, solid.to].map((at) => ({ at, axes, radii })),
      );
    }
  }
}
