import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { DeviceLog, LoggedEvent } from '../stand-ins/device-log';

const MOST_SHOWN = 50;

const HAPTICS = { 'set-done': 'a done set', record: 'a record', selection: 'a choice' };
const BEEPS = {
  count: 'the countdown',
  start: 'the start',
  mark: 'time passing',
  target: 'the target',
  best: 'a new best',
};

export function EventList({ log }: { log: DeviceLog }): ReactElement {
  const lines = useStore(log.store)
    .map((event, key) => ({ key, at: event.at, text: describe(event) }))
    .filter(({ text }) => text !== null)
    .slice(-MOST_SHOWN)
    .reverse();

  return (
    <div className="card events" role="log" aria-label="What the phone would do" tabIndex={0}>
      {lines.length === 0 && <p>Tick a set, and its buzzes, beeps and notifications show here.</p>}
      {lines.map(({ key, at, text }) => (
        <div key={key} className="event">
          <span>{text}</span>
          <small>{timeOf(at)}</small>
        </div>
      ))}
    </div>
  );
}

function timeOf(instant: number): string {
  return new Date(instant).toLocaleTimeString();
}

function describe(event: LoggedEvent): string | null {
  switch (event.type) {
    case 'haptic':
      return `Tap for ${HAPTICS[event.event]}`;
    case 'vibration':
      return 'Buzz';
    case 'beep':
      return `Beep for ${BEEPS[event.beep]}`;
    case 'keep-awake':
      return event.awake ? 'Keep the screen on' : 'Let the screen sleep';
    case 'alert-scheduled':
      return `Set an alert for ${timeOf(event.alert.endsAt)}`;
    case 'alert-cancelled':
      return 'Cancel the alert';
    case 'alert-delivered':
      return `Notify: ${event.alert.body}`;
    case 'permission-asked':
      return 'Ask to send notifications';
    case 'settings-opened':
      return `Open its ${event.permission === 'exactAlarms' ? 'alarm' : 'notification'} settings`;
    case 'splash-hidden':
      return null;
  }
}
