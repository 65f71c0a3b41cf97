import fc from 'fast-check';
import { newExercise, newVariation } from '../../src/domain/catalogue/new-entries';
import { CATEGORIES, EXERCISE_TYPES } from '../../src/domain/catalogue/types';
import { groupWithNext } from '../../src/domain/sessions/groups';
import { canBeDone } from '../../src/domain/sessions/sets';
import { SET_KINDS } from '../../src/domain/sessions/types';
import { defaultPreferences } from '../../src/domain/settings/defaults';
import { BAND_COLOURS } from '../../src/domain/settings/types';
import { activeWorkout, block, BRITAIN, catalogue, newId, routine, workout } from './workouts';
import { HOUR, MONDAY_NOON } from './workouts';

const AWKWARD = ['=1+1', '-', '+', '@', "'", '"', ',', ';', '\\n', ' ', 'é', '懸垂', '💪', 'Grip'];

const textOf = (pieces) =>
  fc.array(fc.constantFrom(...pieces), { maxLength: 5 }).map((parts) => parts.join('').trim());
const name = textOf(AWKWARD).filter(Boolean);
const notes = textOf([...AWKWARD, '\n']);
const kg = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const band = fc.record({ name, colour: fc.constantFrom(...BAND_COLOURS) });

const set = fc.record(
  {
    kind: fc.constantFrom(...SET_KINDS),
    reps: fc.option(fc.nat(15)),
    holdSec: fc.option(fc.nat(3600), { freq: 2 }),
    weightKg: fc.option(kg(-200, 500)),
    done: fc.nat(4).map(Boolean),
    tickedAfterSec: fc.nat(3000),
    rpe: fc.constantFrom(6, 8.5, 10),
    sides: fc.record({ left: fc.nat(20), right: fc.option(fc.nat(20)) }),
    band,
  },
  { requiredKeys: ['kind', 'reps', 'holdSec', 'weightKg', 'done'] },
);

const BUNDLED = ['pull-up.standard', 'pull-up.band-assisted', 'plank.standard', 'deadlift.barbell'];
const OWN = ['own.standard', 'own.second', 'own.addition'];

const session = fc.record({
  title: name,
  notes,
  startedAt: fc.nat(20_000).map((hours) => MONDAY_NOON - hours * HOUR),
  bodyWeightKg: fc.option(kg(20, 400)),
  paired: fc.boolean(),
  blocks: fc.array(
    fc.record({
      variationId: fc.constantFrom(...BUNDLED, ...OWN),
      note: notes,
      restSec: fc.option(fc.nat(600)),
      sets: fc.array(set, { minLength: 1, maxLength: 4 }),
    }),
    { minLength: 1, maxLength: 4 },
  ),
});

function toWorkout({ blocks, paired, ...details }) {
  const built = blocks.map(({ variationId, sets, ...more }) => {
    const rows = sets.map(({ tickedAfterSec, ...values }) => {
      const done = values.done && canBeDone(values);
      const isLift = variationId === 'deadlift.barbell';
      return {
        ...values,
        done,
        weightKg: isLift && values.weightKg ? Math.abs(values.weightKg) : values.weightKg,
        ...(done && tickedAfterSec && { doneAt: details.startedAt + tickedAfterSec * 1000 }),
      };
    });
    return block(variationId, rows, more);
  });
  return workout(paired ? groupWithNext(built, built[0].id, newId) : built, details);
}

/** A little of everything that a trainee can make, with text that is hard on file formats. */
export const randomUserData = fc
  .record({
    sessions: fc.array(session, { minLength: 1, maxLength: 6 }),
    name,
    notes,
    band,
    weightKg: kg(20, 400),
    unit: fc.constantFrom('kg', 'lb'),
    type: fc.constantFrom(...EXERCISE_TYPES),
    category: fc.constantFrom(...CATEGORIES),
    flag: fc.boolean(),
  })
  .map(({ sessions, name, notes, band, weightKg, unit, type, category, flag }) => {
    const defaults = defaultPreferences(BRITAIN);
    const [model] = catalogue.skills;
    const step = { ...model.steps[0], id: 'own-step', variationId: 'own.standard' };
    return {
      exercises: [{ ...newExercise('own', name, 5), type, category, explanation: notes }],
      variations: [
        { ...newVariation('own.addition', 'pull-up', name), assisted: flag },
        newVariation('own.second', 'own', name),
        newVariation('own.standard', 'own'),
      ],
      skills: [{ ...model, id: 'own-skill', name, builtIn: false, steps: [step] }],
      routines: [routine([{ variationId: 'own.second', note: notes }], { name })],
      progress: [
        {
          skillId: 'own-skill',
          goal: { createdAt: 7, archived: false },
          decisions: { 'own-step': { mastered: flag, decidedAt: MONDAY_NOON - 9000 * HOUR } },
        },
      ],
      weights: [{ day: '2025-02-03', weightKg }],
      preferences: {
        settings: { ...defaults.settings, unit, restStartsMinimised: flag },
        bands: [{ id: 'band', assistanceKg: 15, ...band }],
        variationNotes: { 'plank.standard': notes },
        trainingSetup: { equipment: ['rings'], minutes: 45 },
        importMatches: [{ name, variationId: 'dip.standard', weights: 'assistance' }],
        lastBackupAt: null,
        seenHints: ['a hint'],
      },
      imports: [],
      deletedWorkouts: ['2025-01-14T07:00/gone'],
      sessions: [...sessions.map(toWorkout), activeWorkout([block('own.standard', [])])],
    };
  })
  .map((data) => JSON.parse(JSON.stringify(data)));
