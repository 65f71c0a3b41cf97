import type { Drawing } from '../../src/domain/figures/drawing';
import { STILL_ZOOM } from '../../src/domain/figures/unpack-still';

/** How far a simplified curve may stray, in steps of the coarser grid. */
const SLACK = 0.8;

/** The operands of a cubic curve from `pen`, or those of a quadratic one that looks the same. */
function simplify(pen: number[], cubic: number[]): number[] {
  const axes = [0, 1].map((axis) => {
    const [a = 0, b = 0, c = 0, d = 0] = [...pen, ...cubic].filter(
      (_, index) => index % 2 === axis,
    );
    return {
      control: (3 * (b + c) - a - d) / 4,
      stray: ((d - a + 3 * (b - c)) * Math.sqrt(3)) / 36,
    };
  });
  if (Math.hypot(...axes.map(({ stray }) => stray)) > SLACK) return cubic;
  return [...axes.map(({ control }) => control), ...cubic.slice(-2)];
}

/** The same contour on a coarser grid, with each point given from the one before. */
function shorten(contour: string, scale: number): string {
  let pen = [0, 0];
  let previous = '';
  return contour.replace(/([MLQCa])([-\d ]+)/g, (_, command: string, operands: string) => {
    const numbers = operands.split(' ').map(Number);
    if (command === 'a') {
      // Arcs are the two halves of a circle, so each must stay exactly one diameter long.
      const [radius = 0, , , , clockwise, run = 0] = numbers;
      const snapped = Math.round(radius * scale);
      return `a${snapped} ${snapped} 0 1 ${clockwise} ${2 * snapped * Math.sign(run)} 0`;
    }
    const scaled = numbers.map((value) => value * scale);
    const points = command === 'C' ? simplify(pen, scaled) : scaled;
    const steps = points.map((value, index) => Math.round(value) - Math.round(pen[index % 2] ?? 0));
    pen = points.slice(-2);
    if (command === 'M') return `M${steps.join(' ')}`;
    if (steps.every((step) => step === 0)) return '';
    const letter = points.length === 4 ? 'q' : command.toLowerCase();
    const lead = letter === previous ? ' ' : letter;
    previous = letter;
    return (lead + steps.join(' ')).replaceAll(' -', '-');
  });
}

/** A drawing as one line of text, which `unpackStill` reads. */
export function packStill({ viewBox, shapes, zoom }: Drawing): string {
  const scale = STILL_ZOOM / zoom;
  const written: string[] = [];
  function write(contour: string): string | number {
    if (written.includes(contour)) return written.indexOf(contour);
    written.push(contour);
    return shorten(contour, scale);
  }
  const rows = shapes.map(({ paint, path }) => [paint, ...path.split(/(?=M)/).map(write)]);
  return [viewBox.map((value) => Math.round(value * scale)), ...rows]
    .map((row) => row.join(','))
    .join(';');
}
