import { cameraFor, project, ZOOM } from '../../src/domain/figures/camera';
import type { Figure } from '../../src/domain/figures/format';
import { MASS, measure } from '../../src/domain/figures/goals';
import { solveMotion } from '../../src/domain/figures/motion';

const GUIDE = '#3DA9FC';
const REACH = 250 * ZOOM;

/** A line every 10 units, stronger every 50 and through the origin, and the centre of mass. */
export function guides(figure: Figure, position: number): string {
  const lines = Array.from({ length: 51 }, (_, index) => {
    const at = index * 10 * ZOOM - REACH;
    const opacity = index % 5 === 0 ? 0.5 : 0.2;
    return `<path d="M${at} ${-REACH}V${REACH}M${-REACH} ${at}H${REACH}" stroke="${GUIDE}" stroke-width="${at === 0 ? 16 : 6}" opacity="${opacity}"/>`;
  });
  const { skeleton } = solveMotion(figure)(position);
  const along = (axis: 0 | 1 | 2) => measure(skeleton, MASS, axis);
  const { x, y } = project(cameraFor(figure), [along(0), along(1), along(2)]);
  return `${lines.join('')}<circle cx="${x}" cy="${y}" r="${1.6 * ZOOM}" fill="${GUIDE}"/>`;
}
