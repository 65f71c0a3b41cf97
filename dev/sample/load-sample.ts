import type { AppContext } from '../../src/actions/context';
import { deleteAllData } from '../../src/actions/delete-all-data';
import { putAll } from '../../src/data/documents';
import { putFinishedSessions } from '../../src/data/history/finished-sessions';
import { sampleData, type Sample } from './samples';

/** Replaces all of the trainee's data, settings included. */
export async function loadSample(context: AppContext, sample: Sample): Promise<void> {
  const data = sampleData(sample, context.services.clock.now());
  await deleteAllData(context);
  await context.store.write(async (db) => {
    await putAll(db.routines, data.routines);
    await putAll(db.progress, data.skillProgress);
    await putAll(db.weights, data.bodyWeights);
    await putFinishedSessions(db, data.sessions);
  });
}
