import { type Camera, project, ZOOM } from './camera';
import { BEHIND, IN_FRONT } from './draw-apparatus';
import { closeUpBall } from './draw-close-up';
import type { Drawing, Layer } from './drawing';
import type { CloseUp } from './format';
import { partsNamed } from './parts';
import { wrap } from './silhouette';
import type { Skeleton } from './skeleton';
import { extremes, type Solid } from './solids';
import { dot, step, type Vector, WORLD, yaw } from './space';

export interface Scene {
  skeleton: Skeleton;
  solids: Solid[];
}

interface Stage {
  viewBox: Drawing['viewBox'];
  floor: Layer[];
}

/** The floor is left out of a picture in which everything stays higher than this. */
const FLOOR_IN_SIGHT = 4;
const FLOOR_THICKNESS = 1.8;
const SHORTEST_FLOOR = 52;
const SHADE_SPREAD = Array.from({ length: 12 }, (_, hour) => yaw(WORLD, hour * 30).forward);
const CASTS_SHADE = (['neck', 'hips', 'hands', 'knees', 'ankles'] as const).flatMap(partsNamed);

/** Frames everything that the scenes show, and lays a floor under it. */
export function stageFor(
  camera: Camera,
  scenes: Scene[],
  margin: number,
  closeUp?: CloseUp,
): Stage {
  const body = scenes.flatMap(({ skeleton }) => Object.values(skeleton.parts));
  const solids = scenes.flatMap((scene) => scene.solids);
  const balls = [...body, ...solids.filter((solid) => !solid.cropped).flatMap(extremes)];
  if (closeUp) balls.push(closeUpBall(camera, closeUp));

  function span(axis: Vector, of = balls): [number, number] {
    return [
      Math.min(...of.map(({ at, radius }) => dot(at, axis) - radius)),
      Math.max(...of.map(({ at, radius }) => dot(at, axis) + radius)),
    ];
  }

  const [left, right] = span(camera.forward);
  const [lowest, top] = span(camera.up);
  const framed = (bottom: number, floor: Layer[]): Stage => ({
    floor,
    viewBox: [
      Math.round((left - margin) * ZOOM),
      Math.round((-top - margin) * ZOOM),
      Math.round((right - left + 2 * margin) * ZOOM),
      Math.round((top - bottom + 2 * margin) * ZOOM),
    ],
  });
  if (span(WORLD.up)[0] > FLOOR_IN_SIGHT) return framed(lowest, []);

  if (camera.up[1] < 1) {
    // From above, the floor is a pool of shade under the body.
    const casting = scenes.flatMap(({ skeleton }) =>
      CASTS_SHADE.map((part) => skeleton.parts[part]),
    );
    const rim = casting.flatMap(({ at: [x, , z] }) =>
      SHADE_SPREAD.map((outwards) => project(camera, step([x, 0, z], outwards, 9))),
    );
    const front = -Math.max(...rim.map(({ y }) => y)) / ZOOM;
    const mat: Layer = { order: BEHIND - 1, shapes: [{ paint: 'mat', path: wrap(rim, 10) }] };
    return framed(Math.min(lowest, front + margin - 1), [mat]);
  }

  const posts = solids.flatMap(extremes).filter(({ at }) => at[1] === 0);
  const [start, end] = span(camera.forward, [...balls, ...posts]);
  const overhang = Math.max(2, (SHORTEST_FLOOR - end + start) / 2);
  const corners = [start - overhang, end + overhang].flatMap((x) =>
    [0, FLOOR_THICKNESS].map((y) => ({ x: x * ZOOM, y: y * ZOOM })),
  );
  // Seen edge-on it goes in front, so that the body's outline takes no bites out of it.
  return framed(-FLOOR_THICKNESS, [
    { order: IN_FRONT, shapes: [{ paint: 'apparatus', path: wrap(corners, 1) }] },
  ]);
}
