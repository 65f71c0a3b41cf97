import { getCatalogue } from '../data/catalogue';
import { getActiveSession } from '../data/sessions';
import { describePlace, nextSet } from '../domain/sessions/next-set';
import { REST_ADJUSTMENT_SEC, runningRest } from '../domain/timers/rest';
import type { RestAlert, RestAlertAction } from '../ports/rest-alerts';
import { adjustRest, skipRest } from './active-session';
import type { AppContext } from './context';

/** Makes the phone's pending alert match the stored rest. */
export async function syncRestAlert({ store, services }: AppContext): Promise<void> {
  const alert = await store.read(async (db): Promise<RestAlert | null> => {
    const session = await getActiveSession(db);
    const rest = runningRest(session, services.clock.now());
    if (!session || !rest) return null;
    const next = nextSet(session);
    const body = next
      ? `Up next: ${describePlace(next, await getCatalogue(db))}`
      : 'Add a set or finish your workout.';
    return { endsAt: rest.endsAt, body };
  });
  await (alert ? services.restAlerts.schedule(alert) : services.restAlerts.cancel());
}

/** Waits for the alert too, as Android may end a background process as soon as this resolves. */
export async function handleRestAlertAction(
  app: AppContext,
  action: RestAlertAction,
): Promise<void> {
  await (action === 'extend' ? adjustRest(app, REST_ADJUSTMENT_SEC) : skipRest(app));
  await syncRestAlert(app);
}
