import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { AppPresence } from '../ports/app-presence';
import type { KeepAwake } from '../ports/feedback';

export function createKeepAwake(presence: AppPresence): KeepAwake {
  let wanted = false;

  // Android keeps the flag on the activity's window, and may have replaced the activity.
  presence.onChange((inForeground) => {
    if (inForeground && wanted) activateKeepAwake();
  });

  return {
    set(awake) {
      wanted = awake;
      if (awake) activateKeepAwake();
      else deactivateKeepAwake();
    },
  };
}
