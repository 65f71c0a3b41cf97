import { type Camera, project, ZOOM } from './camera';
import { BEHIND, IN_FRONT } from './draw-apparatus';
import type { Drawing, Layer } from './drawing';
import { wrap } from './silhouette';
import type { Skeleton } from './skeleton';
import { extremes, type Solid } from './solids';
import { dot, type Vector, WORLD } from './space';

export interface Scene {
  skeleton: Skeleton;
  solids: Solid[];
}

export interface Stage {
  viewBox: Drawing['viewBox'];
  floor: Layer[];
}

/** The floor is left out of a picture in which everything stays higher than this. */
const FLOOR_IN_SIGHT = 9;
const FLOOR_THICKNESS = 1.8;
const SHORTEST_FLOOR = 52;

/** Frames everything that the scenes show, and lays a floor under it. */
export function stageFor(camera: Camera, scenes: Scene[], margin: number): Stage {
  const body = scenes.flatMap(({ skeleton }) => Object.values(skeleton.parts));
  const gear = scenes.flatMap(({ solids }) =>
    solids.filter((solid) => !solid.cropped).flatMap(extremes),
  );
  const balls = [...body, ...gear];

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
    const [west, east] = span(WORLD.forward, body);
    const [far, near] = span(WORLD.side, body);
    const [long, wide] = [(east - west) / 2 + 6, (near - far) / 2 + 8];
    const rim = Array.from({ length: 16 }, (_, index) => {
      const angle = (index * Math.PI) / 8;
      return project(camera, [
        (west + east) / 2 + long * Math.cos(angle),
        0,
        (far + near) / 2 + wide * Math.sin(angle),
      ]);
    });
    const front = -Math.max(...rim.map(({ y }) => y)) / ZOOM;
    const mat: Layer = { order: BEHIND - 1, shapes: [{ paint: 'mat', path: wrap(rim, Infinity) }] };
    return framed(Math.min(lowest, front + margin - 1), [mat]);
  }

  const overhang = Math.max(2, (SHORTEST_FLOOR - right + left) / 2);
  const corners = [left - overhang, right + overhang].flatMap((x) =>
    [0, FLOOR_THICKNESS].map((y) => ({ x: x * ZOOM, y: y * ZOOM })),
  );
  // Seen edge-on it goes in front, so that the body's outline takes no bites out of it.
  return framed(-FLOOR_THICKNESS, [
    { order: IN_FRONT, shapes: [{ paint: 'apparatus', path: wrap(corners, 1) }] },
  ]);
}
