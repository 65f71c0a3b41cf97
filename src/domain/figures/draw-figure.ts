import { remember } from '../remember';
import { apparatusSolids } from './apparatus';
import { type Camera, cameraFor, nearness, ZOOM } from './camera';
import { drawApparatus } from './draw-apparatus';
import { drawBody } from './draw-body';
import { drawCloseUp } from './draw-close-up';
import { type Drawing, stack } from './drawing';
import type { Figure } from './format';
import { positionsThrough, solveMotion } from './motion';
import type { Side } from './parts';
import type { Skeleton } from './skeleton';
import { type Scene, stageFor } from './stage';

/** Draws a figure at any position between its key poses. */
type Film = (position: number) => Drawing;

/** The side that is turned away from the viewer, if either is. */
function shadedSide(camera: Camera, { parts }: Skeleton): Side | null {
  const turned = nearness(camera, parts.waist.axes.side);
  if (Math.abs(turned) < 0.65) return null;
  return turned > 0 ? 'far' : 'near';
}

function film(figure: Figure, framedPositions: number[], margin: number): Film {
  const camera = cameraFor(figure);
  const motion = solveMotion(figure);
  const still = motion(figure.still);
  const sceneAt = (position: number): Scene => {
    const { skeleton } = position === figure.still ? still : motion(position);
    return { skeleton, solids: apparatusSolids(figure, skeleton) };
  };
  const { viewBox, floor } = stageFor(camera, framedPositions.map(sceneAt), margin, figure.closeUp);
  const fixed = figure.closeUp ? [...floor, drawCloseUp(figure.closeUp)] : floor;
  const shaded = shadedSide(camera, still.skeleton);
  return (position) => {
    const { skeleton, solids } = sceneAt(position);
    const layers = [
      ...drawApparatus(camera, skeleton, solids),
      ...drawBody(camera, skeleton, shaded),
    ];
    return { zoom: ZOOM, viewBox, shapes: stack([...fixed, ...layers]) };
  };
}

/** The telling pose, framed tightly. */
export const drawStill = remember((figure: Figure): Drawing =>
  film(figure, [figure.still], 5)(figure.still),
);

/** The whole movement in one frame. */
export function filmFigure(figure: Figure): Film {
  return remember(film(figure, positionsThrough(figure, 4), 8));
}
