import { type Camera, project } from './camera';
import { IN_FRONT } from './draw-apparatus';
import type { Layer, Shape } from './drawing';
import type { CloseUp } from './format';
import { HANDS, type Mark } from './hands';
import { ball, hoop, sweep, wrap } from './silhouette';
import { offset, type Vector, WORLD } from './space';

const RADIUS = 22;

/** The room that a close-up needs in the picture. */
export function closeUpBall(camera: Camera, { at }: CloseUp): { at: Vector; radius: number } {
  return { at: offset([0, 0, 0], camera, ...at), radius: RADIUS };
}

/** A round inset of the hand, for a grip that is too small to see on the body. */
export function drawCloseUp({ hand, at: [right, up] }: CloseUp): Layer {
  function shape({ paint, points, radius }: Mark): Shape {
    const spots = points.split(' ').map((point): Vector => {
      const [x = 0, y = 0] = point.split(',').map(Number);
      return [right + x, up - y, 0];
    });
    const balls = spots.map((spot) => ball(spot, radius ?? 0));
    const dots = spots.map((spot) => project(WORLD, spot));
    return { paint, path: radius ? sweep(WORLD, balls) : wrap(dots, 2) };
  }
  const ring = (outer: number, inner: number) => hoop(project(WORLD, [right, up, 0]), outer, inner);
  return {
    order: IN_FRONT + 2,
    shapes: [
      { paint: 'outline', path: ring(RADIUS, 0) },
      ...HANDS[hand].map(shape),
      // Trims what runs past the rim.
      { paint: 'outline', path: ring(RADIUS + 3.5, RADIUS) },
      { paint: 'apparatus', path: ring(RADIUS, RADIUS - 1.2) },
    ],
  };
}
