// Every outline here runs clockwise, so that shapes joined into one path add up and leave no holes.
import { clamp } from '../limits';
import { type Camera, type Dot, project, ZOOM } from './camera';
import { type Axes, length, minus, type Vector, WORLD } from './space';

/** An ellipsoid, with its radii along forward, up and side. */
export interface Blob {
  at: Vector;
  axes: Axes;
  radii: Vector;
}

/** The unit circle, stretched by the symmetric matrix (xx xy, xy yy) and moved to (x, y). */
interface Ellipse extends Dot {
  xx: number;
  xy: number;
  yy: number;
}

const TURN = 2 * Math.PI;
const pair = (x: number, y: number) => `${Math.round(x)} ${Math.round(y)}`;
const gap = (a: Dot, b: Dot) => Math.hypot(b.x - a.x, b.y - a.y);

export const ball = (at: Vector, radius: number): Blob => ({
  at,
  axes: WORLD,
  radii: [radius, radius, radius],
});

/** Each item with the one after it. */
export function links<T>(items: T[]): [T, T][] {
  return items.slice(1).map((item, index) => [items[index] as T, item]);
}

function flatten(camera: Camera, { at, axes, radii }: Blob): Ellipse {
  const { x, y } = project(camera, at);
  const [a, b, c] = [radii[0] ** 2, radii[1] ** 2, radii[2] ** 2];
  if (a === b && b === c) return { x, y, xx: radii[0] * ZOOM, xy: 0, yy: radii[0] * ZOOM };
  const [f, u, s] = [
    project(camera, axes.forward),
    project(camera, axes.up),
    project(camera, axes.side),
  ];
  const xx = a * f.x * f.x + b * u.x * u.x + c * s.x * s.x;
  const xy = a * f.x * f.y + b * u.x * u.y + c * s.x * s.y;
  const yy = a * f.y * f.y + b * u.y * u.y + c * s.y * s.y;
  // The closed form of a 2 × 2 matrix's square root.
  const area = Math.sqrt(Math.max(0, xx * yy - xy * xy));
  const norm = Math.sqrt(xx + yy + 2 * area);
  return { x, y, xx: (xx + area) / norm, xy: xy / norm, yy: (yy + area) / norm };
}

/** The rim at an angle of the unit circle, moved along its tangent by `lead`. */
function rim({ x, y, xx, xy, yy }: Ellipse, angle: number, lead = 0): Dot {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const u = cos - lead * sin;
  const v = sin + lead * cos;
  return { x: x + xx * u + xy * v, y: y + xy * u + yy * v };
}

/** Where the rim faces a direction, and how far it reaches that way. */
function facing({ xx, xy, yy }: Ellipse, direction: number) {
  const x = xx * Math.cos(direction) + xy * Math.sin(direction);
  const y = xy * Math.cos(direction) + yy * Math.sin(direction);
  return { angle: Math.atan2(y, x), reach: Math.hypot(x, y) };
}

/** The direction that the left-hand tangent from one ellipse to the next faces. */
function flank(from: Ellipse, to: Ellipse): number {
  const square = Math.atan2(to.y - from.y, to.x - from.x) - TURN / 4;
  const taper = (facing(from, square).reach - facing(to, square).reach) / gap(from, to);
  return square + Math.asin(clamp(taper, { min: -0.9, max: 0.9 }));
}

const curve = (a: Dot, b: Dot, to: Dot) =>
  `C${pair(a.x, a.y)} ${pair(b.x, b.y)} ${pair(to.x, to.y)}`;

function edgeOf(chain: Ellipse[]) {
  return chain.map((ellipse, index) => {
    const direction = flank(chain[index - 1] ?? ellipse, chain[index + 1] ?? ellipse);
    const { angle } = facing(ellipse, direction);
    return { ellipse, direction, angle, at: rim(ellipse, angle) };
  });
}

type Edge = ReturnType<typeof edgeOf>;

/** Down one edge, and round the end to where the other edge starts. */
function trace(edge: Edge, other: Edge): string {
  const handle = ({ at, direction }: Edge[number], by: number) => ({
    x: at.x - Math.sin(direction) * by,
    y: at.y + Math.cos(direction) * by,
  });
  let path = '';
  let angle = 0;
  for (const [from, to] of links(edge)) {
    const third = gap(from.at, to.at) / 3;
    path += curve(handle(from, third), handle(to, -third), to.at);
    angle = to.angle;
  }
  const { ellipse, angle: end } = other[0] as Edge[number];
  const half = ((end - angle + TURN) % TURN) / 2;
  const lead = (4 / 3) * Math.tan(half / 4);
  for (const start of [angle, angle + half]) {
    path += curve(
      rim(ellipse, start, lead),
      rim(ellipse, start + half, -lead),
      rim(ellipse, start + half),
    );
  }
  return path;
}

/** The outline of a smooth skin stretched over a row of blobs. */
export function sweep(camera: Camera, blobs: Blob[]): string {
  const chain = blobs.map((blob) => flatten(camera, blob));
  const endOn = links(blobs).some(
    ([a, b]) =>
      gap(project(camera, a.at), project(camera, b.at)) <= 0.4 * ZOOM * length(minus(a.at, b.at)),
  );
  if (endOn) {
    const rims = chain.flatMap((ellipse) =>
      Array.from({ length: 16 }, (_, index) => rim(ellipse, (index * TURN) / 16)),
    );
    return wrap(rims, 3);
  }
  const there = edgeOf(chain);
  const back = edgeOf(chain.reverse());
  const { at } = there[0] as Edge[number];
  return `M${pair(at.x, at.y)}${trace(there, back)}${trace(back, there)}Z`;
}

function halfHull(sorted: Dot[]): Dot[] {
  const hull: Dot[] = [];
  for (const next of sorted) {
    while (hull.length > 1) {
      const [a, b] = hull.slice(-2) as [Dot, Dot];
      if ((b.x - a.x) * (next.y - a.y) > (b.y - a.y) * (next.x - a.x)) break;
      hull.pop();
    }
    hull.push(next);
  }
  return hull.slice(0, -1);
}

/** The convex hull of some dots, with rounded corners. */
export function wrap(dots: Dot[], rounding: number): string {
  const sorted = dots
    .map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }))
    .sort((a, b) => a.x - b.x || a.y - b.y);
  const hull = [...halfHull(sorted), ...halfHull(sorted.reverse())];
  const corners = hull.map((corner, index) => {
    const towards = (by: number) => {
      const other = hull[(index + by + hull.length) % hull.length] ?? corner;
      const share = Math.min(0.5, (rounding * ZOOM) / gap(corner, other));
      return pair(corner.x + (other.x - corner.x) * share, corner.y + (other.y - corner.y) * share);
    };
    return `${towards(-1)}Q${pair(corner.x, corner.y)} ${towards(1)}`;
  });
  return `M${corners.join('L')}Z`;
}

/** A ring that faces the viewer. Its inner circle runs anticlockwise, to cut the hole. */
export function hoop({ x, y }: Dot, outer: number, inner: number): string {
  const circle = (radius: number, clockwise: number) => {
    const arc = `a${radius} ${radius} 0 1 ${clockwise}`;
    return `M${pair(x - radius, y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
  };
  return circle(Math.round(outer * ZOOM), 1) + circle(Math.round(inner * ZOOM), 0);
}
