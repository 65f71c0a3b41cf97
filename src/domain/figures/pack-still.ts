import type { Drawing } from './drawing';
import { STILL_ZOOM } from './unpack-still';

/** The same contour on a coarser grid, with each point given from the one before. */
function shorten(contour: string, snap: (value: number) => number): string {
  let pen = [0, 0];
  let previous = '';
  return contour.replace(/([MLQCa])([-\d ]+)/g, (_, command: string, operands: string) => {
    const numbers = operands.split(' ').map(Number);
    if (command === 'a') {
      // Arcs are the two halves of a circle, so each must stay exactly one diameter long.
      const [radius = 0, , , , clockwise, run = 0] = numbers;
      const snapped = snap(radius);
      return `a${snapped} ${snapped} 0 1 ${clockwise} ${2 * snapped * Math.sign(run)} 0`;
    }
    const points = numbers.map(snap);
    const steps = points.map((value, index) => value - (pen[index % 2] ?? 0));
    pen = points.slice(-2);
    if (command === 'M') return `M${steps.join(' ')}`;
    if (steps.every((step) => step === 0)) return '';
    const lead = command === previous ? ' ' : command.toLowerCase();
    previous = command;
    return (lead + steps.join(' ')).replaceAll(' -', '-');
  });
}

/** A drawing as one line of text, which `unpackStill` reads. */
export function packStill({ viewBox, shapes, zoom }: Drawing): string {
  const snap = (value: number) => Math.round((value * STILL_ZOOM) / zoom);
  const written: string[] = [];
  function write(contour: string): string | number {
    if (written.includes(contour)) return written.indexOf(contour);
    written.push(contour);
    return shorten(contour, snap);
  }
  const rows = shapes.map(({ paint, path }) => [paint, ...path.split(/(?=M)/).map(write)]);
  return [viewBox.map(snap), ...rows].map((row) => row.join(',')).join(';');
}
