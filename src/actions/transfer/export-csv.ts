import { strToU8 } from 'fflate';
import { getEverySession } from '../../data/bulk-sessions';
import { getCatalogue } from '../../data/catalogue';
import { isFinished } from '../../data/sessions';
import { chunk } from '../../domain/collections';
import { csvHeader, csvLines } from '../../domain/export/csv';
import { eachAtPace, FULL_SPEED, stage } from '../../domain/pace';
import { Refusal } from '../../domain/refusal';
import { dayOf } from '../../domain/time/day';
import type { AppContext } from '../context';

const WORKOUTS_AT_ONCE = 50;

export async function exportCsv(
  { store, services }: AppContext,
  pace = FULL_SPEED,
): Promise<'saved' | 'cancelled'> {
  const { sessions, catalogue } = await store.read(async (db) => ({
    sessions: (await getEverySession(db, stage(pace, 0, 0.2))).filter(isFinished),
    catalogue: await getCatalogue(db),
  }));
  if (sessions.length === 0) {
    throw new Refusal('There is nothing to export yet. Finish a workout first.');
  }
  return services.files.save({
    name: `rung-workouts-${dayOf(services.clock.now())}.csv`,
    mimeType: 'text/csv',
    async produce(append) {
      await append(strToU8(csvHeader()));
      await eachAtPace(chunk(sessions, WORKOUTS_AT_ONCE), stage(pace, 0.2, 1), (piece) =>
        append(strToU8(csvLines(piece, catalogue))),
      );
    },
  });
}
