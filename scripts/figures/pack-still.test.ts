import { unpackStill } from '../../src/domain/figures/unpack-still';
import { packStill } from './pack-still';

const leaf = 'M100 100C150 100 200 150 200 200C150 200 100 150 100 100Z';
const corner = 'M0 0Q50 0 50 50L51 49L0 50Z';
const circle = 'M-62 0a62 62 0 1 1 124 0a62 62 0 1 1 -124 0Z';
const drawing = {
  zoom: 20,
  viewBox: [-100, -200, 400, 600],
  shapes: [
    { paint: 'outline', path: corner + leaf },
    { paint: 'skin', path: leaf },
    { paint: 'load', path: circle },
  ],
};

test('a packed still comes back as the same picture on a coarser grid', () => {
  const smallLeaf = 'M20 20q18 3 20 20-17-2-20-20Z';
  expect(unpackStill(packStill(drawing))).toEqual({
    zoom: 4,
    viewBox: [-20, -40, 80, 120],
    shapes: [
      { paint: 'outline', path: `M0 0q10 0 10 10l-10 0Z${smallLeaf}` },
      { paint: 'skin', path: smallLeaf },
      { paint: 'load', path: 'M-12 0a12 12 0 1 1 24 0a12 12 0 1 1 -24 0Z' },
    ],
  });
});

test('a contour that two shapes share is written once', () => {
  expect(packStill(drawing).match(/M20 20/g)).toHaveLength(1);
});

test('a curve that bends both ways keeps both of its control points', () => {
  const shapes = [{ paint: 'skin', path: 'M0 0C100 200 200 -200 300 0Z' }];
  expect(packStill({ ...drawing, shapes })).toContain('M0 0c20 40 40-40 60 0Z');
});
