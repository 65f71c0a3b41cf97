import Sqlite from 'better-sqlite3';
import { createExercise } from '../../src/actions/exercises/save-exercise';
import { saveVariation } from '../../src/actions/exercises/save-variation';
import { getCatalogue } from '../../src/data/catalogue';
import { getAll, putAll } from '../../src/data/documents';
import { newSkill } from '../../src/domain/skills/edit-skill';
import { newStep } from '../../src/domain/skills/edit-step';
import { databasePath } from './app';
import { catalogue, newId } from './workouts';

export const storedCatalogue = (app) => app.store.read(getCatalogue);

export const stored = (app, collection) => app.store.read((db) => getAll(db[collection]));

export const put = (app, collection, document) =>
  app.store.write((db) => putAll(db[collection], [document]));

export async function addExercise(app, draft = {}) {
  const { exercise, variation } = await createExercise(app, { name: 'Towel climb', ...draft });
  return { exerciseId: exercise.id, variationId: variation.id };
}

export const addVariation = (app, exerciseId, name, more = {}) =>
  saveVariation(app, { exerciseId }, { name, ...more });

/** A skill of the trainee's with one step: a set of 8. */
export function oneStepSkill(variationId, more = {}) {
  const step = newStep('own-step', catalogue.movement(variationId));
  return { ...newSkill(newId()), steps: [{ ...step, criterionSets: 1 }], ...more };
}

/** Damages every row of the trainee's in the collection, behind the app's back. */
export function damageOwnRows(collection) {
  const file = new Sqlite(databasePath());
  file.exec(`UPDATE ${collection}_v0 SET _json = '{' WHERE _json NOT LIKE '%"builtIn":true%'`);
  file.close();
}
