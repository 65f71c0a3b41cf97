import notifee, { EventType, type Event } from 'react-native-notify-kit';
import type { RestAlertAction } from '../../ports/rest-alerts';
import { COUNTDOWN_BUTTONS } from './notifications';

/** Call it outside React: Android may start a process with no screen just to deliver a press. */
export function onRestAlertAction(handle: (action: RestAlertAction) => Promise<void>): void {
  async function receive({ type, detail }: Event): Promise<void> {
    const button = COUNTDOWN_BUTTONS.find(({ action }) => action === detail.pressAction?.id);
    if (type === EventType.ACTION_PRESS && button) await handle(button.action);
  }

  notifee.onBackgroundEvent(receive);
  notifee.onForegroundEvent((event) => void receive(event));
}
