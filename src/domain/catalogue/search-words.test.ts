import { searchWords } from './search-words';

test.each([
  ['Pull-up', 'PULLUPS'],
  ['Pull-up', ' pull – ups '],
  ['Crunch', 'crunches'],
  ['Bench press', 'bench presses'],
  ['Planche', 'planches'],
  ['Calf raise', 'calves raises'],
  ['Dumbbell fly', 'DB flyes'],
  ['Développé couché', 'developpe couche'],
  ['Captain’s chair', 'captains chair'],
  ['V-sit (45°)', 'v sit 45'],
  ['Подъём', 'ПОДЪЕМ'],
])('"%s" and "%s" have the same words', (written, typed) => {
  expect(searchWords(typed)).toEqual(searchWords(written));
});

test.each([
  ['Press-ups (wall, full depth)', ['press', 'up', 'wall', 'full', 'depth']],
  ['懸垂 दंड', ['懸垂', 'दंड']],
  ['s', ['s']],
  ['constructor', ['constructor']],
  [' (-) ', []],
])('"%s" gives %j', (text, words) => {
  expect(searchWords(text)).toEqual(words);
});

test('the Spanish for plank is not a planche', () => {
  expect(searchWords('Plancha')).not.toEqual(searchWords('Planche'));
});
