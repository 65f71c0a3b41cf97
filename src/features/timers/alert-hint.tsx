import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { markHintSeen } from '../../actions/preferences';
import { openAlertSettings } from '../../actions/rest-alert';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useAppState } from '../app-state/hooks';
import { useRun } from '../app-state/use-run';

const EXACT_ALARMS_HINT = 'exact-alarms';

/** Says so when the end of this rest might go unnoticed. */
export function AlertHint(): ReactNode {
  const permissions = useAppState((state) => state.alertPermissions);
  const declined = useAppState((state) => state.preferences.seenHints.includes(EXACT_ALARMS_HINT));
  const run = useRun('That did not work');

  if (permissions?.notifications === 'denied') {
    return (
      <Notice
        icon={BellOff}
        message="Notifications are off, so the timer only vibrates while the app is open. Settings shows how to allow them."
      />
    );
  }
  if (permissions?.exactAlarms !== 'denied' || declined) return null;
  return (
    <>
      <Notice
        message="With the screen off, the alert can come minutes late unless Rung may set exact alarms."
        action={{
          label: 'Allow exact alarms',
          onPress: () => run(openAlertSettings, 'exactAlarms'),
        }}
      />
      <Button
        label="Do not ask again"
        kind="quiet"
        small
        onPress={() => run(markHintSeen, EXACT_ALARMS_HINT)}
      />
    </>
  );
}
