import { findFaults } from '../../scripts/figures/faults';
import { drawStill, filmFigure } from '../domain/figures/draw-figure';
import { figureSchema } from '../domain/figures/format';
import { positionsThrough } from '../domain/figures/motion';
import { bundledCatalogue } from './bundled-catalogue';
import { findFigure } from './figures';
import { figuresByFile } from './figures-by-file';

const sources = Object.values(figuresByFile).flatMap(Object.entries);
const ids = sources.map(([id]) => id);

function sharedStills(figures) {
  const idsByStill = new Map();
  for (const [id, figure] of figures) {
    const still = JSON.stringify(drawStill(figure));
    idsByStill.set(still, [...(idsByStill.get(still) ?? []), id]);
  }
  return [...idsByStill.values()].filter((same) => same.length > 1);
}

test.each(sources)('%s keeps to the format, has sound geometry and moves', (id, source) => {
  expect(figureSchema.safeParse(source).error).toBeUndefined();
  if (source.extends) expect(ids).toContain(source.extends);

  const figure = findFigure(id);
  expect(findFaults(figure)).toEqual([]);

  const film = filmFigure(figure);
  const frames = positionsThrough(figure, 2).map((position) => JSON.stringify(film(position)));
  expect(frames.join()).not.toMatch(/NaN|Infinity|null/);
  expect(frames[1]).not.toBe(frames[0]);
  expect(drawStill(figure).shapes.length).toBeLessThanOrEqual(48);
});

test('each bundled variation has a figure, and no figure is left over', () => {
  const wanted = bundledCatalogue.variations.map(({ figureId }) => figureId);
  expect(new Set(ids)).toEqual(new Set(wanted));
});

test('no two figures share an id or a still', () => {
  expect(sharedStills(ids.map((id) => [id, findFigure(id)]))).toEqual([]);
});

test('a figure that differs only in tempo counts as sharing a still', () => {
  const figure = findFigure('push-up.standard');
  const figures = Object.entries({ quick: figure, slow: { ...figure, tempo: 'negative' } });
  expect(sharedStills(figures)).toEqual([['quick', 'slow']]);
});

test('an id without a figure finds none', () => {
  expect(findFigure('juggling.standard')).toBeUndefined();
  expect(findFigure('constructor')).toBeUndefined();
});
