import { type Camera, cameraFor } from './camera';
import { board, fixtureSolids } from './fixtures';
import type { Apparatus, Figure, Place } from './format';
import { linesBetween, middleOf, spotsOf } from './places';
import { links } from './silhouette';
import type { Skeleton } from './skeleton';
import { drum, post, rod, slab, type Solid, STEEL } from './solids';
import { between, cross, minus, step, unit, type Vector, WORLD } from './space';

const HELD = { paint: 'load', layer: 'held' } as const;
const CORDS = {
  band: { radius: 1, paint: 'band', layer: 'held' },
  strap: { radius: 0.6, paint: 'load', layer: 'held' },
  rope: { radius: 1.6, paint: 'load', layer: 'held' },
} as const;

const across = (at: Vector, half: number, axis = WORLD.side): [Vector, Vector] => [
  step(at, axis, -half),
  step(at, axis, half),
];

/** A bar with a weight at each end, from `inner` to `outer` away from its middle. */
function weights(at: Vector, axis: Vector, inner: number, outer: number, radius: number): Solid[] {
  return [-1, 1].map((end) =>
    drum(step(at, axis, inner * end), step(at, axis, outer * end), radius, HELD),
  );
}

const CURVE_SHARES = Array.from({ length: 9 }, (_, index) => index / 8);

function arrow(camera: Camera, from: Vector, to: Vector, via?: Vector): Solid[] {
  const shaft = via
    ? CURVE_SHARES.map((share) =>
        between(between(from, via, share), between(via, to, share), share),
      )
    : [from, to];
  const heading = unit(minus(to, via ?? from));
  const spread = unit(cross(heading, camera.side));
  const barbs = across(step(to, heading, -4.2), 3.6, spread).map((end): [Vector, Vector] => [
    end,
    to,
  ]);
  return [...links(shaft), ...barbs].map((ends) =>
    rod(...ends, 1.1, { paint: 'band', layer: 'front' }),
  );
}

function pieceSolids(camera: Camera, piece: Apparatus, skeleton: Skeleton): Solid[] {
  const middle = (place: Place = 'hands') => middleOf(place, skeleton);
  switch (piece.kind) {
    case 'pad':
      return [board(middle(piece.from), middle(piece.to), piece.width)];
    case 'frame':
      return links(piece.through.map((place) => middle(place))).map((ends) =>
        rod(...ends, 1.4, { paint: 'backdrop' }),
      );
    case 'rings':
      return linesBetween(piece.from ?? [0, 230, 11], piece.at ?? 'hands', skeleton).flatMap(
        ([top, hand]) => {
          const along = (by: number) => step(hand, unit(minus(top, hand)), by);
          return [
            rod(top, along(12.5), 0.8, { ...STEEL, cropped: true }),
            { form: 'hoop', at: along(5.9), radius: 7.6, hole: 5.2, ...HELD },
          ];
        },
      );
    case 'band':
    case 'strap':
    case 'rope': {
      const { radius, ...finish } = CORDS[piece.kind];
      return linesBetween(piece.from, piece.to, skeleton).map((ends) =>
        rod(...ends, radius, finish),
      );
    }
    case 'cable': {
      // One pulley on the midline pulls on the middle of a pair; one off it is mirrored.
      const twin = Array.isArray(piece.from) && piece.from[2];
      const lines = twin
        ? linesBetween(piece.from, piece.to, skeleton)
        : [[middle(piece.from), middle(piece.to)] as const];
      return lines.flatMap(([pulley, end]) => [
        rod(pulley, end, 0.5, { paint: 'load' }),
        { form: 'hoop', at: pulley, radius: 3.4, hole: 1.2, paint: 'load' },
      ]);
    }
    case 'lever': {
      const pivot = middle(piece.from);
      return [rod(pivot, middle(piece.to), 1.3, STEEL), rod(pivot, pivot, 2.8, STEEL)];
    }
    case 'arrow':
      return arrow(camera, middle(piece.from), middle(piece.to), piece.via && middle(piece.via));
    case 'roller':
    case 'anchor': {
      const roller = drum(...across(middle(piece.at), 11), piece.radius ?? 3.4, HELD);
      return piece.kind === 'anchor' ? [post(middle(piece.at), STEEL), roller] : [roller];
    }
    case 'plate':
      return [
        { form: 'hoop', at: middle(piece.at), radius: piece.radius ?? 8, hole: 1.5, ...HELD },
      ];
    case 'slider':
      return spotsOf(piece.at, skeleton).map(({ at }) =>
        slab([at[0], 0, at[2]], WORLD, [6.5, 0.9, 4], { paint: 'band', layer: 'front' }),
      );
    case 'wheel':
      return [
        rod(...across(middle(piece.at), 11), 1.1, HELD),
        drum(...across(middle(piece.at), 1.5), 6, HELD),
      ];
    case 'handle':
      return piece.width
        ? [rod(...across(middle(piece.at), piece.width / 2), 1.2, HELD)]
        : spotsOf(piece.at ?? 'hands', skeleton).map(({ at }) => ({
            form: 'hoop',
            at,
            radius: 4,
            hole: 2,
            ...HELD,
          }));
    case 'kettlebell': {
      const at = middle(piece.at);
      const hang = spotsOf(piece.at ?? 'hands', skeleton)[0]?.axes.forward ?? WORLD.up;
      // In the hands it swings in line with the arms; anywhere else it hangs straight down.
      const along = (by: number) =>
        typeof piece.at === 'object' ? step(at, WORLD.up, -by) : step(at, hang, by);
      return [
        { form: 'hoop', at: along(3), radius: 4.2, hole: 2.7, ...HELD },
        rod(along(9.5), along(9.5), 5.6, HELD),
      ];
    }
    case 'barbell': {
      const at = middle(piece.at);
      const plates = weights(at, WORLD.side, 31, 35, piece.radius ?? 12);
      return [
        rod(...across(at, 41), 1.2, HELD),
        ...plates.map((plate): Solid => ({ ...plate, paint: 'apparatus', layer: 'nearest' })),
      ];
    }
    case 'dumbbell':
      return spotsOf(piece.at ?? 'hands', skeleton).flatMap(({ at, axes }) => {
        const axis = { across: WORLD.side, hammer: axes.up, upright: WORLD.up }[
          piece.grip ?? 'across'
        ];
        return [rod(...across(at, 5, axis), 1, HELD), ...weights(at, axis, 4.2, 7.2, 4.8)];
      });
    default:
      return fixtureSolids(piece);
  }
}

/** The apparatus as it is while the body is in one posture. */
export function apparatusSolids(figure: Figure, skeleton: Skeleton): Solid[] {
  const camera = cameraFor(figure);
  return figure.apparatus.flatMap((piece) =>
    pieceSolids(camera, piece, skeleton).map((solid) =>
      piece.layer ? { ...solid, layer: piece.layer } : solid,
    ),
  );
}
