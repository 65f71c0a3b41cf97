import { ZOOM } from './camera';
import { drawCloseUp } from './draw-close-up';
import { drawStill, filmFigure } from './draw-figure';
import { HANDS } from './hands';
import { completeFigure } from './inherit';

const closeUp = { hand: 'underhand', at: [60, 120] };
const poses = [{}, { arms: { raise: 90 } }];

test('each hand has a drawing of its own', () => {
  const drawings = Object.keys(HANDS).map((hand) =>
    JSON.stringify(drawCloseUp({ ...closeUp, hand })),
  );
  expect(new Set(drawings).size).toBe(drawings.length);
  expect(drawings.join()).not.toContain('NaN');
});

test.each(['side', 'back', 'angled'])('seen from %s, a close-up is on top and in frame', (view) => {
  const figure = completeFigure({ view, closeUp, poses });
  for (const { viewBox, shapes } of [drawStill(figure), filmFigure(figure)(0.5)]) {
    const [left, top, width] = viewBox.map((value) => value / ZOOM);
    expect(left + width).toBeGreaterThan(60 + 22);
    expect(-top).toBeGreaterThan(120 + 22);
    expect(shapes.at(-1)).toEqual(drawCloseUp(closeUp).shapes.at(-1));
  }
});

test('a figure does not inherit a close-up, as its grip may differ', () => {
  expect(completeFigure({}, completeFigure({ closeUp, poses })).closeUp).toBeUndefined();
});
