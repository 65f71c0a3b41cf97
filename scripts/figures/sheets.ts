import { drawStill, filmFigure } from '../../src/domain/figures/draw-figure';
import type { Drawing } from '../../src/domain/figures/drawing';
import type { Figure } from '../../src/domain/figures/format';
import { positionsThrough } from '../../src/domain/figures/motion';
import { inkFor } from '../../src/features/figures/inks';
import type { Colours } from '../../src/ui/colours';
import { guides } from './guides';

export interface Entry {
  id: string;
  figure: Figure;
}

interface Options {
  colours: Colours;
  mid: boolean;
  stills: boolean;
  grid: boolean;
}

const SHEET_WIDTH = 1520;
const ROWS = 4;
const CELL = 216;
const THUMBNAIL = 48;
const GAP = 6;
const LABEL = 22;
const ROW = LABEL + CELL + GAP;

function picture(
  { viewBox, shapes, zoom }: Drawing,
  x: number,
  size: number,
  colours: Colours,
  extra = '',
): string {
  const paths = shapes.map(({ paint, path }) => {
    const attributes = Object.entries(inkFor(paint, colours, zoom)).map(
      ([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
    );
    return `<path d="${path}" ${attributes.join(' ')}/>`;
  });
  const box = `x="${x}" y="${LABEL}" width="${size}" height="${size}"`;
  return `<rect ${box} rx="8" fill="${colours.well}"/><svg ${box} viewBox="${viewBox.join(' ')}">${paths.join('')}${extra}</svg>`;
}

/** A figure's name, its thumbnail at real size, and its poses. */
function strip({ id, figure }: Entry, { colours, mid, stills, grid }: Options) {
  const film = stills ? () => drawStill(figure) : filmFigure(figure);
  const positions = stills ? [figure.still] : positionsThrough(figure, mid ? 2 : 1);
  const left = (index: number) => THUMBNAIL + GAP + index * (CELL + GAP);
  const cells = positions.map((position, index) =>
    picture(film(position), left(index), CELL, colours, grid ? guides(figure, position) : ''),
  );
  const label = `<text y="16" font-family="sans-serif" font-size="13" fill="${colours.text}">${id}</text>`;
  return {
    width: left(cells.length) + GAP,
    svg: label + picture(drawStill(figure), 0, THUMBNAIL, colours) + cells.join(''),
  };
}

/** Flows the figures into rows, and the rows into SVG sheets small enough to see whole. */
export function contactSheets(entries: Entry[], options: Options): string[] {
  const rows: { width: number; svg: string }[] = [];
  for (const { width, svg } of entries.map((entry) => strip(entry, options))) {
    let row = rows.at(-1);
    if (!row || row.width + width > SHEET_WIDTH + GAP) rows.push((row = { width: GAP, svg: '' }));
    row.svg += `<g transform="translate(${row.width} ${((rows.length - 1) % ROWS) * ROW})">${svg}</g>`;
    row.width += width;
  }
  return Array.from({ length: Math.ceil(rows.length / ROWS) }, (_, index) => {
    const sheet = rows.slice(index * ROWS, (index + 1) * ROWS);
    const size = `width="${Math.max(...sheet.map(({ width }) => width))}" height="${sheet.length * ROW}"`;
    return `<svg xmlns="http://www.w3.org/2000/svg" ${size}><rect ${size} fill="${options.colours.card}"/>${sheet.map(({ svg }) => svg).join('')}</svg>`;
  });
}
