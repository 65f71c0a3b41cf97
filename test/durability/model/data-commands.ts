import assert from 'node:assert';
import { deleteAllData } from '../../../src/actions/delete-all-data';
import * as choosing from '../../../src/actions/preferences';
import { commitImport } from '../../../src/actions/transfer/import-csv';
import { undoImport } from '../../../src/actions/transfer/undo-import';
import { dayOf } from '../../../src/domain/time/day';
import { backedUp, exported, preview, restore } from '../../support/transfer';
import { DAY } from '../../support/workouts';
import { forgetVariations } from './exercise-commands';
import { anyPastTime } from './history-commands';
import { allowedUnless, anyVariation, copyOf, emptyModel, finishedIn } from './world';
import { onOne, remove, usesOf } from './world';

export const dataCommands = {
  'change settings': [
    1,
    async ({ app, dice, model }) => {
      const settings = { unit: dice.pick(['kg', 'lb']), defaultRestSec: dice.pick([0, 60, 600]) };
      await choosing.changeSettings(app, settings);
      model.preferences.settings = settings;
    },
  ],
  'write note': [
    1,
    async (world) => {
      const [variationId, note] = [anyVariation(world), world.newId()];
      await choosing.saveVariationNote(world.app, variationId, note);
      world.model.preferences.variationNotes[variationId] = note;
    },
  ],
  'add band': [
    1,
    async ({ app, model, newId }) => {
      const band = { id: newId(), name: 'Thin', colour: 'red', assistanceKg: 15 };
      await choosing.saveBand(app, band);
      model.preferences.bands.push(band);
    },
  ],
  'delete band': [
    1,
    onOne(
      ({ preferences }) => preferences.bands,
      async ({ app, model }, band) => {
        await choosing.deleteBand(app, band.id);
        remove(model.preferences.bands, (one) => one === band);
      },
    ),
  ],
  import: [
    1.5,
    async (world) => {
      const { app, dice, model, newId } = world;
      const rows = dice
        .some(1, 3, () => {
          const workout = [dayOf(anyPastTime(world) - DAY), newId()];
          return dice.some(1, 4, () => [
            ...workout,
            dice.pick(['Pull Up', 'Sandbag toss']),
            dice.between(1, 14),
          ]);
        })
        .flat()
        .filter(([day]) => day < dayOf(app.services.clock.now()));
      if (rows.length === 0) return;
      const plan = await preview(app, ['Date,Workout,Exercise,Reps', ...rows].join('\n'), {
        unit: 'kg',
      });
      if (!(await allowedUnless(plan.sessions.length === 0, commitImport(app, 'log.csv', plan))))
        return;
      for (const list of ['sessions', 'exercises', 'variations'])
        model[list].push(...copyOf(plan[list]));
      model.imports.push({ id: plan.id, madeVariationIds: plan.variations.map(({ id }) => id) });
    },
  ],
  'undo import': [
    1,
    onOne(
      ({ imports }) => imports,
      async ({ app, model }, undone) => {
        await undoImport(app, undone.id);
        remove(model.imports, (one) => one === undone);
        remove(model.sessions, ({ importId }) => importId === undone.id);
        forgetVariations(
          model,
          undone.madeVariationIds.filter((id) => usesOf(model, [id]).length === 0),
        );
        remove(
          model.exercises,
          ({ id }) => !model.variations.some(({ exerciseId }) => exerciseId === id),
        );
      },
    ),
  ],
  export: [0.3, ({ app, model }) => allowedUnless(finishedIn(model).length === 0, exported(app))],
  'back up': [
    1,
    async ({ app, model, backups }) => {
      backups.push({ bytes: await backedUp(app), model: copyOf(model) });
    },
  ],
  restore: [
    0.7,
    (world) => {
      const backup = world.dice.pick(world.backups);
      return (
        backup && restore(world.app, backup.bytes).then(() => (world.model = copyOf(backup.model)))
      );
    },
  ],
  'delete all data': [
    0.2,
    async (world) => {
      await deleteAllData(world.app);
      world.model = emptyModel();
      assert.equal(world.app.services.photos.stored.size, 0);
    },
  ],
};
