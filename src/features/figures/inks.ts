import type { Paint } from '../../domain/figures/drawing';

const COLOUR_OF = {
  skin: 'figureSkin',
  skinFar: 'figureSkinFar',
  hair: 'figureLoad',
  shirt: 'figureShirt',
  shorts: 'figureShorts',
  shortsFar: 'figureShortsFar',
  outline: 'well',
  apparatus: 'figureApparatus',
  backdrop: 'figureApparatus',
  mat: 'figureApparatus',
  load: 'figureLoad',
  band: 'figureBand',
} as const;

const OPACITY: Partial<Record<Paint, number>> = { backdrop: 0.6, mat: 0.3 };

type FigureColours = Record<(typeof COLOUR_OF)[Paint], string>;

interface Ink {
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeLinejoin?: 'round';
}

/** The SVG attributes that give a paint its look in a theme. */
export function inkFor(paint: Paint, colours: FigureColours, zoom: number): Ink {
  const fill = colours[COLOUR_OF[paint]];
  if (paint === 'outline')
    return { fill, stroke: fill, strokeWidth: 1.1 * zoom, strokeLinejoin: 'round' };
  return { fill, fillOpacity: OPACITY[paint] ?? 1 };
}
