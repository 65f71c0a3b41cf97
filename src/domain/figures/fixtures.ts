import type { Apparatus } from './format';
import { vectorOf } from './places';
import { drum, POST, post, rod, slab, type Solid, STEEL } from './solids';
import { axesAlong, between, minus, offset, step, type Vector, WORLD } from './space';

type Fixture = Extract<
  Apparatus,
  { kind: 'wall' | 'pole' | 'bar' | 'dipBars' | 'parallettes' | 'box' | 'bench' | 'ramp' }
>;

const CEILING = 220;
const BOTH = [-1, 1];

/** A board whose top face runs from one point to the other, when they go from left to right. */
export function board(from: Vector, to: Vector, width = 18): Solid {
  const run = minus(to, from);
  const axes = axesAlong(run);
  return slab(
    step(between(from, to, 0.5), axes.forward, 2),
    axes,
    [2, Math.hypot(...run) / 2, width / 2],
    STEEL,
  );
}

/** Apparatus that stands still in the room. */
export function fixtureSolids(piece: Fixture): Solid[] {
  switch (piece.kind) {
    case 'wall': {
      const at = [piece.x + (piece.x < 0 ? -2 : 2), CEILING / 2, 0] as const;
      return [slab(at, WORLD, [2, CEILING / 2 + 1, 40], { ...POST, blocks: true })];
    }
    case 'pole': {
      const { x, z = 0 } = piece;
      return [drum([x, 0, z], [x, CEILING, z], 1.7, { ...STEEL, cropped: true })];
    }
    case 'bar': {
      const half = (piece.width ?? 84) / 2;
      const end = (side: number) => step(vectorOf(piece.at), WORLD.side, half * side);
      const finish = { ...STEEL, cropped: true };
      return [
        ...BOTH.map((side) => post(end(side))),
        ...BOTH.map((side) => drum(end(side * 0.98), end(side * 1.02), 4.2, finish)),
        rod(end(-1), end(1), 1.5, { ...finish, paint: 'load', layer: 'held' }),
      ];
    }
    case 'dipBars':
    case 'parallettes': {
      const [x, y, z = 10] = piece.at;
      const half = piece.kind === 'dipBars' ? 26 : 12;
      const legs = piece.kind === 'dipBars' ? POST : STEEL;
      return BOTH.flatMap((side) => [
        ...BOTH.map((end) => post([x + end * (half - 4), y, z * side], legs)),
        rod([x - half, y, z * side], [x + half, y, z * side], 1.5, STEEL),
      ]);
    }
    case 'box': {
      const [x, y, z] = vectorOf(piece.at);
      const half = [(piece.length ?? 26) / 2, y / 2, (piece.width ?? 32) / 2] as const;
      return [slab([x, y / 2, z], WORLD, half, { paint: 'backdrop', blocks: true })];
    }
    case 'bench': {
      const half = (piece.length ?? 60) / 2;
      const along = (by: number, up = 0) => offset(vectorOf(piece.at), WORLD, by, up);
      return [
        ...BOTH.map((end) => post(along(end * (half - 5), -3), { paint: 'backdrop' })),
        board(along(-half), along(half), piece.width),
      ];
    }
    case 'ramp': {
      const [from, to] = [vectorOf(piece.from), vectorOf(piece.to)];
      const high = between(from, to, from[1] > to[1] ? 0.1 : 0.9);
      return [post(step(high, WORLD.up, -3)), board(from, to, 30)];
    }
  }
}
