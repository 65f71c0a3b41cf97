import { bundledCatalogue } from '../../catalogue/bundled-catalogue';
import { createCatalogue } from './catalogue';
import { newVariation } from './new-entries';
import { usualVariation } from './usual-variation';

const catalogue = createCatalogue({
  ...bundledCatalogue,
  variations: [...bundledCatalogue.variations, newVariation('own', 'front-squat', 'paused')],
});

test.each([
  ['the standard variation', 'pull-up', 'pull-up.standard'],
  ['the variation that has it as an alias', 'deadlift', 'deadlift.barbell'],
  ['the only bundled variation, whatever the user adds', 'front-squat', 'front-squat.barbell'],
  ['nothing where it does not tell', 'v-sit', undefined],
])('a bare name means %s', (_, exerciseId, variationId) => {
  expect(usualVariation(catalogue, catalogue.findExercise(exerciseId))?.id).toBe(variationId);
});
