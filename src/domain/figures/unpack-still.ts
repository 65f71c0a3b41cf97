import type { Drawing, Paint } from './drawing';

/** Path units to one unit of the body. Rounding to them moves no edge by a pixel in a thumbnail. */
export const STILL_ZOOM = 4;

/**
 * Reads `viewBox;paint,contour,…;paint,contour,…`. An outline repeats the contours of what it
 * surrounds, so a contour that came before is given by its index.
 */
export function unpackStill(packed: string): Drawing {
  const [viewBox = [], ...rows] = packed.split(';').map((row) => row.split(','));
  const contours = rows.flat().filter((cell) => cell.startsWith('M'));
  return {
    zoom: STILL_ZOOM,
    viewBox: viewBox.map(Number) as Drawing['viewBox'],
    shapes: rows.map(([paint, ...cells]) => ({
      paint: paint as Paint,
      path: cells.map((cell) => (cell.startsWith('M') ? cell : contours[Number(cell)])).join(''),
    })),
  };
}
