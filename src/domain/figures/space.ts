/** x runs to the right in the side view, y up from the floor and z towards the viewer. */
export type Vector = readonly [number, number, number];

/** The directions that something calls its own. */
export interface Axes {
  forward: Vector;
  up: Vector;
  side: Vector;
}

export const WORLD: Axes = { forward: [1, 0, 0], up: [0, 1, 0], side: [0, 0, 1] };
export const DEGREE = Math.PI / 180;

export const mix = (a: number, b: number, share: number): number => a + (b - a) * share;
export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const scale = (a: Vector, by: number): Vector => [a[0] * by, a[1] * by, a[2] * by];
export const minus = (a: Vector, b: Vector): Vector => step(a, b, -1);
export const length = (a: Vector): number => Math.sqrt(dot(a, a));
export const unit = (a: Vector): Vector => scale(a, 1 / (length(a) || 1));
export const between = (a: Vector, b: Vector, share: number): Vector => step(a, minus(b, a), share);

export function step(from: Vector, direction: Vector, by: number): Vector {
  return [from[0] + direction[0] * by, from[1] + direction[1] * by, from[2] + direction[2] * by];
}

export function cross(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function offset(from: Vector, axes: Axes, forward: number, up: number, side = 0): Vector {
  return step(step(step(from, axes.forward, forward), axes.up, up), axes.side, side);
}

/** Turns `a` towards `b`, and `b` with it. */
function rotate(a: Vector, b: Vector, degrees: number): [Vector, Vector] {
  if (degrees === 0) return [a, b];
  const cos = Math.cos(degrees * DEGREE);
  const sin = Math.sin(degrees * DEGREE);
  return [step(scale(a, cos), b, sin), step(scale(b, cos), a, -sin)];
}

/** Tips the top forwards. */
export function pitch(axes: Axes, degrees: number): Axes {
  const [up, forward] = rotate(axes.up, axes.forward, degrees);
  return { forward, up, side: axes.side };
}

/** Tips the top to the side. */
export function roll(axes: Axes, degrees: number): Axes {
  const [up, side] = rotate(axes.up, axes.side, degrees);
  return { forward: axes.forward, up, side };
}

/** Turns the front to the side. */
export function yaw(axes: Axes, degrees: number): Axes {
  const [forward, side] = rotate(axes.forward, axes.side, degrees);
  return { forward, up: axes.up, side };
}

export function blendAxes(a: Axes, b: Axes, share: number): Axes {
  if (share === 0) return a;
  const blend = (axis: keyof Axes) => unit(between(a[axis], b[axis], share));
  return { forward: blend('forward'), up: blend('up'), side: blend('side') };
}

/** Axes whose `up` is the given direction. */
export function axesAlong(direction: Vector): Axes {
  const up = length(direction) > 0 ? unit(direction) : WORLD.up;
  const forward = unit(cross(up, Math.abs(up[2]) > 0.99 ? WORLD.up : WORLD.side));
  return { forward, up, side: cross(forward, up) };
}
