import type { Solid } from '../../src/domain/figures/solids';
import { between, dot, length, minus, type Vector } from '../../src/domain/figures/space';
import { clamp } from '../../src/domain/limits';

/** How far a point is from the solid's surface: negative inside it. */
export function distanceTo(solid: Solid, point: Vector): number {
  if (solid.form === 'hoop') return length(minus(point, solid.at)) - solid.radius;
  if (solid.form === 'slab') {
    const beyond = (axis: Vector, half: number) =>
      Math.abs(dot(minus(point, solid.at), axis)) - half;
    const { axes, half } = solid;
    return Math.max(
      beyond(axes.forward, half[0]),
      beyond(axes.up, half[1]),
      beyond(axes.side, half[2]),
    );
  }
  const run = minus(solid.to, solid.from);
  const along = dot(minus(point, solid.from), run) / (dot(run, run) || 1);
  const share = clamp(along, { min: 0, max: 1 });
  return length(minus(point, between(solid.from, solid.to, share))) - solid.radius;
}
