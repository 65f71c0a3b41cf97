import { firstValueFrom } from 'rxjs';
import type { AppContext } from '../../src/actions/context';
import { commitImport, openCsv, previewImport } from '../../src/actions/transfer/import-csv';
import { getEverySession } from '../../src/data/bulk-sessions';
import { getCatalogue } from '../../src/data/catalogue';
import type { Database } from '../../src/data/database';
import { observeTrainedHistories } from '../../src/data/history/queries';
import { sumBy } from '../../src/domain/collections';
import { createFormat } from '../../src/domain/format/format';
import { earningsOfImport } from '../../src/domain/import/earnings';
import type { ImportPlan } from '../../src/domain/import/plan';
import { describeQuestion } from '../../src/domain/import/questions';
import type { ImportChoices } from '../../src/domain/import/types';
import { FULL_SPEED } from '../../src/domain/pace';
import type { RecordMetric } from '../../src/domain/records/types';
import { Refusal } from '../../src/domain/refusal';
import { allSets } from '../../src/domain/sessions/sets';
import type { Day } from '../../src/domain/time/types';
import { roundTo } from '../../src/domain/units/weight';
import { ANSWERS } from './options';

interface Report {
  workouts: number;
  sets: number;
  reps: number;
  holdSeconds: number;
  firstDate: Day | null;
  lastDate: Day | null;
  skipped: { line: number; reason: string }[];
  unmatched: { name: string; sets: number }[];
  records: { exercise: string; variation: string; metric: RecordMetric; value: number }[];
  mastered: { skill: string; step: number; date: Day }[];
}

async function readBack(db: Database, plan: ImportPlan): Promise<Report> {
  const sessions = await getEverySession(db, FULL_SPEED);
  const sets = sessions.flatMap(allSets).filter(({ done }) => done);
  const blocks = sessions.flatMap((session) => session.blocks);
  const days = sessions.map(({ day }) => day).sort();
  const { records, steps } = earningsOfImport(
    new Set(sessions.map(({ id }) => id)),
    await firstValueFrom(observeTrainedHistories(db)),
    await getCatalogue(db),
  );
  return {
    workouts: sessions.length,
    sets: sets.length,
    reps: sumBy(sets, ({ reps }) => reps ?? 0),
    holdSeconds: sumBy(sets, ({ holdSec }) => holdSec ?? 0),
    firstDate: days[0] ?? null,
    lastDate: days.at(-1) ?? null,
    skipped: plan.skipped.map(({ line, reason }) => ({ line, reason })),
    unmatched: plan.names
      .filter(({ target }) => 'type' in target)
      .map(({ name, movement: { variation } }) => ({
        name: name.text,
        sets: sumBy(blocks, (block) =>
          block.variationId === variation.id ? block.sets.length : 0,
        ),
      })),
    records: records.flatMap(({ movement: { exercise, variation }, bests }) =>
      bests.map(({ metric, value }) => ({
        exercise: exercise.name,
        variation: variation.name,
        metric,
        value: roundTo(value, 100),
      })),
    ),
    mastered: steps.map(({ skill, number, day }) => ({
      skill: skill.name,
      step: number,
      date: day,
    })),
  };
}

/** Imports the file that the app's picker gives into its empty database, and reads it back. */
export async function importAndReport(app: AppContext, choices: ImportChoices): Promise<Report> {
  const file = await openCsv(app);
  if (!file) throw new Refusal('No file was chosen.');
  const plan = await previewImport(app, file, choices);
  if ('about' in plan) {
    const { title, message } = describeQuestion(plan, createFormat('kg', app.services.region));
    throw new Refusal(`${title} ${message}\nAnswer with ${ANSWERS[plan.about]}.`);
  }
  if (plan.sessions.length > 0) await commitImport(app, file.fileName, plan);
  return app.store.read((db) => readBack(db, plan));
}
