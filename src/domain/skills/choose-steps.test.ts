import { standingsWith } from '../../../test/support/skills';
import { catalogue } from '../../../test/support/workouts';
import {
  currentStepsByVariation,
  stepsImpliedBy,
  stepsToImport,
  unmasteredUpTo,
} from './choose-steps';

const idsOf = (placed) => placed.map(({ step }) => step.id);

describe('importing into a routine', () => {
  it.each([
    ['the first two steps of a new skill', [], ['crow:toes-down', 'crow:standard']],
    ['the current step and the next', ['crow:toes-down'], ['crow:standard', 'crow:crane']],
    ['the one that is left, and no skipped one', ['crow:standard'], ['crow:crane']],
    ['the final step of a mastered skill', ['crow:crane'], ['crow:crane']],
  ])('takes %s', (_, mastered, expected) => {
    expect(stepsToImport(standingsWith(mastered).get('crow')).map(({ id }) => id)).toEqual(
      expected,
    );
  });
});

it('offers only the earlier steps that are not mastered', () => {
  const standing = standingsWith(['row:incline']).get('row');
  expect(idsOf(unmasteredUpTo(standing, 3))).toEqual(['row:upright', 'row:bent-knees']);
});

it('places an athlete in the earlier steps and in the prerequisites of prerequisites', () => {
  const standings = standingsWith(['pull-up:negative']);
  expect(idsOf(stepsImpliedBy(catalogue.findStep('archer-pull-up:wide'), standings))).toEqual([
    'archer-pull-up:l-sit',
    'archer-pull-up:wide',
    'pull-up:dead-hang',
    'pull-up:scapular',
    'pull-up:arch-hang',
    'pull-up:first-rep',
    'pull-up:standard',
    'row:upright',
    'row:incline',
  ]);
});

describe('the step that a block works towards', () => {
  const stepFor = (variationId, mastered, goals = []) =>
    currentStepsByVariation([...standingsWith(mastered, { goals }).values()]).get(variationId)?.step
      .id;

  it('is a goal’s, and then that of a skill that is begun', () => {
    const mastered = ['handstand:wall-float'];
    expect(stepFor('handstand.freestanding', mastered)).toBe('handstand:five-seconds');
    expect(stepFor('handstand.freestanding', mastered, ['one-arm-handstand'])).toBe(
      'one-arm-handstand:one-minute',
    );
  });

  it('is a weighted one only for someone who is after it', () => {
    expect(stepFor('pull-up.standard', ['pull-up:standard'])).toBeUndefined();
    expect(stepFor('pull-up.standard', [], ['weighted-pull-up'])).toBe('weighted-pull-up:plus-10');
  });
});
