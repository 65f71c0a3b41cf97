import { createCatalogue } from '../domain/catalogue/catalogue';
import { searchWords } from '../domain/catalogue/search-words';
import { usualVariation } from '../domain/catalogue/usual-variation';
import { groupBy, unique } from '../domain/collections';
import { findPrerequisiteCycle } from '../domain/skills/prerequisite-cycle';
import { bundledCatalogue } from './bundled-catalogue';

const catalogue = createCatalogue(bundledCatalogue);
const { exercises, variations, skills } = bundledCatalogue;
const steps = skills.flatMap((skill) => skill.steps);
const lifts = variations.filter(({ id }) => catalogue.movement(id).exercise.type === 'weighted');

const idsOf = (entries) => entries.map(({ id }) => id);
const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);

/** Names that mean more than one thing when word order is ignored, as an import ignores it. */
function ambiguous(meanings) {
  const byWords = groupBy(meanings, ({ name }) => unique(searchWords(name)).sort().join(' '));
  return [...byWords.values()].filter((group) => unique(idsOf(group)).length > 1);
}

test('it covers the skill ladders and the common lifts', () => {
  expect(variations.length).toBeGreaterThanOrEqual(280);
  expect(lifts.length).toBeGreaterThanOrEqual(70);
  expect(skills.length).toBeGreaterThanOrEqual(44);
  expect(steps.length).toBeGreaterThanOrEqual(211);
});

describe('loading', () => {
  test('fills in what the files leave out', () => {
    const { exercise, variation } = catalogue.movement('plank.standard');

    expect(exercise).toMatchObject({ builtIn: true, usesBodyWeight: true, safety: null });
    expect(exercise.explanation.split('\n\n')).toHaveLength(2);
    expect(exercise).not.toHaveProperty('variations');
    expect(variation).toMatchObject({
      exerciseId: 'plank',
      figureId: 'plank.standard',
      sortOrder: 1,
      equipment: [],
      assisted: false,
      perSide: false,
    });
  });

  test('leaves body weight out of a barbell lift', () => {
    expect(catalogue.findExercise('back-squat').usesBodyWeight).toBe(false);
  });

  test.each([
    ['row:standard', 3, 8, 'reps', null],
    ['front-lever:full', 1, 6, 'hold', null],
    ['weighted-pull-up:plus-25', 3, 5, 'reps', 0.25],
  ])(
    'reads the criterion of %s',
    (id, criterionSets, criterionValue, criterionType, bodyWeightShare) => {
      expect(catalogue.findStep(id).step).toMatchObject({
        criterionSets,
        criterionValue,
        criterionType,
        bodyWeightShare,
      });
    },
  );
});

describe('ids', () => {
  test.each(Object.entries({ exercises, variations, skills, steps }))(
    'of %s are unique',
    (_, entries) => {
      expect(repeated(idsOf(entries))).toEqual([]);
    },
  );

  test('begin with the id of their exercise or skill', () => {
    const strays = [
      ...variations.filter(({ id, exerciseId }) => !id.startsWith(`${exerciseId}.`)),
      ...skills.flatMap((skill) => skill.steps.filter(({ id }) => !id.startsWith(`${skill.id}:`))),
    ];
    expect(idsOf(strays)).toEqual([]);
  });
});

describe('skills', () => {
  test('name only variations and steps that exist', () => {
    const required = skills.flatMap((skill) => skill.requiredStepIds);

    expect(steps.filter((step) => !catalogue.findMovement(step.variationId))).toEqual([]);
    expect(required.filter((id) => !catalogue.findStep(id))).toEqual([]);
  });

  test('have no prerequisite cycle', () => {
    expect(idsOf(findPrerequisiteCycle(skills) ?? [])).toEqual([]);
  });

  test('time their holds and count everything else', () => {
    const misfits = steps.filter(
      ({ variationId, criterionType }) =>
        (catalogue.movement(variationId).exercise.type === 'hold') !== (criterionType === 'hold'),
    );
    expect(idsOf(misfits)).toEqual([]);
  });

  test('open with two different variations, unless the steps differ in load', () => {
    const stuck = skills.filter(
      ({ steps: [first, second] }) =>
        first.variationId === second.variationId &&
        first.bodyWeightShare === second.bodyWeightShare,
    );
    expect(idsOf(stuck)).toEqual([]);
  });
});

describe('equipment', () => {
  test('is named for every lift', () => {
    expect(idsOf(lifts.filter(({ equipment }) => equipment.length === 0))).toEqual([]);
  });

  test('includes a band wherever one assists', () => {
    const wrong = variations
      .filter(({ name }) => name.includes('band-assisted'))
      .filter(({ assisted, equipment }) => !assisted || !equipment.flat().includes('band'));
    expect(idsOf(wrong)).toEqual([]);
  });
});

describe('words', () => {
  test('no sentence of an explanation, description, cue or note is used twice', () => {
    const texts = [
      ...exercises.flatMap(({ explanation, cues }) => [explanation, ...cues]),
      ...variations.map(({ description }) => description),
      ...skills.map(({ explanation }) => explanation),
      ...steps.map(({ note }) => note),
    ];
    expect(repeated(texts.flatMap((text) => text.split(/(?<=\.)\s+/)))).toEqual([]);
  });

  test('no name or alias means two movements', () => {
    const meanings = exercises.flatMap((exercise) => {
      const names = [exercise.name, ...exercise.aliases];
      const whole = usualVariation(catalogue, exercise) ?? exercise;
      return [
        ...names.map((name) => ({ name, id: whole.id })),
        ...catalogue.variationsOf(exercise.id).flatMap(({ id, name: qualifier, aliases }) =>
          [...aliases, ...names.map((name) => `${name} ${qualifier}`)].map((name) => ({
            name,
            id,
          })),
        ),
      ];
    });
    expect(ambiguous(meanings)).toEqual([]);
  });

  test('no name or alias means two skills', () => {
    const meanings = skills.flatMap((skill) =>
      [skill.name, ...skill.aliases].map((name) => ({ name, id: skill.id })),
    );
    expect(ambiguous(meanings)).toEqual([]);
  });
});
