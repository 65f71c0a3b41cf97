import { bringBack, removeEntry } from '../../../src/actions/exercises/remove-entry';
import { createExercise, editExercise } from '../../../src/actions/exercises/save-exercise';
import { saveVariation } from '../../../src/actions/exercises/save-variation';
import { pickPhoto } from '../../../src/actions/photos';
import { allowedUnless, onOne, remove, usesOf } from './world';

const anyKind = (dice) => ({
  type: dice.pick(['reps', 'weighted', 'hold']),
  usesBodyWeight: dice.chance(0.6),
});

const variationIdsOf = ({ variations }, exercise) =>
  variations.filter(({ exerciseId }) => exerciseId === exercise.id).map(({ id }) => id);

export function forgetVariations({ variations, preferences }, ids) {
  remove(variations, ({ id }) => ids.includes(id));
  const notes = Object.entries(preferences.variationNotes).filter(([id]) => !ids.includes(id));
  preferences.variationNotes = Object.fromEntries(notes);
}

export const exerciseCommands = {
  'create exercise': [
    2,
    async ({ app, dice, model, newId }) => {
      app.services.photos.willPick(dice.pick([new Uint8Array(9), 'cancelled']));
      const imageUri = (await pickPhoto(app)).name ?? null;
      const draft = { name: newId(), imageUri, ...anyKind(dice) };
      const { exercise, variation } = await createExercise(app, draft);
      model.exercises.push({ id: exercise.id, archived: false, ...draft });
      model.variations.push({ id: variation.id, exerciseId: exercise.id, assisted: false });
    },
  ],
  'edit exercise': [
    2,
    onOne(
      ({ exercises }) => exercises,
      async ({ app, dice, model, newId }, exercise) => {
        const changes = { name: newId(), ...anyKind(dice) };
        const switches = (exercise.type === 'hold') !== (changes.type === 'hold');
        const losesHelp = (set) =>
          exercise.usesBodyWeight && !changes.usesBodyWeight && set.weightKg < 0;
        const uses = usesOf(model, variationIdsOf(model, exercise));
        const sets = uses.flatMap((use) => use.sets ?? []);
        const rewritesHistory = sets.some((set) => set.done && (switches || losesHelp(set)));
        if (!(await allowedUnless(rewritesHistory, editExercise(app, exercise.id, changes))))
          return;

        for (const set of sets) {
          if (losesHelp(set)) set.weightKg = null;
          if (!switches) continue;
          const timed = changes.type === 'hold';
          const amount = timed ? (set.holdSec ?? set.reps) : (set.reps ?? set.holdSec);
          Object.assign(set, { reps: timed ? null : amount, holdSec: timed ? amount : null });
        }
        for (const step of uses.filter((use) => switches && use.criterionType)) {
          step.criterionType = changes.type === 'hold' ? 'hold' : 'reps';
        }
        Object.assign(exercise, changes);
      },
    ),
  ],
  'delete exercise': [
    2,
    onOne(
      ({ exercises }) => exercises,
      async ({ app, model }, exercise) => {
        await removeEntry(app, { exerciseId: exercise.id }, 'delete');
        const ids = variationIdsOf(model, exercise);
        exercise.archived = true;
        if (usesOf(model, ids).length > 0) return;
        forgetVariations(model, ids);
        remove(model.exercises, (one) => one === exercise);
      },
    ),
  ],
  'bring exercise back': [
    1,
    onOne(
      ({ exercises }) => exercises.filter(({ archived }) => archived),
      async ({ app, model }, exercise) => {
        await bringBack(app, variationIdsOf(model, exercise)[0]);
        exercise.archived = false;
      },
    ),
  ],
  'add variation': [
    1,
    async ({ app, dice, model, newId }) => {
      const exerciseId = dice.pick(['pull-up', ...model.exercises.map(({ id }) => id)]);
      const draft = { name: newId(), assisted: dice.chance(0.5) };
      const id = await saveVariation(app, { exerciseId }, draft);
      model.variations.push({ id, exerciseId, ...draft });
    },
  ],
  'edit variation': [
    1,
    onOne(
      ({ variations }) => variations,
      async ({ app, newId }, variation) => {
        const draft = { name: newId(), assisted: !variation.assisted };
        await saveVariation(
          app,
          { exerciseId: variation.exerciseId, variationId: variation.id },
          draft,
        );
        Object.assign(variation, draft);
      },
    ),
  ],
  'delete variation': [
    1,
    onOne(
      ({ variations }) => variations.filter(({ exerciseId }) => exerciseId === 'pull-up'),
      async ({ app, model }, variation) => {
        await removeEntry(app, { exerciseId: 'pull-up', variationId: variation.id }, 'delete');
        variation.archived = true;
        if (usesOf(model, [variation.id]).length === 0) forgetVariations(model, [variation.id]);
      },
    ),
  ],
};
