import { darkColours, lightColours } from './colours';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const inks = ['text', 'muted', 'accentInk', 'record', 'danger'];
const pairs = [
  ...inks.flatMap((ink) => ['ground', 'card', 'field', 'raised'].map((ground) => [ink, ground])),
  ['onAccent', 'accent'],
  ['accentInk', 'accentSoft'],
  ['record', 'recordSoft'],
  ['danger', 'dangerSoft'],
];

test.each(Object.entries({ dark: darkColours, light: lightColours }))(
  'all text in the %s theme has a contrast of 4.5',
  (_, colours) => {
    const weak = pairs.filter((pair) => {
      const [darker, lighter] = pair
        .map((name) => luminance(colours[name]) + 0.05)
        .sort((a, b) => a - b);
      return lighter / darker < 4.5;
    });
    expect(weak).toEqual([]);
  },
);
