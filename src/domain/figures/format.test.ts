import { figureSchema } from './format';

test.each([
  ['a misspelt key', { base: { arms: { rise: 90 } } }],
  ['a guess without its tilde', { base: { lean: '70' } }],
  ['an unknown part', { base: { on: { paws: [0, 0] } } }],
  ['a pin without a height', { base: { on: { hands: [0] } } }],
  ['an unknown apparatus', { apparatus: [{ kind: 'trapeze' }] }],
  ['a band with one end', { apparatus: [{ kind: 'band', from: 'hands' }] }],
  ['a single pose', { poses: [{}] }],
])('the format refuses %s', (_, source) => {
  expect(figureSchema.safeParse(source).success).toBe(false);
});
