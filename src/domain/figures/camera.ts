import type { Figure, ViewName } from './format';
import { type Axes, dot, roll, type Vector, WORLD, yaw } from './space';

/** `forward` runs to the picture's right, `up` to its top and `side` to the viewer. */
export type Camera = Axes;

/** A point of the picture, in path units, with y downwards. */
export interface Dot {
  x: number;
  y: number;
}

/** Path units to one unit of the body: fine enough that paths can be whole numbers. */
export const ZOOM = 20;

/** Degrees round towards the figure's front, and degrees above it. */
const VIEWS: Record<ViewName, [number, number]> = {
  side: [0, 0],
  angled: [45, 12],
  quarter: [60, 10],
  front: [90, 0],
  back: [-90, 0],
  above: [-4, 24],
};

export function cameraFor({ view }: Figure): Camera {
  const [round, above] = typeof view === 'string' ? VIEWS[view] : view;
  return roll(yaw(WORLD, -round), -above);
}

export function project(camera: Camera, point: Vector): Dot {
  return { x: dot(point, camera.forward) * ZOOM, y: -dot(point, camera.up) * ZOOM };
}

export const nearness = (camera: Camera, point: Vector): number => dot(point, camera.side);
