import type { ReactNode } from 'react';
import { openAlertSettings, requestAlertPermission } from '../../actions/rest-alert';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useAppState, useRuntime } from '../app-state/hooks';
import { useRun } from '../app-state/use-run';

const NOTIFICATIONS = {
  granted: 'Allowed. You are told when a rest ends, also with the phone locked.',
  unasked: 'Not asked yet. Tap to allow them, or answer at your first rest.',
  denied:
    'Off, so the timer only vibrates while the app is open. To allow notifications, tap here and turn them on in your phone’s settings.',
};

const EXACT_ALARMS = {
  granted: 'Allowed. The alert comes on the second.',
  denied: 'Off, so the alert can come minutes late. Tap here and turn on Alarms and reminders.',
};

/** The permissions as the phone reports them, read again on each return to the app. */
export function AlertSettings(): ReactNode {
  const { state } = useRuntime();
  const permissions = useAppState(({ alertPermissions }) => alertPermissions);
  const run = useRun('That did not work');
  if (!permissions) return null;
  const { notifications, exactAlarms } = permissions;

  async function changeNotifications(): Promise<void> {
    if (notifications !== 'unasked') return void run(openAlertSettings, 'notifications');
    const { value } = await run(requestAlertPermission);
    if (value) state.setState({ alertPermissions: value });
  }

  return (
    <RowGroup>
      <ListRow
        title="Notifications"
        detail={NOTIFICATIONS[notifications]}
        onPress={changeNotifications}
      />
      {exactAlarms !== 'not-needed' && (
        <ListRow
          title="Exact alarms"
          detail={EXACT_ALARMS[exactAlarms]}
          onPress={() => run(openAlertSettings, 'exactAlarms')}
        />
      )}
    </RowGroup>
  );
}
