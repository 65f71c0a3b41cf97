import { getCatalogue } from '../data/catalogue';
import { getActiveSession } from '../data/sessions';
import { describeUpNext } from '../domain/sessions/next-set';
import { REST_ADJUSTMENT_SEC, runningRest } from '../domain/timers/rest';
import type { AlertPermissions, RestAlert, RestAlertAction } from '../ports/rest-alerts';
import { adjustRest, skipRest } from './active-session';
import type { AppContext } from './context';

/** Makes the phone's pending alert match the stored rest. */
export async function syncRestAlert({ store, services }: AppContext): Promise<void> {
  const alert = await store.read(async (db): Promise<RestAlert | null> => {
    const session = await getActiveSession(db);
    const rest = runningRest(session, services.clock.now());
    if (!session || !rest) return null;
    return { endsAt: rest.endsAt, body: describeUpNext(session, await getCatalogue(db)) };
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

export async function requestAlertPermission(app: AppContext): Promise<AlertPermissions> {
  const permissions = await app.services.restAlerts.requestPermission();
  // iOS drops an alert that was scheduled before it was allowed.
  await syncRestAlert(app);
  return permissions;
}

export function openAlertSettings(
  { services }: AppContext,
  permission: keyof AlertPermissions,
): Promise<void> {
  return services.restAlerts.openSystemSettings(permission);
}
