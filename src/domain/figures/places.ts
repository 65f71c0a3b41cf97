import type { Place, Point } from './format';
import { partsNamed } from './parts';
import type { Bone, Skeleton } from './skeleton';
import { offset, step, type Vector, WORLD } from './space';

export const vectorOf = ([x, y, z = 0]: Point = [0, 0]): Vector => [x, y, z];

/** Where a place is now: two spots if it names a pair of parts, and otherwise one. */
export function spotsOf(place: Place, skeleton: Skeleton): Bone[] {
  if (Array.isArray(place)) return [{ at: vectorOf(place), axes: WORLD }];
  const spec = typeof place === 'string' ? { part: place } : place;
  return partsNamed(spec.part).map((part) => {
    const { at, axes } = skeleton.parts[part];
    return { at: step(offset(at, axes, ...vectorOf(spec.local)), vectorOf(spec.offset), 1), axes };
  });
}

export function middleOf(place: Place, skeleton: Skeleton): Vector {
  const spots = spotsOf(place, skeleton);
  return spots.reduce<Vector>((sum, { at }) => step(sum, at, 1 / spots.length), [0, 0, 0]);
}

/** The lines between two places: one to each of a pair. A fixed end is mirrored for the far one. */
export function linesBetween(from: Place, to: Place, skeleton: Skeleton): [Vector, Vector][] {
  const count = Math.max(spotsOf(from, skeleton).length, spotsOf(to, skeleton).length);
  function end(place: Place, index: number): Vector {
    if (Array.isArray(place) && index === 1) return [place[0], place[1], -(place[2] ?? 0)];
    return spotsOf(place, skeleton)[index]?.at ?? middleOf(place, skeleton);
  }
  return Array.from({ length: count }, (_, index) => [end(from, index), end(to, index)]);
}
