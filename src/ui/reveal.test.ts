import { clearanceAt, shiftToReveal } from './reveal';

function topAfterReveal(top, height, seenHeight) {
  const room = { headroom: 190, clearance: 168 };
  return top - shiftToReveal({ top, bottom: top + height }, { top: 0, bottom: seenHeight }, room);
}

test.each([
  ['in plain sight stays', 300, 44, 780, 300],
  ['beneath the toast rises just clear of it', 700, 44, 780, 568],
  ['above the screen comes down with its headroom', -50, 44, 780, 190],
  ['in landscape gives up headroom to clear the toast', 400, 44, 326, 114],
  ['too tall to clear it shows its top', 400, 300, 326, 0],
])('a row %s', (_, top, height, seenHeight, expected) => {
  expect(topAfterReveal(top, height, seenHeight)).toBe(expected);
});

test('the clearance grows as far as a toast’s text does', () => {
  expect([0.8, 1, 1.4, 3].map(clearanceAt).map(Math.round)).toEqual([168, 168, 191, 191]);
});

test('a row is not scrolled to the spot of the last tap, but may stay there', () => {
  const shiftFor = (top) =>
    shiftToReveal(
      { top, bottom: top + 44 },
      { top: 0, bottom: 800 },
      { headroom: 0, clearance: 100, fingerY: 678 },
    );
  expect([706, 656].map(shiftFor)).toEqual([94, 0]);
});
