import fc from 'fast-check';
import { bundledCatalogue } from '../../catalogue/bundled-catalogue';
import { createCatalogue } from './catalogue';
import { movementName } from './movement-name';
import { newExercise, newVariation } from './new-entries';
import { searchMovements, searchSkills } from './search';

const bundled = createCatalogue(bundledCatalogue);

const idsOf = (entries) => entries.map(({ id }) => id);
const found = (query, catalogue = bundled) =>
  searchMovements(catalogue, query).map(({ variation }) => variation.id);

function withOwnExercise(name, base = bundledCatalogue) {
  return createCatalogue({
    exercises: [...base.exercises, newExercise('own', name, 0)],
    variations: [...base.variations, newVariation('own.standard', 'own')],
    skills: [],
  });
}

describe('movements', () => {
  test.each([
    ['pullups', 'pull-up.standard'],
    ['pull', 'pull-up.standard'],
    ['pullu', 'pull-up.standard'],
    ['pull up neg', 'pull-up.negative'],
    ['negative pull-ups', 'pull-up.negative'],
    ['inverted row', 'australian-pull-up.standard'],
    ['wide inverted row', 'australian-pull-up.wide'],
    ['HSPU', 'handstand-push-up.wall'],
    ['bench', 'bench-press.barbell'],
    ['db bench', 'bench-press.dumbbell'],
    ['rdl', 'romanian-deadlift.barbell'],
    ['dead lift', 'deadlift.barbell'],
    ['lat pull down', 'lat-pulldown.cable'],
    ['tuck front lev', 'front-lever.tuck'],
    ['lsit', 'l-sit.full'],
    ['tbar', 'bent-over-row.t-bar'],
    ['dips', 'dip.standard'],
    ['bulg', 'split-squat.bulgarian'],
  ])('"%s" finds %s first', (query, id) => {
    expect(found(query)[0]).toBe(id);
  });

  test('each is the first result for its own name and aliases', () => {
    const misses = bundled.variations.flatMap(({ id, aliases }) =>
      [movementName(bundled.movement(id)), ...aliases].filter((name) => found(name)[0] !== id),
    );
    expect(misses).toEqual([]);
  });

  test("an exercise's own variations come before others that share its name", () => {
    expect(found('plank').slice(0, 3)).toEqual([
      'plank.standard',
      'plank.kneeling',
      'plank.arm-and-leg-lifted',
    ]);
  });

  test.each([
    ['pullups', 'pull-up.standard'],
    ['bicycle crunches', 'crunch.bicycle'],
    ['bench presses', 'bench-press.barbell'],
    ['front lever (advanced tuck)', 'front-lever.advanced-tuck'],
  ])('no keystroke of "%s" loses the match', (query, id) => {
    const typed = [...query].map((_, index) => query.slice(0, index + 1));
    expect(typed.filter((text) => !found(text).includes(id))).toEqual([]);
  });

  test('a muscle or piece of equipment finds what uses it', () => {
    expect(found('glutes')).toContain('hip-thrust.barbell');
    expect(found('rings')).toContain('iron-cross.full');
    expect(found('kettlebell quads')).toEqual(['goblet-squat.standard']);
  });

  test('every word has to begin a word of the match', () => {
    expect(found('row')).not.toContain('crow.standard');
    expect(found('pull up treadmill')).toEqual([]);
  });

  test('an empty query lists all by exercise name, in ladder order', () => {
    expect(found(' ')).toHaveLength(bundled.variations.length);
    expect(found('').slice(0, 4)).toEqual(idsOf(bundled.variationsOf('ab-wheel')));
  });

  test.each([
    ['Подтягивания узким хватом', 'узким подт'],
    ['片手腕立て伏せ', '腕立て'],
    ['팔굽혀펴기', '펴기'],
    ['تمرين الضغط', 'الضغط'],
    ['Élévation latérale', 'elevation'],
    ['Finisher 🔥', '🔥'],
  ])('a user\'s "%s" is found by "%s"', (name, query) => {
    expect(found(query, withOwnExercise(name))).toEqual(['own.standard']);
  });

  test('any name finds itself', () => {
    const empty = { exercises: [], variations: [], skills: [] };
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (name) => {
        expect(found(name, withOwnExercise(name, empty))).toEqual(['own.standard']);
      }),
      { seed: 1 },
    );
  });
});

describe('exercises', () => {
  test('each is the first result for its own name and aliases', () => {
    const misses = bundled.exercises.flatMap((exercise) =>
      [exercise.name, ...exercise.aliases].filter(
        (name) => searchMovements(bundled, name)[0]?.exercise !== exercise,
      ),
    );
    expect(misses).toEqual([]);
  });
});

describe('skills', () => {
  test.each([
    ['pullups', 'pull-up'],
    ['inverted row', 'row'],
    ['hspu', 'hspu'],
    ['hands', 'handstand'],
    ['muscle up', 'bar-muscle-up'],
    ['typewriter', 'archer-pull-up'],
  ])('"%s" finds %s first', (query, id) => {
    expect(searchSkills(bundled, query)[0].id).toBe(id);
  });

  test('an empty query lists all, easiest first', () => {
    const levels = searchSkills(bundled, '').map(({ level }) => level);

    expect(levels).toHaveLength(bundled.skills.length);
    expect(levels.filter((level, index) => level !== levels[index - 1])).toEqual([
      'beginner',
      'intermediate',
      'advanced',
      'elite',
    ]);
  });
});

test('archived entries are left out', () => {
  const archive = (entries, id) =>
    entries.map((entry) => ({ ...entry, archived: entry.id === id }));
  const catalogue = createCatalogue({
    exercises: archive(bundled.exercises, 'burpee'),
    variations: archive(bundled.variations, 'push-up.diamond'),
    skills: archive(bundled.skills, 'manna'),
  });

  expect(found('burpee', catalogue)).toEqual([]);
  expect(found('diamond', catalogue)).toEqual([]);
  expect(found('', catalogue)).toHaveLength(bundled.variations.length - 2);
  expect(searchSkills(catalogue, 'manna')).toEqual([]);
});
