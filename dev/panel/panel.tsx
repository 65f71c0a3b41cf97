import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { RunningPhone } from '../browser/preview-controls';
import { EventList } from './event-list';
import './panel.css';
import { SampleLoader } from './sample-loader';
import { SwitchRow } from './switch-row';

const PERMISSIONS = [
  ['notifications', 'Notifications'],
  ['exactAlarms', 'Exact alarms'],
  ['photos', 'Photos'],
] as const;

const ANSWERS = {
  unasked: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Denied',
  'not-needed': 'Not needed',
};

export function Panel({
  controls,
  services,
  isAway,
}: RunningPhone & { isAway: boolean }): ReactElement {
  const permissions = {
    ...useStore(services.restAlerts.permissions),
    photos: useStore(services.photoPermission),
  };
  const { diskFull } = useStore(services.sql.faults);

  return (
    <aside className="panel" aria-label="Preview controls">
      <header>
        <h1>Rung preview</h1>
        <p>The app itself, with stand-ins for the phone. Its data stays in this browser.</p>
      </header>

      <section>
        <h2>Sample history</h2>
        <SampleLoader controls={controls} />
      </section>

      <section>
        <h2>Permissions</h2>
        <div className="card">
          {PERMISSIONS.map(([permission, label]) => (
            <SwitchRow
              key={permission}
              label={label}
              detail={ANSWERS[permissions[permission]]}
              isOn={permissions[permission] === 'granted'}
              onChange={(isOn) =>
                controls.setPermissions({ [permission]: isOn ? 'granted' : 'denied' })
              }
            />
          ))}
        </div>
      </section>

      <section>
        <h2>Phone</h2>
        <div className="card">
          <SwitchRow
            label="App in the background"
            isOn={isAway}
            onChange={(isOn) => controls.setForeground(!isOn)}
          />
          <SwitchRow
            label="Full disk"
            detail={diskFull ? 'Writes fail' : undefined}
            isOn={diskFull}
            onChange={(isOn) => controls.setSqlFaults({ diskFull: isOn })}
          />
        </div>
      </section>

      <section className="activity">
        <h2>What the phone would do</h2>
        <EventList log={services.log} />
      </section>
    </aside>
  );
}
