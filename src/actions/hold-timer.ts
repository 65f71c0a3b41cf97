import { getCatalogue } from '../data/catalogue';
import { getPreferences } from '../data/preferences';
import { getActiveSession, updateActiveSession } from '../data/sessions';
import type { PersonalRecord } from '../domain/records/types';
import {
  cancelHold,
  enterHold,
  judgeHold,
  startHold,
  type HoldOutcome,
} from '../domain/timers/hold';
import { completeSet, editActiveSession } from './active-session';
import type { AppContext } from './context';

export async function beginHold({ store, services }: AppContext, blockId: string): Promise<void> {
  await store.write(async (db) => {
    const [catalogue, { settings }] = await Promise.all([
      getCatalogue(db),
      getPreferences(db, services.region),
    ]);
    await updateActiveSession(db, (session) =>
      startHold(session, blockId, catalogue, services.clock.now(), settings),
    );
  });
}

/** `stoppedAt` is the moment of the tap, so that trying again after a failure adds no time. */
export async function stopHold(
  app: AppContext,
  stoppedAt: number,
): Promise<{ outcome: HoldOutcome; records: PersonalRecord[] }> {
  const [session, { settings }] = await app.store.read((db) =>
    Promise.all([getActiveSession(db), getPreferences(db, app.services.region)]),
  );
  const run = session?.timers.hold;
  if (!run) return { outcome: { kind: 'not-begun' }, records: [] };

  const outcome = judgeHold(run, stoppedAt, settings);
  if ('heldSec' in outcome) {
    const enter: typeof cancelHold = (active) =>
      enterHold(active, outcome.heldSec, stoppedAt, settings);
    if (outcome.kind === 'held')
      return { outcome, records: await completeSet(app, run.setId, enter) };
    await editActiveSession(app, enter);
  } else if (outcome.kind !== 'not-begun') {
    await editActiveSession(app, cancelHold);
  }
  return { outcome, records: [] };
}
