import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useState, type ReactElement } from 'react';
import type { RunningPhone } from '../browser/preview-controls';

const REFRESH_MS = 200;

/** Covers the app while it is in the background, with the rest's notifications as on Android. */
export function LockScreen({ controls, services }: RunningPhone): ReactElement {
  const [now, setNow] = useState(() => controls.now());
  useEffect(() => {
    const interval = setInterval(() => setNow(controls.now()), REFRESH_MS);
    return () => clearInterval(interval);
  }, [controls]);

  const { pending, showing, permissions } = services.restAlerts;
  const secondsLeft = pending ? Math.ceil((pending.endsAt - now) / 1000) : 0;

  return (
    <div className="lock-screen">
      <time>{lightFormat(now, 'HH:mm')}</time>
      {secondsLeft > 0 && permissions.getState().notifications === 'granted' && (
        <div className="card notification">
          <strong>Resting · {secondsLeft} s left</strong>
          <p>{pending?.body}</p>
          <div className="buttons">
            <button onClick={() => void controls.pressAlertAction('extend')}>+15 s</button>
            <button onClick={() => void controls.pressAlertAction('skip')}>Skip</button>
          </div>
        </div>
      )}
      {showing && (
        <div className="card notification">
          <strong>Rest is over</strong>
          <p>{showing.body}</p>
        </div>
      )}
      <button className="accent" onClick={() => controls.setForeground(true)}>
        Back to Rung
      </button>
    </div>
  );
}
