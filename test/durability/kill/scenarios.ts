import { discardSession, finishSession } from '../../../src/actions/active-session';
import * as weighing from '../../../src/actions/body-weight';
import { deleteAllData } from '../../../src/actions/delete-all-data';
import { removeEntry } from '../../../src/actions/exercises/remove-entry';
import { createExercise, editExercise } from '../../../src/actions/exercises/save-exercise';
import { saveVariation } from '../../../src/actions/exercises/save-variation';
import { deleteSession, savePastSession } from '../../../src/actions/past-sessions';
import { deleteRoutine } from '../../../src/actions/routines/edit-routines';
import { deleteSkill, saveSkill } from '../../../src/actions/skills/edit-skills';
import { markSteps } from '../../../src/actions/skills/progress';
import { undoImport } from '../../../src/actions/transfer/undo-import';
import { getAll, putAll } from '../../../src/data/documents';
import { CACHE_VERSION } from '../../../src/data/history/cache-documents';
import { putStoredValues } from '../../../src/data/preferences';

const transfers = () => import('./transfers');

async function withPhoto(app, draft) {
  await app.services.photos.write('photos/new.jpg', Buffer.from('new'));
  return { ...draft, imageUri: 'photos/new.jpg' };
}

const ownVariation = ({ variations: [{ id, exerciseId }] }) => ({ exerciseId, variationId: id });

export const smallScenarios = {
  discard: { act: discardSession },
  'fill in body weights': { act: (app) => weighing.fillMissingBodyWeights(app) },
  'give a body weight': {
    act: (app, { sessions }) => weighing.giveSessionBodyWeight(app, sessions[0].id, 70),
  },
  'move a body weight': {
    act: (app, { weights }) =>
      weighing.editBodyWeight(app, weights[0].day, { day: '2025-01-01', weightKg: 70 }),
  },
  'delete a body weight': {
    act: (app, { weights }) => weighing.deleteBodyWeight(app, weights[0].day),
  },
  'create an exercise': {
    act: async (app) => createExercise(app, await withPhoto(app, { name: 'Rope' })),
  },
  'edit an exercise': {
    act: async (app, { exercises }) =>
      editExercise(app, exercises[0].id, await withPhoto(app, { usesBodyWeight: false })),
  },
  'delete an exercise': {
    prepare: async (app) => createExercise(app, await withPhoto(app, { name: 'Rope' })),
    act: (app, { exercise }) => removeEntry(app, { exerciseId: exercise.id }, 'delete'),
  },
  'edit a variation': {
    act: (app, data) => saveVariation(app, ownVariation(data), { name: 'wet' }),
  },
  'unmaster a step': { act: (app) => markSteps(app, ['earned'], false) },
  'edit a skill': {
    act: (app, { skills: [skill] }) =>
      saveSkill(app, { skill: { ...skill, steps: skill.steps.slice(2) } }),
  },
  'delete a skill': { act: (app) => deleteSkill(app, 'rope') },
  'delete a routine': { act: (app) => deleteRoutine(app, 'pull-day') },
  'rebuild a cache with broken pages': {
    breaksCache: true,
    isLaunch: true,
    act: (app) => app.store.open(),
  },
};

/**
 * Every action that writes more than once. Each gets the app, and the trainee's data as it was
 * after any `prepare`, which may add to it.
 */
export const scenarios = {
  finish: { act: (app) => finishSession(app) },
  'edit a workout': {
    act: (app, { sessions: [, first] }) =>
      savePastSession(app, { ...first, blocks: first.blocks.slice(1) }),
  },
  'delete a workout': { act: (app, { sessions }) => deleteSession(app, sessions[1].id) },
  import: { act: async (app) => (await transfers()).importTwoYears(app) },
  'undo an import': { act: (app, { imports }) => undoImport(app, imports[0].id) },
  restore: {
    async prepare(app, { exercises }) {
      const backup = await (await transfers()).backUpAsText(app);
      await editExercise(app, exercises[0].id, await withPhoto(app, {}));
      return { backup };
    },
    act: async (app, { backup }) => (await transfers()).restoreFromText(app, backup),
  },
  'update the catalogue': {
    prepare: (app) =>
      app.store.write(async (db) => {
        const bundled = (await getAll(db.skills)).filter(({ builtIn }) => builtIn);
        await putAll(
          db.skills,
          bundled.map((skill) => ({ ...skill, name: 'Old', steps: [] })),
        );
        await putStoredValues(db, { installed: { catalogue: 0, cache: CACHE_VERSION } });
      }),
    isLaunch: true,
    act: (app) => app.store.open(),
  },
  'delete all data': { act: deleteAllData },
  ...smallScenarios,
};
