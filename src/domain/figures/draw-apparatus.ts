import { type Camera, nearness } from './camera';
import { limbOrder } from './draw-body';
import type { Layer } from './drawing';
import type { Skeleton } from './skeleton';
import { type Solid, solidPath } from './solids';
import { between, length, minus } from './space';

export const BEHIND = -100;
export const IN_FRONT = 100;

const centreOf = (solid: Solid) => ('at' in solid ? solid.at : between(solid.from, solid.to, 0.5));

export function drawApparatus(camera: Camera, skeleton: Skeleton, solids: Solid[]): Layer[] {
  const { nearHand, farHand, neck, chest, hips } = skeleton.parts;
  const nearArm = limbOrder(camera, skeleton, 'nearArm');
  const farArm = limbOrder(camera, skeleton, 'farArm');
  const isNear = (solid: Solid) => nearness(camera, minus(centreOf(solid), chest.at)) > 0;

  function isBehindTrunk(solid: Solid): boolean {
    const gap = [neck, chest, hips]
      .map(({ at }) => minus(centreOf(solid), at))
      .reduce((least, next) => (length(next) < length(least) ? next : least));
    return nearness(camera, gap) < -1 && nearness(camera, [gap[0], 0, gap[2]]) < -1;
  }

  /** Just under the arms that hold it, unless the trunk is in the way. */
  function heldOrder(solid: Solid): number {
    const toNear = length(minus(centreOf(solid), nearHand.at));
    const toFar = length(minus(centreOf(solid), farHand.at));
    const inOneHand = Math.min(toNear, toFar) < 8 && Math.abs(toNear - toFar) > 1;
    if (inOneHand) return (toNear < toFar ? nearArm : farArm) - 0.05;
    const [lower, upper] = [Math.min(nearArm, farArm), Math.max(nearArm, farArm)];
    if (isBehindTrunk(solid)) return Math.min(lower, -0.2) - 0.05;
    return (lower > 2 ? lower : upper) - 0.05;
  }

  function order(solid: Solid): number {
    if (solid.layer === 'held') return heldOrder(solid);
    if (solid.layer === 'front' || (solid.layer === 'nearest' && isNear(solid)))
      return IN_FRONT + 1;
    return solid.paint === 'backdrop' ? BEHIND : BEHIND + 1;
  }

  // From the side, a barbell's near plate would hide the lifter.
  const hidesBody = (solid: Solid) =>
    solid.layer === 'nearest' && camera.side[2] > 0.95 && isNear(solid);

  function layer(solid: Solid): Layer {
    const shape = { paint: solid.paint, path: solidPath(camera, solid) };
    const outlined = solid.layer === 'held' && solid.form !== 'rod';
    return {
      order: order(solid),
      shapes: outlined ? [{ ...shape, paint: 'outline' }, shape] : [shape],
    };
  }

  return solids
    .filter((solid) => !hidesBody(solid))
    .sort((a, b) => nearness(camera, minus(centreOf(a), centreOf(b))))
    .map(layer);
}
