import { findStill } from '../../src/catalogue/stills';
import generated from '../../src/catalogue/stills.generated.json';
import { packStills } from './pack-stills';

test('the stills match the poses (if not, run `npm run figures -- --write`)', () => {
  const current = packStills();
  const ids = Object.keys({ ...current, ...generated });
  expect(ids.filter((id) => current[id] !== generated[id])).toEqual([]);
});

test('a still is found by the id of its variation', () => {
  expect(findStill('pull-up.standard').shapes.map(({ paint }) => paint)).toContain('shirt');
  expect(findStill('juggling.standard')).toBeUndefined();
  expect(findStill('constructor')).toBeUndefined();
});
